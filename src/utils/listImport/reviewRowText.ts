import type { ClassifiedRow, OmissionReason, ReviewRow } from './reviewRow';
import { getNameKey } from '../text/nameMatching';
import { joinParts, normalizeLine } from '../text/text';

function formatOmission(reason: OmissionReason, listName: string): string {
  return {
    heading: 'Looks like a heading',
    sentence: "Doesn't look like a place",
    namelessLink: 'This link holds no name',
    namelessRecord: 'Has no name',
    alreadyOnList: `Already on ${listName}`,
    repeated: 'Listed twice',
  }[reason];
}

function formatMatch({ matchStatus, branches }: ReviewRow): string | null {
  if (matchStatus === 'unmatched') {
    return 'Kept as typed';
  }
  if (matchStatus === 'failed') {
    return "Couldn't be looked up";
  }
  if (matchStatus !== 'ambiguous') {
    return null;
  }
  if (branches.length === 1) {
    return `Is it ${branches[0]?.name}?`;
  }
  const hasOneName = new Set(branches.map(({ name }) => getNameKey(name))).size === 1;
  return `${branches.length} ${hasOneName ? 'locations' : 'possible matches'}`;
}

/** The line below a row's name. */
export function formatRowDetails({ row, omissionReason }: ClassifiedRow, listName: string): string {
  const { address } = row.restaurant ?? row.place;
  const { notes, coordinates } = row.place;
  return joinParts(
    [
      omissionReason ? formatOmission(omissionReason, listName) : formatMatch(row),
      row.restaurant ? (address?.split(',')[0] ?? null) : address,
      !address && coordinates && 'Has a map pin',
      notes !== '' && `Note: ${normalizeLine(notes)}`,
    ],
    ' · ',
  );
}
