import { createReadStream, createWriteStream } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream/promises';

import type { Client } from 'pg';

import { insertRows } from '../../sources/catalog/insertRows';
import { convertToRow } from '../../sources/catalog/restaurantRow';
import type { ImportRecord, ListingRecord, TerminalRecord, UnlocatedRecord } from '../importRecord';

/** The rows of the staging tables as JSON. Only the few terminals are held in memory. */
export interface Spool {
  recordsPath: string;
  terminalRows: string[];
}

const WRITE_BUFFER_BYTES = 1_000_000;

function convertToRecordRow(record: ListingRecord | UnlocatedRecord): object {
  if (record.type === 'unlocated') {
    return { provider_id: record.providerId, omission_reason: 'noPosition' };
  }
  return Object.assign(convertToRow(record.listing), {
    dataset: record.dataset,
    omission_reason: record.omissionReason,
    is_confirming: record.isConfirming,
    last_checked_at: record.lastCheckedAt,
    has_cuisine: record.hasCuisine,
    diet_titles: record.dietTitles,
    has_hours_tag: record.hasHoursTag,
    mentions_terminal: record.mentionsTerminal,
    chain_keys: record.chainKeys,
  });
}

function convertToTerminalRow({ rings }: TerminalRecord): object {
  const [outline, ...holes] = rings.map(ring => ring.flat().join(','));
  return { outline, holes };
}

export async function spoolRecords(
  records: Iterable<ImportRecord> | AsyncIterable<ImportRecord>,
  outputDirectory: string,
): Promise<Spool> {
  const recordsPath = path.join(outputDirectory, 'records.jsonl');
  const terminalRows: string[] = [];

  async function* generateLines(): AsyncGenerator<string> {
    for await (const record of records) {
      if (record.type === 'terminal') {
        terminalRows.push(JSON.stringify(convertToTerminalRow(record)));
      } else {
        yield `${JSON.stringify(convertToRecordRow(record))}\n`;
      }
    }
  }

  await pipeline(
    generateLines,
    createWriteStream(recordsPath, { highWaterMark: WRITE_BUFFER_BYTES }),
  );
  return { recordsPath, terminalRows };
}

export async function loadSpool(client: Client, spool: Spool): Promise<void> {
  await insertRows(client, 'terminals', spool.terminalRows);
  const recordRows = createInterface({ input: createReadStream(spool.recordsPath) });
  await insertRows(client, 'records', recordRows);
}
