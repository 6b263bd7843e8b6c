module.exports = {
  // NativeWind's preset also adds the worklets plugin, and runs it last.
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  plugins: [
    ['module-resolver', {cwd: __dirname, alias: {'~': './src'}}],
    ['transform-inline-environment-variables', {include: ['API_URL']}],
  ],
};
