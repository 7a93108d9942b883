import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';

const NOT_INSTALLED_MESSAGE = 'osmium is not on the PATH; install the package osmium-tool';

/** Runs osmium and yields the lines of its output. Throws with osmium's message when it fails. */
export async function* readOsmiumLines(args: string[]): AsyncGenerator<string> {
  const osmium = spawn('osmium', args, { stdio: ['ignore', 'pipe', 'pipe'] });
  await once(osmium, 'spawn').catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'ENOENT' ? new Error(NOT_INSTALLED_MESSAGE) : error;
  });
  const closing = Promise.all([text(osmium.stderr), once(osmium, 'close')]);

  try {
    yield* createInterface({ input: osmium.stdout });
    const [message, [exitCode, signal]] = await closing;
    if (exitCode !== 0) {
      throw new Error(`osmium failed: ${signal ?? message.trim()}`);
    }
  } finally {
    osmium.kill();
  }
}

export function runOsmium(args: string[]): Promise<string> {
  return text(Readable.from(readOsmiumLines(args)));
}
