const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
// expo-sqlite runs as WebAssembly in a browser.
config.resolver.assetExts.push('wasm');
// Settings are written into the code as it is compiled, so the cache must know of them.
config.cacheVersion = JSON.stringify(Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_')));

module.exports = withNativeWind(config, { input: './global.css', configPath: './tailwind.config.ts', inlineRem: 16 });
