import { Readable } from 'node:stream';

import { insertRows } from '../src/sources/catalog/insertRows';
import { convertToRow } from '../src/sources/catalog/restaurantRow';
import { prepareCatalog, writeCatalog } from '../src/sources/catalog/writeCatalog';
import type { Listing } from '../src/sources/listing';

/** Migrates the database and makes `listings` its whole catalog, without the importer's merge. */
export async function seedCatalog(databaseUrl: string, listings: Iterable<Listing>): Promise<void> {
  const target = { databaseUrl, shouldReplace: true };
  const jsonRows = Readable.from(listings).map(listing => JSON.stringify(convertToRow(listing)));

  await prepareCatalog(target);
  await writeCatalog(target, async client => {
    await client.query('DELETE FROM restaurants');
    await client.query("INSERT INTO catalog_datasets VALUES ('osm') ON CONFLICT DO NOTHING");
    await insertRows(client, 'restaurants', jsonRows);
  });
}
