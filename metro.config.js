const { getDefaultConfig } = require('expo/metro-config');

// Every bundle of the production entry point loads this file, including Gradle's and Xcode's.
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
// Release builds of both platforms block cleartext HTTP.
const protocols = process.env.NODE_ENV === 'production' ? ['https:'] : ['https:', 'http:'];
if (!URL.canParse(apiUrl) || !protocols.includes(new URL(apiUrl).protocol)) {
  throw new Error(
    `EXPO_PUBLIC_API_URL must be the server's ${protocols.join(' or ')} URL, but is "${apiUrl}". Set it in the environment or in .env.local (see .env.example).`,
  );
}

module.exports = getDefaultConfig(__dirname);
