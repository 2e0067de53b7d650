const { existsSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { parseEnv } = require('node:util');

const { expo } = require('../app.json');

const SERVER_ENV_PATH = path.join(__dirname, '../server/.env');
const serverEnv = existsSync(SERVER_ENV_PATH)
  ? parseEnv(readFileSync(SERVER_ENV_PATH, 'utf8'))
  : {};

module.exports = {
  // Asset and plugin paths in app.json are relative to the repository root, one level up.
  ...JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../')),
  platforms: [...expo.platforms, 'web'],
  web: { output: 'single' },
  extra: { apiPort: process.env.PORT ?? serverEnv.PORT ?? 3000 },
};
