-- The values by which two records are compared. The restaurants of the previous catalog that the
-- files no longer hold take part as the dataset 'previous', so that their ids can be redirected.
CREATE TEMPORARY TABLE match_keys ON COMMIT DROP AS
WITH places AS (
  SELECT provider_id, dataset, normalized_name, latitude, longitude, location, address, phone, brand
  FROM records
  WHERE name <> ''
  UNION ALL
  SELECT provider_id, 'previous', normalized_name, latitude, longitude, location, address, phone, brand
  FROM restaurants
  WHERE NOT EXISTS (SELECT FROM records WHERE records.provider_id = restaurants.provider_id)
)
SELECT
  provider_id,
  dataset,
  -- In degrees. A GiST index on points is built many times faster than one on cubes.
  point(longitude, latitude) AS position,
  -- The degrees of longitude and latitude in one meter, rounded up.
  point(1 / (110000 * greatest(cosd(latitude), 0.01)), 1 / 110000.0) AS degrees_per_meter,
  location,
  phone,
  brand,
  substring(address FROM '^\d+(?!\d|st|nd|rd|th)') AS house_number,
  words,
  -- levenshtein accepts at most 255 characters.
  nullif(left(array_to_string(words, ''), 255), '') AS compact_name,
  nullif(
    ARRAY(SELECT word FROM unnest(words) AS word WHERE word NOT IN (TABLE generic_words)), '{}'
  ) AS distinctive_words
FROM places, string_to_array(normalized_name, ' ') AS words;

CREATE INDEX ON match_keys USING gist (position);

ANALYZE match_keys (provider_id, dataset);
