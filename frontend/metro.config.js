const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The browser's barcode decoder ships with the web build, so that it is never fetched from a CDN.
config.resolver.assetExts.push('wasm');

module.exports = config;
