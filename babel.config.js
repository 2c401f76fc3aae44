module.exports = (api) => {
  const isWeb = api.caller((caller) => caller?.platform === 'web');

  return {
    // The preset would add the worklets plugin without options.
    presets: [['babel-preset-expo', { worklets: false, reanimated: false }]],
    // A browser runs worklets as plain functions, so its bundle needs no second copy of their source.
    plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: isWeb }]],
    // Leaves Paper's unused components out of release bundles.
    env: { production: { plugins: ['react-native-paper/babel'] } },
  };
};
