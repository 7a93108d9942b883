import { ESLint } from 'eslint';

import hermesEslintRules from './hermesEslintRules';
import { PROJECT_ROOT } from './projectRoot';

const eslint = new ESLint({ cwd: PROJECT_ROOT });

async function findViolations(code, filePath) {
  const [{ messages }] = await eslint.lintText(code, { filePath });
  return messages.filter(message => message.ruleId in hermesEslintRules);
}

it.each([
  'new Intl.Segmenter()',
  'new URL(text)',
  'new URLSearchParams(text)',
  'z.url()',
  'z.string().url()',
  'AbortSignal.timeout(1000)',
  'throw controller.signal.reason',
  'entries.toSorted()',
  'structuredClone(entry)',
  "date.toLocaleString('en-US', { timeZone: 'US/Eastern' })",
])('forbids %s in app code', async code => {
  expect(await findViolations(code, 'src/utils/example.ts')).toHaveLength(1);
});

it('applies to the contract', async () => {
  expect(await findViolations('new URL(text)', 'contract/src/example.ts')).toHaveLength(1);
});

it('does not apply to the server', async () => {
  expect(await findViolations('new URL(text)', 'server/src/example.ts')).toEqual([]);
});
