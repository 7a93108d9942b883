const { execSync } = require('node:child_process');
const { existsSync } = require('node:fs');

// npm also runs the root postinstall script for `npm ci --workspace server --omit=dev`, which
// installs neither patch-package nor the app's libraries.
const isAppInstalled = existsSync('node_modules/react-native');

if (isAppInstalled) {
  execSync('patch-package --error-on-fail', { stdio: 'inherit' });
}
