module.exports = (api) => {
  const forWeb = api.caller((caller) => caller?.platform === 'web');
  return {
    presets: ['babel-preset-expo'],
    plugins: [
      './tools/inlineIcons.js',
      ...(forWeb ? ['react-native-paper/babel'] : []),
      ...(api.env('test') ? ['./tools/requireForImport.js'] : []),
    ],
  };
};
