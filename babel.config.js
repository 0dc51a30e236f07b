module.exports = (api) => {
  // The web has its own styles: see src/platform/web-styles.ts.
  const isWeb = api.caller((caller) => caller?.platform === 'web');
  return {
    presets: ['babel-preset-expo'],
    plugins: isWeb ? [] : [['react-native-unistyles/plugin', { root: 'src' }]],
  };
};
