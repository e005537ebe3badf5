module.exports = (api) => {
  const forRelease = api.env('production');
  return {
    presets: ['babel-preset-expo'],
    plugins: ['./tools/inlineIcons.js', ...(forRelease ? ['react-native-paper/babel'] : [])],
  };
};
