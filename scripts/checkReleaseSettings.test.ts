import { spawnSync } from 'node:child_process';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { resolveProjectPath } from './projectRoot';
import { runInTemporaryDirectory } from './toolchain';

function checkSettingsFile(settingsPath) {
  return spawnSync(process.execPath, [require.resolve('./checkReleaseSettings')], {
    env: { ENVFILE: settingsPath },
    encoding: 'utf8',
  });
}

function checkSettings(settingsText) {
  return runInTemporaryDirectory(async directory => {
    const settingsPath = path.join(directory, '.env');
    await writeFile(settingsPath, settingsText);
    return checkSettingsFile(settingsPath);
  });
}

const EXPECTED_FAILURE = {
  status: 1,
  stderr: expect.stringMatching(/^error: API_URL in .+ must be an HTTPS URL/),
};

it.each(['API_URL=https://api.example.com', 'API_URL="https://api.example.com/v1"'])(
  'succeeds for %s',
  async settingsText => {
    expect(await checkSettings(settingsText)).toMatchObject({ status: 0 });
  },
);

it.each(['API_URL=', 'API_URL=http://api.example.com', '# API_URL=https://api.example.com'])(
  'fails for %s',
  async settingsText => {
    expect(await checkSettings(settingsText)).toMatchObject(EXPECTED_FAILURE);
  },
);

it.each([
  'API_URL=https://a.example # prod',
  'API_URL="https://a.example" # prod',
  'API_URL=https://a.example ',
  'API_URL="https://a.example',
  'GOOGLE_MAPS_API_KEY= # none yet',
  'SENTRY_DSN',
])('fails and names the line for %j', async line => {
  const { status, stderr } = await checkSettings(`API_URL=https://a.example\n\n${line}\n`);

  expect(status).toBe(1);
  expect(stderr).toMatch(/^error: line 3 of /);
  expect(stderr).toContain(JSON.stringify(line));
});

it('succeeds for .env.example with an API_URL', async () => {
  const exampleText = await readFile(resolveProjectPath('.env.example'), 'utf8');

  const result = await checkSettings(exampleText.replace('API_URL=', 'API_URL=https://a.example'));

  expect(result).toMatchObject({ status: 0 });
});

it('fails when the settings file does not exist', () => {
  expect(checkSettingsFile('.env.missing')).toMatchObject(EXPECTED_FAILURE);
});
