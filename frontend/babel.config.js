module.exports = (api) => {
  api.cache.using(() => process.env.NODE_ENV);
  return {
    presets: ['babel-preset-expo'],
    // Imports Paper module by module, which keeps its unused components and its icon font out of the bundle.
    plugins: ['react-native-paper/babel'],
  };
};
