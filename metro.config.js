const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The browser build of expo-sqlite ships SQLite as WebAssembly.
config.resolver.assetExts.push('wasm');

// A module is evaluated when it is first used, so start-up pays only for the first screen.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// The address is written into the code as it is transformed, so a cached copy would keep an old one.
config.cacheVersion = `${config.cacheVersion} ${process.env.EXPO_PUBLIC_EXTRACT_URL ?? ''}`;

module.exports = config;
