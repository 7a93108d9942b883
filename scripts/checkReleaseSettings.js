/**
 * Fails a release build whose settings the app would misread, or whose API_URL is not HTTPS. Gradle
 * and Xcode run this file with plain Node. Like react-native-config, it reads the file that ENVFILE
 * names, or .env.
 */
const { existsSync, readFileSync } = require('node:fs');
const { EOL } = require('node:os');
const path = require('node:path');

const IGNORED_LINE_PATTERN = /^\s*(#|$)/;
/** react-native-config keeps a trailing comment in the value, and on iOS trailing whitespace too. */
const SETTING_PATTERN = /^(?:export )?(?<name>\w+) *= *(["']?)(?<value>[^\s"'#\\]*)\2$/;

function exitWithError(message) {
  // Xcode shows a line that starts with "error:" as a build error.
  console.error(`error: ${message}`);
  process.exit(1);
}

const settingsPath = path.resolve(__dirname, '..', process.env.ENVFILE || '.env');
const settingsText = existsSync(settingsPath) ? readFileSync(settingsPath, 'utf8') : '';
const settings = { API_URL: '' };

for (const [index, line] of settingsText.replaceAll(EOL, '\n').split('\n').entries()) {
  const setting = SETTING_PATTERN.exec(line)?.groups;
  if (setting) {
    settings[setting.name] = setting.value;
  } else if (!IGNORED_LINE_PATTERN.test(line)) {
    exitWithError(
      `line ${index + 1} of ${settingsPath} must be NAME=value with no comment or whitespace after it, received ${JSON.stringify(line)}`,
    );
  }
}

if (!/^https:\/\/[^/]/i.test(settings.API_URL)) {
  exitWithError(`API_URL in ${settingsPath} must be an HTTPS URL, received "${settings.API_URL}"`);
}
