import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';

import split from 'split2';

const NOT_INSTALLED_MESSAGE = 'osmium is not on the PATH; install the package osmium-tool';
const KILLED_MESSAGE = 'osmium was killed, probably for lack of memory; it needs up to 2.3 GB';

/** Runs osmium and yields the nonempty lines of its output, or throws with osmium's message. */
export async function* readOsmiumLines(args: string[]): AsyncGenerator<string> {
  // By default osmium leaves two cores idle.
  const env = { OSMIUM_POOL_THREADS: String(availableParallelism()), ...process.env };
  const osmium = spawn('osmium', args, { env, stdio: ['ignore', 'pipe', 'pipe'] });
  await once(osmium, 'spawn').catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'ENOENT' ? new Error(NOT_INSTALLED_MESSAGE) : error;
  });
  const closing = Promise.all([text(osmium.stderr), once(osmium, 'close')]);

  try {
    // Unlike readline in newer versions of Node, this does not end a line at a U+2028 in a tag.
    yield* osmium.stdout.pipe(split(line => line || undefined));
    const [message, [exitCode, signal]] = await closing;
    if (signal === 'SIGKILL') {
      throw new Error(KILLED_MESSAGE);
    }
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
