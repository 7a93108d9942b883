-- The records of each merged restaurant, its own included. A field comes from the first that has
-- it: OpenStreetMap before Overture, and then the most recently checked.
CREATE TEMPORARY TABLE members ON COMMIT DROP AS
SELECT restaurant_id, records.*, row_number() OVER (
  PARTITION BY restaurant_id
  ORDER BY
    dataset <> 'osm', omission_reason IS NOT NULL, last_checked_at DESC NULLS LAST,
    provider_id <> restaurant_id, provider_id
) AS rank
FROM (
  SELECT provider_id, absorbed_id FROM merges UNION SELECT provider_id, provider_id FROM merges
) AS memberships (restaurant_id, provider_id)
JOIN records USING (provider_id);

CREATE INDEX ON members (restaurant_id, rank);
ANALYZE members (restaurant_id);

-- Each array_remove(...)[1] is the first value that is not null. Lists are united in their order.
UPDATE records AS restaurant
SET
  (address, phone, website_url, menu_url, brand, has_hours_tag, is_unconfirmed) = (
    SELECT
      (array_remove(array_agg(address ORDER BY provider_id <> restaurant_id, rank), NULL))[1],
      (array_remove(array_agg(phone ORDER BY rank), NULL))[1],
      (array_remove(array_agg(website_url ORDER BY rank), NULL))[1],
      (array_remove(array_agg(menu_url ORDER BY rank), NULL))[1],
      (array_remove(array_agg(brand ORDER BY rank) FILTER (WHERE dataset = restaurant.dataset), NULL))[1],
      bool_or(has_hours_tag),
      restaurant.is_unconfirmed AND NOT bool_or(is_confirming)
    FROM members
    WHERE restaurant_id = restaurant.provider_id
  ),
  (open_minutes, unknown_minutes, dated_period) = (
    SELECT open_minutes, unknown_minutes, dated_period
    FROM members
    WHERE restaurant_id = restaurant.provider_id
    ORDER BY open_minutes IS NULL, rank
    LIMIT 1
  ),
  category_aliases = ARRAY(
    SELECT alias
    FROM members, unnest(category_aliases) WITH ORDINALITY AS items (alias, ordinal)
    WHERE restaurant_id = restaurant.provider_id AND dataset = restaurant.dataset
    GROUP BY alias
    ORDER BY min(ARRAY[(provider_id <> restaurant_id)::integer, rank, ordinal])
  ),
  features = ARRAY(
    SELECT feature
    FROM members, unnest(features) WITH ORDINALITY AS items (feature, ordinal)
    WHERE restaurant_id = restaurant.provider_id
    GROUP BY feature
    ORDER BY min(ARRAY[rank, ordinal])
  )
WHERE provider_id IN (SELECT provider_id FROM merges);

UPDATE records
SET provider_url = website_url
WHERE website_url LIKE 'https:%' AND provider_url <> website_url;

-- A cuisine that contradicts the kinds is not taken, such as "Bakery" for a restaurant.
UPDATE records AS restaurant
SET
  category_titles = donor.category_titles || ARRAY(
    SELECT title FROM unnest(restaurant.diet_titles) AS title WHERE title <> ALL (donor.category_titles)
  ),
  category_aliases = donor.category_aliases || ARRAY(
    SELECT alias
    FROM unnest(restaurant.category_aliases) AS alias
    WHERE alias <> ALL (donor.category_aliases)
  )
FROM (
  SELECT DISTINCT ON (restaurant_id) members.*
  FROM members
  JOIN records ON records.provider_id = restaurant_id
  WHERE members.has_cuisine AND NOT records.has_cuisine AND members.kinds && records.kinds
  ORDER BY restaurant_id, rank
) AS donor
WHERE restaurant.provider_id = donor.restaurant_id;
