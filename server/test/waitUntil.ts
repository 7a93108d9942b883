import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;
const TIMEOUT_MS = 30_000;

/** Polls until `isDone` returns a truthy value. */
export async function waitUntil(isDone: () => unknown): Promise<void> {
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  while (!(await isDone())) {
    await setTimeout(POLL_INTERVAL_MS, undefined, { signal });
  }
}
