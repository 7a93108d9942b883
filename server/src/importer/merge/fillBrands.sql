-- Gives a branch without a brand tag the brand of the branches that share one of its chain_keys,
-- and all of them the most common spelling of it.
CREATE TEMPORARY TABLE branches ON COMMIT DROP AS
SELECT chain_key, provider_id, dataset, location, CASE WHEN dataset = 'osm' THEN brand END AS brand
FROM records, unnest(chain_keys) AS chain_key
WHERE omission_reason IS NULL;

CREATE INDEX ON branches (chain_key) WHERE brand IS NOT NULL;
ANALYZE branches (chain_key, brand);

WITH chains AS (
  SELECT
    chain_key,
    mode() WITHIN GROUP (ORDER BY brand) AS brand,
    count(brand) AS tagged_count,
    count(*) FILTER (WHERE dataset = 'osm') AS osm_count
  FROM branches
  GROUP BY chain_key
  HAVING count(brand) > 0
),
brands AS (
  SELECT DISTINCT ON (provider_id) provider_id, chains.brand
  FROM branches AS branch
  JOIN chains USING (chain_key)
  -- A name that is mostly untagged, such as "Joe's Pizza", is a chain's only in that chain's region.
  WHERE tagged_count > osm_count / 2.0 OR EXISTS (
    SELECT FROM branches
    WHERE chain_key = branch.chain_key AND brand IS NOT NULL AND location <-> branch.location <= 50000
  )
  ORDER BY provider_id, tagged_count DESC, chain_key
)
UPDATE records
SET brand = brands.brand
FROM brands
WHERE records.provider_id = brands.provider_id AND records.brand IS DISTINCT FROM brands.brand;
