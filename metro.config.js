const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Map archives ship as asset files, outside the JavaScript bundle.
config.resolver.assetExts.push('tiles');
// Evaluates a module when its export is first used, so launch skips the screens it does not show.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
