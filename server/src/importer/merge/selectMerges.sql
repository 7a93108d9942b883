-- Decides which record absorbs which. Each record joins at most one other, which ranks above it, so
-- a record without an address between two branches cannot unite them.
CREATE TEMPORARY TABLE merges ON COMMIT DROP AS
WITH RECURSIVE ranks AS MATERIALIZED (
  SELECT provider_id, dataset, omission_reason, row_number() OVER (
    ORDER BY
      omission_reason IS NOT NULL, dataset <> 'osm', (address ~ '^\d') IS NOT TRUE, phone IS NULL,
      last_checked_at DESC NULLS LAST, open_minutes IS NULL, provider_id
  ) AS rank
  FROM records
  WHERE provider_id IN (SELECT provider_id FROM pairs UNION SELECT target_id FROM pairs)
),
links AS (
  SELECT DISTINCT ON (pairs.provider_id) pairs.provider_id, target_id
  FROM pairs
  JOIN ranks AS record USING (provider_id)
  JOIN ranks AS target ON target.provider_id = target_id
  WHERE is_match
    AND target.rank < record.rank
    AND target.omission_reason IS NULL
    -- A closed or restricted record supplies no fields.
    AND coalesce(record.omission_reason IN ('notRestaurant', 'untrusted', 'noStreetAddress'), true)
  ORDER BY pairs.provider_id, target.dataset <> 'osm', agreement_count DESC, distance_meters, target.rank
),
chains (absorbed_id, provider_id) AS (
  SELECT provider_id, target_id
  FROM links AS link
  WHERE NOT EXISTS (SELECT FROM links WHERE links.provider_id = link.target_id)
  UNION ALL
  SELECT links.provider_id, chains.provider_id FROM chains JOIN links ON target_id = absorbed_id
)
TABLE chains;

ALTER TABLE merges ADD PRIMARY KEY (absorbed_id);
ANALYZE merges;

-- An unmatched Overture place is not added when it resembles an OpenStreetMap restaurant, including
-- one that is closed or not public.
UPDATE records
SET omission_reason = 'possibleDuplicate'
FROM pairs
JOIN records AS target ON target.provider_id = target_id
WHERE records.provider_id = pairs.provider_id
  AND records.dataset = 'overture'
  AND records.omission_reason IS NULL
  AND target.dataset = 'osm'
  AND target.omission_reason IS DISTINCT FROM 'notRestaurant'
  AND NOT EXISTS (SELECT FROM merges WHERE absorbed_id = records.provider_id);
