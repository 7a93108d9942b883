/**
 * Fails a release build whose API_URL is not HTTPS. Gradle and Xcode run this file with plain Node.
 * Like react-native-config, it reads the file that ENVFILE names, or .env.
 */
const { existsSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { parseEnv } = require('node:util');

const settingsPath = path.resolve(__dirname, '..', process.env.ENVFILE || '.env');
const settings = existsSync(settingsPath) ? parseEnv(readFileSync(settingsPath, 'utf8')) : {};
const apiUrl = settings.API_URL ?? '';

if (!/^https:\/\/[^\s/]\S*$/i.test(apiUrl)) {
  // Xcode shows a line that starts with "error:" as a build error.
  console.error(`error: API_URL in ${settingsPath} must be an HTTPS URL, received "${apiUrl}"`);
  process.exitCode = 1;
}
