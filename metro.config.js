const createMetroConfig = require('./create-metro-config');

const apiBaseUrl = process.env.EXPO_PUBLIC_API_BASE_URL;
if (!apiBaseUrl?.startsWith('https://')) {
  throw new Error(
    `EXPO_PUBLIC_API_BASE_URL must be the HTTPS address of the purchase-check server, received ${apiBaseUrl}`,
  );
}

module.exports = createMetroConfig(__dirname, ['server', 'dev']);
