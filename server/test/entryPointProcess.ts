import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

// Every variable is defined, so that the developer's server/.env has no effect.
export const BASE_SETTINGS = {
  DATABASE_URL: '',
  YELP_API_KEY: '',
  YELP_API_URL: '',
  YELP_CALLS_PER_SECOND: '',
  YELP_DAILY_CALLS_PER_CLIENT: '',
  HOST: '127.0.0.1',
  PORT: '0',
  TRUST_PROXY: '',
  RATE_LIMIT_PER_MINUTE: '',
};

export interface EntryPointProcess {
  /** Resolves to the next match of `pattern` in the standard output. */
  waitForOutput(pattern: RegExp): Promise<string>;
  waitForExit(): Promise<{ exitCode: number | null; stderr: string }>;
  sendSignal(signal: NodeJS.Signals): void;
}

export function spawnEntryPoint(
  modulePath: string,
  settings: Record<string, string> = {},
): EntryPointProcess {
  const child = spawn(process.execPath, ['--import', 'tsx', modulePath], {
    env: { ...process.env, ...BASE_SETTINGS, ...settings },
  });
  const lines = createInterface({ input: child.stdout })[Symbol.asyncIterator]();
  const stderr = text(child.stderr);
  const exit = once(child, 'exit');

  return {
    async waitForOutput(pattern) {
      for (let line = await lines.next(); !line.done; line = await lines.next()) {
        const match = pattern.exec(line.value);
        if (match) {
          return match[0];
        }
      }
      throw new Error(`process exited without printing ${pattern}: ${await stderr}`);
    },
    async waitForExit() {
      const [exitCode] = await exit;
      return { exitCode, stderr: await stderr };
    },
    sendSignal: signal => child.kill(signal),
  };
}
