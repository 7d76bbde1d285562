const { getDefaultConfig } = require('expo/metro-config');

// Senda has no native tabs. Without this, expo-router ships their 1 MB icon font on Android.
process.env.EXPO_ROUTER_DISABLE_NATIVE_TABS_MD = '1';

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('gpx');

module.exports = config;
