-- Up Migration

-- Every change is an addition, so a server for schema 1 keeps running until it is replaced.

-- Locking search_entries later could deadlock with a search that waits for restaurants.
LOCK TABLE search_entries, restaurants;

-- The importer compares names with levenshtein.
CREATE EXTENSION IF NOT EXISTS fuzzystrmatch;

ALTER TABLE restaurants
  -- The result of normalizeName.
  ADD COLUMN normalized_name text COLLATE "C",
  ADD COLUMN kinds text[],
  ADD COLUMN brand text,
  ADD COLUMN website_url text,
  ADD COLUMN menu_url text,
  ADD COLUMN features text[] NOT NULL DEFAULT '{}',
  ADD COLUMN is_unconfirmed boolean NOT NULL DEFAULT false,
  -- The minutes, in the units of open_minutes, for which the hours are not definite.
  ADD COLUMN unknown_minutes int4multirange;

-- Schema 1 kept no tags, so these values are approximate until the next import.
UPDATE restaurants SET
  -- Removes apostrophes and accents, then replaces punctuation and emoji with a space.
  normalized_name = trim(regexp_replace(
    regexp_replace(
      translate(
        regexp_replace(
          lower(normalize(translate(name, '''`´‘’ʻʼ′™℠', ''), NFKD)), '[\u0300-\u036f]', '', 'g'
        ),
        'đðıłø', 'ddilo'
      ),
      '[&+]', ' and ', 'g'
    ),
    '[\u0001-\u002f\u003a-\u0060\u007b-\u00bf\u2000-\u3004\u30fb\ufe0f\U0001f000-\U0001faff]+',
    ' ', 'g'
  )),
  kinds = CASE
    WHEN category_titles && '{Cafe,Coffee Shop,Coffee,Tea,Bubble Tea}' THEN
      CASE WHEN 'dessert' = ANY (category_aliases) THEN '{coffee,dessert}' ELSE '{coffee}' END
    WHEN category_aliases = '{dessert}' THEN '{dessert}'
    WHEN 'dessert' = ANY (category_aliases) THEN '{meal,dessert}'
    ELSE '{meal}'
  END::text[],
  website_url = CASE
    WHEN provider_url NOT LIKE 'https://www.openstreetmap.org/%' THEN provider_url
  END;

ALTER TABLE restaurants
  ALTER COLUMN normalized_name SET NOT NULL,
  ALTER COLUMN kinds SET NOT NULL;

-- The id of each record that an import merged into the restaurant with provider_id.
CREATE TABLE absorbed_ids (
  absorbed_id text COLLATE "C" PRIMARY KEY,
  provider_id text COLLATE "C" NOT NULL
);

-- The datasets that the catalog must credit.
CREATE TABLE catalog_datasets (name text PRIMARY KEY CHECK (name IN ('osm', 'overture')));

INSERT INTO catalog_datasets SELECT 'osm' WHERE EXISTS (SELECT FROM restaurants);

ALTER TABLE search_entries
  ADD COLUMN unknown_minutes int4multirange,
  ADD COLUMN kinds text[],
  ADD COLUMN brand text,
  ADD COLUMN is_unconfirmed boolean,
  ADD COLUMN normalized_name text COLLATE "C";

-- A search for one of the two rarer kinds would otherwise scan mostly meals.
CREATE INDEX search_entries_coffee_index ON search_entries USING gist (group_id, location)
  WHERE kinds && '{coffee}';
CREATE INDEX search_entries_dessert_index ON search_entries USING gist (group_id, location)
  WHERE kinds && '{dessert}';

-- One row for each word of each name, derived from restaurants like the two search tables.
CREATE TABLE name_entries (
  -- The latitude, rounded down.
  latitude_band integer NOT NULL,
  location cube NOT NULL,
  -- The name from this word on, without spaces: "joespizza" in one row and "pizza" in another.
  name_suffix text COLLATE "C" NOT NULL,
  is_whole_name boolean NOT NULL,
  normalized_name text COLLATE "C" NOT NULL,
  provider_id text COLLATE "C" NOT NULL
);

CREATE INDEX name_entries_suffix_index ON name_entries (latitude_band, name_suffix);

CREATE PROCEDURE rebuild_search_tables() LANGUAGE sql AS $$
  -- TRUNCATE would block searches until the commit.
  DELETE FROM name_entries;
  DELETE FROM search_entries;
  DELETE FROM search_groups;

  INSERT INTO search_groups (category, has_hours, time_zone, bounds)
  SELECT category, open_minutes IS NOT NULL AS has_hours, time_zone, cube(
    ARRAY[min(location -> 1), min(location -> 2), min(location -> 3)],
    ARRAY[max(location -> 1), max(location -> 2), max(location -> 3)]
  )
  FROM restaurants, unnest(array_append(category_aliases, 'all')) AS category
  GROUP BY category, has_hours, time_zone;

  -- Fails the import, and not every later search, if PostgreSQL's tzdata lacks a time zone.
  SELECT max(get_local_minute(time_zone, now())) FROM search_groups;

  INSERT INTO search_entries
  SELECT
    search_groups.id, location, provider_id, dated_period, open_minutes, unknown_minutes, kinds,
    brand, is_unconfirmed, normalized_name
  FROM restaurants
  CROSS JOIN unnest(array_append(category_aliases, 'all')) AS category
  JOIN search_groups USING (category, time_zone)
  WHERE has_hours = (open_minutes IS NOT NULL)
  ORDER BY search_groups.id;

  INSERT INTO name_entries
  SELECT
    floor(latitude) AS latitude_band, location,
    -- An index entry has at most 2,700 bytes.
    left(array_to_string(words[word_index:], ''), 500) AS name_suffix,
    word_index = 1, normalized_name, provider_id
  FROM
    restaurants,
    string_to_array(normalized_name, ' ') AS words,
    generate_subscripts(words, 1) AS word_index
  ORDER BY latitude_band, name_suffix;

  ANALYZE restaurants, absorbed_ids, search_groups, search_entries, name_entries;
$$;

CALL rebuild_search_tables();

-- Down Migration

DROP PROCEDURE rebuild_search_tables;
DROP TABLE name_entries, catalog_datasets, absorbed_ids;

ALTER TABLE search_entries
  DROP COLUMN unknown_minutes,
  DROP COLUMN kinds,
  DROP COLUMN brand,
  DROP COLUMN is_unconfirmed,
  DROP COLUMN normalized_name;

ALTER TABLE restaurants
  DROP COLUMN normalized_name,
  DROP COLUMN kinds,
  DROP COLUMN brand,
  DROP COLUMN website_url,
  DROP COLUMN menu_url,
  DROP COLUMN features,
  DROP COLUMN is_unconfirmed,
  DROP COLUMN unknown_minutes;
