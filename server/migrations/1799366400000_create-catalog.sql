-- Up Migration

CREATE EXTENSION IF NOT EXISTS btree_gist;
CREATE EXTENSION IF NOT EXISTS cube;

-- A local minute counts minutes since 1970-01-01T00:00 on the wall clock of a time zone.
CREATE TABLE restaurants (
  provider_id text COLLATE "C" PRIMARY KEY,
  name text NOT NULL,
  category_titles text[] NOT NULL,
  category_aliases text[] NOT NULL,
  latitude double precision NOT NULL,
  longitude double precision NOT NULL,
  -- Earth-centered WGS84 x, y and z in meters.
  location cube NOT NULL,
  address text,
  phone text,
  provider_url text NOT NULL,
  time_zone text NOT NULL,
  -- Null when the hours are unknown. Minutes since Monday 00:00 when dated_period is null,
  -- otherwise local minutes.
  open_minutes int4multirange,
  -- Set for hours that differ between weeks: the local minutes at which they are known.
  dated_period int4range
);

-- The two search tables are derived from restaurants by each import. A search scans only the
-- groups that it asks for, so a rare category costs no more than a common one, and it converts
-- the current time once per group instead of once per row.
CREATE TABLE search_groups (
  id integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  -- A category alias, or 'all'.
  category text NOT NULL,
  has_hours boolean NOT NULL,
  time_zone text NOT NULL,
  bounds cube NOT NULL,
  UNIQUE (category, has_hours, time_zone)
);

CREATE TABLE search_entries (
  group_id integer NOT NULL,
  location cube NOT NULL,
  provider_id text COLLATE "C" NOT NULL,
  dated_period int4range,
  open_minutes int4multirange
);

CREATE INDEX search_entries_location_index ON search_entries USING gist (group_id, location);

-- The SQL counterpart of getLocalMinute: it does not move back during a repeated hour.
CREATE FUNCTION get_local_minute(time_zone text, instant timestamptz) RETURNS integer
LANGUAGE sql STABLE
RETURN floor(date_part('epoch', greatest(
  instant AT TIME ZONE time_zone,
  (date_trunc('hour', instant, time_zone) - interval '1 minute') AT TIME ZONE time_zone
)) / 60);

-- Down Migration

DROP FUNCTION get_local_minute;
DROP TABLE search_entries, search_groups, restaurants;
