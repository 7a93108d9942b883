import type { Listing } from '../sources/listing';

export type Dataset = 'osm' | 'overture';

export type OmissionReason =
  | 'notRestaurant'
  | 'noName'
  | 'noPosition'
  | 'closed'
  | 'restrictedAccess'
  | 'airportTerminal'
  | 'untrusted'
  | 'noStreetAddress'
  | 'possibleDuplicate';

/** One dataset's description of a place, with what the merge needs to know about it. */
export interface ListingRecord {
  type: 'listing';
  dataset: Dataset;
  listing: Listing;
  /** Why it cannot become a restaurant of its own. It still takes part in matching. */
  omissionReason: OmissionReason | null;
  /** Whether it is evidence that the restaurant still exists. */
  isConfirming: boolean;
  lastCheckedAt: Date | null;
  hasCuisine: boolean;
  /** The category titles that stay when another record supplies the cuisine. */
  dietTitles: string[];
  hasHoursTag: boolean;
  mentionsTerminal: boolean;
  /** Values that it shares with the other branches of its chain, if it has any. */
  chainKeys: string[];
}

/** A way or relation whose geometry the file does not hold. */
export interface UnlocatedRecord {
  type: 'unlocated';
  providerId: string;
}

export type Position = [longitude: number, latitude: number];

export interface TerminalRecord {
  type: 'terminal';
  /** The outline of an airport terminal, and then its holes. */
  rings: Position[][];
}

export type ImportRecord = ListingRecord | UnlocatedRecord | TerminalRecord;
