-- Gives a branch without a brand tag the brand of its namesakes, and all of them one spelling of it.
WITH branch_names AS (
  SELECT DISTINCT provider_id, brand, replace(branch_name, ' ', '') AS compact_name
  FROM records, unnest(branch_names) AS branch_name
  WHERE branch_name <> ''
),
chains AS (
  SELECT compact_name, mode() WITHIN GROUP (ORDER BY brand) AS brand, count(*) AS tagged_count
  FROM branch_names
  GROUP BY compact_name
),
branches AS (
  SELECT
    provider_id,
    chains.brand,
    tagged_count,
    count(*) FILTER (WHERE records.brand IS NULL AND dataset = 'osm') OVER (PARTITION BY compact_name) AS untagged_count
  FROM records
  JOIN chains ON compact_name = replace(normalized_name, ' ', '')
  WHERE omission_reason IS NULL AND NOT is_known_independent
)
UPDATE records
SET brand = branches.brand
FROM branches
WHERE records.provider_id = branches.provider_id
  AND records.brand IS DISTINCT FROM branches.brand
  -- Most branches of a chain have the tag. Most restaurants with a common name, such as "Joe's
  -- Pizza", do not.
  AND tagged_count >= untagged_count;
