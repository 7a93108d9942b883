-- Pairs each record with the nearby records that it resembles. is_match says that both describe the
-- same restaurant. A comparison is null, so neither true nor false, when a record lacks the value.
CREATE TEMPORARY TABLE pairs ON COMMIT DROP AS
WITH comparisons AS (
  SELECT
    record.provider_id,
    record.dataset,
    target.provider_id AS target_id,
    record.location <-> target.location AS distance_meters,
    coalesce(record.brand, target.brand) IS NOT NULL AS is_chain,
    record.house_number = target.house_number AS has_same_number,
    record.phone = target.phone AS has_same_phone,
    record.kinds && target.kinds AS has_shared_kind,
    -- "Banh Mi King" and "Bahn Mi King".
    -- Allows one edit from 8 characters, and two from 10.
    levenshtein_less_equal(record.compact_name, target.compact_name, 2)
      <= width_bucket(length(record.compact_name), '{8,10}'::integer[]) AS has_close_spelling,
    record.compact_name = target.compact_name AS has_same_name,
    -- "Tartine" and "Tartine Bakery".
    (record.words <@ target.words OR record.words @> target.words)
      AND record.distinctive_words && target.distinctive_words AS has_shortened_name,
    -- "Kohi Coffee" and "Kohi Coffee Company", but not "Cheddar Box" and "Cheddar Box Too".
    record.distinctive_words = target.distinctive_words AS has_same_distinctive_words,
    -- "Tartine Cafe" and "Tartine Bakery".
    record.distinctive_words <@ target.distinctive_words
      OR record.distinctive_words @> target.distinctive_words
      OR record.words <@ target.words
      OR record.words @> target.words AS has_related_name,
    -- "Mensho Tokyo" and "Mensho Noodles".
    record.distinctive_words && target.distinctive_words AS has_shared_word
  FROM match_keys AS record
  CROSS JOIN LATERAL (
    SELECT record.degrees_per_meter * point(CASE record.dataset WHEN 'osm' THEN 100 ELSE 250 END, 0)
  ) AS margins (margin)
  JOIN match_keys AS target
    ON target.is_target AND target.position <@ box(record.position - margin, record.position + margin)
  WHERE target.provider_id <> record.provider_id
    AND (target.dataset = 'osm' OR record.dataset <> 'osm')
)
SELECT
  provider_id,
  dataset,
  target_id,
  distance_meters,
  cardinality(array_positions(ARRAY[has_same_name, has_same_number, has_same_phone], true))
    AS agreement_count,
  CASE
    -- Two records of OpenStreetMap are usually two places, so they need more evidence.
    WHEN dataset = 'osm' THEN CASE
      WHEN NOT has_same_number THEN false
      WHEN NOT has_same_phone AND is_chain THEN false
      WHEN has_same_number OR has_same_phone THEN has_close_spelling OR has_shortened_name
      WHEN has_same_name THEN distance_meters <= 60 OR NOT is_chain
      WHEN NOT has_same_phone THEN false
      WHEN distance_meters <= 10 THEN has_close_spelling OR has_related_name AND has_shared_kind
      ELSE has_shortened_name AND has_shared_kind
        AND (distance_meters <= 40 OR has_same_distinctive_words AND NOT is_chain)
    END
    WHEN has_same_number AND has_same_phone AND (has_shared_word OR has_same_name) THEN true
    WHEN distance_meters > 100 THEN false
    WHEN has_same_number OR has_same_phone THEN has_close_spelling OR has_related_name
    WHEN NOT has_same_number THEN has_same_name AND NOT is_chain
    WHEN NOT has_same_phone THEN has_close_spelling
    ELSE has_close_spelling OR has_shortened_name
  END IS TRUE AS is_match
FROM comparisons
WHERE has_same_phone
  OR has_same_number AND (has_close_spelling OR has_related_name OR has_shared_word)
  OR (has_close_spelling OR has_shortened_name) AND (distance_meters <= 100 OR NOT is_chain)
  OR has_related_name AND distance_meters <= 50
  OR has_shared_word AND distance_meters <= 10;

ANALYZE pairs;
