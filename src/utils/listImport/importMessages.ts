import {
  type ImportFailure,
  MAX_IMPORT_BYTE_COUNT,
  MAX_IMPORT_PLACE_COUNT,
  MAX_LINE_LENGTH,
} from './importedPlace';
import { formatCount } from '../text/countText';

/** Each fits pasted text and a file alike. */
export const IMPORT_FAILURE_MESSAGES: Record<ImportFailure, string> = {
  empty: 'That file is empty.',
  tooLarge: `That's over ${MAX_IMPORT_BYTE_COUNT / 1_000_000} MB. Add a smaller part of it.`,
  tooManyPlaces: `That's over ${formatCount(MAX_IMPORT_PLACE_COUNT)} places. Add a smaller part of it.`,
  lineTooLong: `One line has over ${formatCount(MAX_LINE_LENGTH)} characters. Put each place on its own line.`,
  binary:
    "That isn't a text file. Export a map again as KML instead of KMZ, save a spreadsheet as CSV, or unzip a download first.",
  unreadable: "Couldn't open that file. If it's in the cloud, download it first.",
  malformed: 'That file is damaged or incomplete. Export it again.',
  unclosedQuote: 'A quotation mark in that spreadsheet is never closed. Save it again as CSV.',
  unsupportedFormat: "That isn't a list of places. Use a CSV, KML, GPX or Google Maps saved list.",
  networkLink:
    'That file only links to an online map. Export it again as KML, with “Keep data up to date with network link KML” turned off.',
  namelessLink: "That link doesn't hold the place's name. Type the name on the line above it.",
  noPlaces: 'There are no places in that.',
};
