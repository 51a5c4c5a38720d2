const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The browser's barcode decoder ships with the web build, so that it is never fetched from a CDN.
config.resolver.assetExts.push('wasm');

// Paper asks for its own 1.3 MB icon font even when it draws no icon.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    context,
    name.endsWith('vector-icons/MaterialCommunityIcons') ? '@expo/vector-icons/Ionicons' : name,
    platform,
  );

module.exports = config;
