-- Saved entries keep their ids, so each id that ever resolved is pointed at its restaurant's new one.
CREATE TEMPORARY TABLE redirects ON COMMIT DROP AS
TABLE merges
UNION ALL (
  -- A previous restaurant that now has another id: a node that was redrawn as an outline, or an
  -- addition that OpenStreetMap has gained under another name.
  SELECT DISTINCT ON (pairs.provider_id) pairs.provider_id, coalesce(merges.provider_id, target_id)
  FROM pairs
  JOIN restaurants USING (provider_id)
  LEFT JOIN records AS record USING (provider_id)
  JOIN records AS target ON target.provider_id = target_id
  LEFT JOIN merges ON absorbed_id = target_id
  WHERE (target.omission_reason IS NULL OR absorbed_id IS NOT NULL)
    AND (
      pairs.dataset = 'previous' AND is_match
      OR record.omission_reason = 'possibleDuplicate' AND agreement_count > 0
    )
  ORDER BY pairs.provider_id, agreement_count DESC, distance_meters
);

UPDATE absorbed_ids
SET provider_id = redirects.provider_id
FROM redirects
WHERE absorbed_ids.provider_id = redirects.absorbed_id;

INSERT INTO absorbed_ids (absorbed_id, provider_id)
TABLE redirects
ON CONFLICT (absorbed_id) DO UPDATE SET provider_id = excluded.provider_id;

-- TRUNCATE would block searches until the commit.
DELETE FROM restaurants;

INSERT INTO restaurants
SELECT
  provider_id, name, category_titles, category_aliases, latitude, longitude, location, address,
  phone, provider_url, time_zone, open_minutes, dated_period, normalized_name, kinds, brand,
  website_url, menu_url, features, is_unconfirmed, unknown_minutes
FROM records
WHERE omission_reason IS NULL
  AND NOT EXISTS (SELECT FROM merges WHERE absorbed_id = records.provider_id);

DELETE FROM absorbed_ids USING restaurants WHERE absorbed_id = restaurants.provider_id;

DELETE FROM catalog_datasets;

INSERT INTO catalog_datasets
SELECT dataset FROM records JOIN restaurants USING (provider_id)
UNION
SELECT dataset FROM members JOIN restaurants ON restaurants.provider_id = restaurant_id;
