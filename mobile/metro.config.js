const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// echarts crashes on the default export of tslib's ES module wrapper.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, name === 'tslib' ? 'tslib/tslib.es6.js' : name, platform);

module.exports = withNativeWind(config, {
  input: path.join(__dirname, 'src/theme/global.css'),
  configPath: path.join(__dirname, 'tailwind.config.js'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
