import { shallowEqual } from 'react-redux';
import { z } from 'zod';

import type { JsonObject } from './version1Migrations';
import { createEntryList, type EntryList, entryListSchema } from '../../utils/lists/entryList';
import { type WheelEntry, wheelEntrySchema } from '../../utils/lists/wheelEntry';
import { formatPlaceCount } from '../../utils/text/countText';

export interface RepairedState {
  state: object;
  /** What the user would miss, in their words. */
  losses: string[];
}

const objectSchema = z.record(z.string(), z.unknown()).catch({});

/** The user's word for each field of an entry whose loss is reported. */
const LOSS_LABELS = {
  name: 'name',
  categoryTitles: 'category',
  address: 'address',
  latitude: 'map pin',
  longitude: 'map pin',
  notes: 'notes',
};

const ENTRY_DEFAULTS = {
  name: 'Unnamed place',
  addedAt: new Date(0).toISOString(),
  // Makes the entry due for a refresh.
  fetchedAt: new Date(0).toISOString(),
};

/** Replaces each invalid field with its value in `defaults`, or else with an empty value. */
export function repairFields<Schema extends z.ZodObject>(
  schema: Schema,
  value: unknown,
  defaults: object,
): z.infer<Schema> | undefined {
  const fields = objectSchema.parse(value);
  const defaultFields = objectSchema.parse(defaults);
  const validFields = Object.entries(schema.shape).map(([name, fieldSchema]) => {
    const candidates = [fields[name], defaultFields[name], null, [], false];
    return [name, candidates.find(candidate => z.safeParse(fieldSchema, candidate).success)];
  });
  return schema.safeParse(Object.fromEntries(validFields)).data;
}

function listEntryLosses(fields: JsonObject, repairedEntry: JsonObject): string[] {
  const labels = Object.entries(LOSS_LABELS)
    .filter(([name]) => !shallowEqual(fields[name], repairedEntry[name]))
    .map(([, label]) => label);
  if (fields.source === 'found' && repairedEntry.source === 'custom') {
    labels.push('hours');
  }
  return [...new Set(labels)].map(label => `The ${label} of ${repairedEntry.name}`);
}

/** A found entry that lacks its id, link or coordinates becomes a custom one. */
function repairEntry(value: unknown, defaultId: string, losses: string[]): WheelEntry | undefined {
  const fields = objectSchema.parse(value);
  if (Object.keys(LOSS_LABELS).every(name => fields[name] === undefined)) {
    return undefined;
  }
  const [foundSchema, customSchema] = wheelEntrySchema.options;
  const defaults = { ...ENTRY_DEFAULTS, id: defaultId, sortIndex: 0 };
  const entry =
    repairFields(foundSchema, fields, { ...defaults, source: 'found' }) ??
    repairFields(customSchema, fields, { ...defaults, source: 'custom' });

  if (entry) {
    losses.push(...listEntryLosses(fields, entry));
  }
  return entry;
}

function repairList(value: unknown, index: number, losses: string[]): EntryList {
  const fields = objectSchema.parse(value);
  const defaultList = createEntryList(`repaired-${index}`, `List ${index + 1}`);
  const list =
    repairFields(entryListSchema, { ...fields, entries: [] }, defaultList) ?? defaultList;
  if (list.name !== fields.name) {
    losses.push(`The name of ${list.name}`);
  }
  if (!Array.isArray(fields.entries)) {
    losses.push(`The places on ${list.name}`);
    return list;
  }

  const entries = fields.entries.flatMap(
    (entry, entryIndex) => repairEntry(entry, `${list.id}-${entryIndex}`, losses) ?? [],
  );
  if (entries.length < fields.entries.length) {
    losses.push(`${formatPlaceCount(fields.entries.length - entries.length)} on ${list.name}`);
  }
  const { takesTurns, lastPick } = list;
  return { ...createEntryList(list.id, list.name, entries), takesTurns, lastPick };
}

/** Returns undefined when `value` holds no list. */
export function repairListsState(value: unknown): RepairedState | undefined {
  const { lists, activeListId } = objectSchema.parse(value);
  if (!Array.isArray(lists) || lists.length === 0) {
    return undefined;
  }
  const losses: string[] = [];
  const repairedLists = lists.map((list, index) => repairList(list, index, losses));
  return { state: { lists: repairedLists, activeListId: String(activeListId) }, losses };
}
