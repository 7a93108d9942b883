import { createElementConverter, formatProviderId } from './createElementConverter';
import { findElements, type ProgressListener } from './osm/findElements';
import { checkPbfFile } from './osm/readPbfFile';
import { isFoodAmenity } from './tags/amenity';
import type { CatalogRestaurant } from '../sources/catalog/restaurantRow';
import { writeCatalog } from '../sources/catalog/writeCatalog';

export interface ImportOptions {
  databaseUrl: string;
  filePaths: string[];
  shouldReplace: boolean;
  /** Hours that differ between weeks are expanded from this date. */
  now: Date;
  onProgress: ProgressListener;
}

/** An element that several files hold is counted once. */
export interface ImportCounts {
  importedCount: number;
  /** Imported restaurants without an `opening_hours` tag. */
  withoutHoursCount: number;
  /** Imported restaurants whose `opening_hours` tag is malformed or not definite. */
  unreadableHoursCount: number;
  skippedCount: number;
}

/** Makes the catalog exactly the restaurants of `filePaths`, or rejects and changes nothing. */
export async function importCatalog(options: ImportOptions): Promise<ImportCounts> {
  const { databaseUrl, filePaths, shouldReplace, now, onProgress } = options;
  const convertElement = createElementConverter(now);
  const seenIds = new Set<string>();
  const importedIds = new Set<string>();
  const hoursCounts = { withoutHoursCount: 0, unreadableHoursCount: 0 };

  async function* readFile(filePath: string): AsyncGenerator<CatalogRestaurant> {
    let hasRestaurant = false;
    for await (const element of findElements(filePath, isFoodAmenity, onProgress)) {
      seenIds.add(formatProviderId(element));
      const restaurant = convertElement(element);
      hasRestaurant ||= restaurant !== null;
      if (!restaurant || importedIds.has(restaurant.providerId)) {
        continue;
      }

      importedIds.add(restaurant.providerId);
      if (!restaurant.schedule) {
        hoursCounts[element.tags.opening_hours ? 'unreadableHoursCount' : 'withoutHoursCount'] += 1;
      }
      yield restaurant;
    }
    if (!hasRestaurant) {
      throw new Error(`${filePath} contains no restaurants`);
    }
  }

  async function* readFiles(): AsyncGenerator<CatalogRestaurant> {
    for (const filePath of filePaths) {
      yield* readFile(filePath);
    }
    onProgress('building the search index', 0);
  }

  await Promise.all(filePaths.map(checkPbfFile));
  await writeCatalog({ databaseUrl, restaurants: readFiles(), shouldReplace });
  return {
    importedCount: importedIds.size,
    ...hoursCounts,
    skippedCount: seenIds.size - importedIds.size,
  };
}
