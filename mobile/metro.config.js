const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [
    ...config.watchFolders,
    ...['catalogue', 'contract'].map((folder) => path.join(__dirname, '..', folder))
];
config.resolver.assetExts.push('wasm', 'txt');

module.exports = config;
