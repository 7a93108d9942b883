import type { ImportRecord } from './importRecord';
import { mergeRecords } from './merge/mergeRecords';
import { spoolRecords } from './merge/spool';
import type { ImportCounts } from './summary';
import { prepareCatalog, writeCatalog, type CatalogTarget } from '../sources/catalog/writeCatalog';

export interface ImportOptions extends CatalogTarget {
  temporaryDirectory: string;
  onStep: (description: string) => void;
}

/** Makes the catalog exactly the restaurants of `records`, or rejects and changes nothing. */
export async function importCatalog(
  records: Iterable<ImportRecord> | AsyncIterable<ImportRecord>,
  options: ImportOptions,
): Promise<ImportCounts> {
  await prepareCatalog(options);
  // Reading can take many minutes, so it ends before the transaction begins.
  const spool = await spoolRecords(records, options.temporaryDirectory);
  options.onStep('Merging and indexing');
  return writeCatalog(options, client => mergeRecords(client, spool));
}
