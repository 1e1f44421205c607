const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Map archives ship as asset files, outside the JavaScript bundle.
config.resolver.assetExts.push('tiles');

module.exports = config;
