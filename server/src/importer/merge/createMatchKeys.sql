-- The values by which two records are compared. The restaurants of the previous catalog that the
-- files no longer hold take part as the dataset 'previous', so that their ids can be redirected.
CREATE TEMPORARY TABLE match_keys ON COMMIT DROP AS
WITH places AS (
  SELECT
    provider_id, normalized_name, latitude, longitude, location, address, phone, brand, kinds,
    dataset, dataset = 'osm' OR omission_reason IS NULL AS is_target
  FROM records
  WHERE name <> ''
  UNION ALL
  SELECT
    provider_id, normalized_name, latitude, longitude, location, address, phone, brand, kinds,
    'previous', false
  FROM restaurants
  WHERE NOT EXISTS (SELECT FROM records WHERE provider_id = restaurants.provider_id AND name <> '')
)
SELECT
  provider_id, dataset, is_target, location, phone, brand, kinds, words,
  -- In degrees. A GiST index on points is built many times faster than one on cubes.
  point(longitude, latitude) AS position,
  -- Rounded up. Multiplying it by point(meters, 0) gives the margin of a box around the position.
  point(1 / (110000 * greatest(cosd(latitude), 0.01)), 1 / 110000.0) AS degrees_per_meter,
  substring(address FROM '^\d+(?!\d|st|nd|rd|th)') AS house_number,
  -- levenshtein accepts at most 255 characters.
  nullif(left(array_to_string(words, ''), 255), '') AS compact_name,
  -- The names of the street and the city do not tell neighbors apart either.
  nullif(ARRAY(
    SELECT word
    FROM unnest(words) AS word
    WHERE word NOT IN (TABLE common_words) AND word <> ALL (address_words)
  ), '{}') AS distinctive_words
FROM
  places,
  string_to_array(normalized_name, ' ') AS words,
  string_to_array(replace(lower(coalesce(address, '')), ',', ''), ' ') AS address_words;

CREATE INDEX ON match_keys USING gist (position) WHERE is_target;

ANALYZE match_keys (provider_id, dataset, is_target);
