import type { OmissionReason } from './importRecord';

/** A place that several files hold is counted once. */
export interface ImportCounts {
  importedCount: number;
  /** Imported restaurants that only Overture has. */
  additionCount: number;
  /** Imported restaurants without an `opening_hours` tag. */
  withoutHoursCount: number;
  /** Imported restaurants whose `opening_hours` tag is malformed or not definite. */
  unreadableHoursCount: number;
  /** Records that were merged into another one of the same dataset. */
  duplicateCount: number;
  /** Overture places that were merged into an OpenStreetMap restaurant. */
  matchCount: number;
  omissionCounts: Partial<Record<OmissionReason, number>>;
}

const OMISSION_LABELS: Record<OmissionReason, string> = {
  noName: 'no name',
  noPosition: 'no position',
  notRestaurant: 'not a restaurant',
  closed: 'closed',
  restrictedAccess: 'restricted access',
  airportTerminal: 'in an airport terminal',
  untrusted: 'Overture, not trusted',
  noStreetAddress: 'Overture, no street address',
  possibleDuplicate: 'Overture, possible duplicate',
};

const LINE_WIDTH = 40;

function formatLine(label: string, count = 0): string {
  return `${label}:${String(count).padStart(LINE_WIDTH - label.length - 1)}`;
}

export function formatSummary(counts: ImportCounts): string {
  const omittedCount = Object.values(counts.omissionCounts).reduce((sum, count) => sum + count, 0);
  return [
    formatLine('Imported', counts.importedCount),
    formatLine('  without hours', counts.withoutHoursCount),
    formatLine('  unreadable hours', counts.unreadableHoursCount),
    formatLine('  added from Overture', counts.additionCount),
    formatLine('Merged', counts.duplicateCount + counts.matchCount),
    formatLine('  duplicates', counts.duplicateCount),
    formatLine('  Overture matches', counts.matchCount),
    formatLine('Skipped', omittedCount),
    ...Object.entries(OMISSION_LABELS).map(([reason, label]) =>
      formatLine(`  ${label}`, counts.omissionCounts[reason as OmissionReason]),
    ),
  ].join('\n');
}
