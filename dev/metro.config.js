const { dirname } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

// dev/ is an Expo root of its own, and the app's code lies above it.
module.exports = { ...getDefaultConfig(__dirname), watchFolders: [dirname(__dirname)] };
