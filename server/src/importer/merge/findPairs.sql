-- Pairs each record with the nearby records that could become a restaurant and that it resembles.
-- is_match says that both describe the same restaurant.
CREATE TEMPORARY TABLE pairs ON COMMIT DROP AS
WITH comparisons AS (
  SELECT
    record.provider_id,
    record.dataset,
    target.provider_id AS target_id,
    record.location <-> target.location AS distance_meters,
    coalesce(record.brand, target.brand) IS NOT NULL AS is_chain,
    -- These two are null when either record lacks the value.
    record.house_number = target.house_number AS has_same_number,
    record.phone = target.phone AS has_same_phone,
    record.compact_name = target.compact_name AS has_same_name,
    -- "Tartine" and "Tartine Bakery", or two spellings.
    (record.words <@ target.words OR record.words @> target.words)
      AND record.distinctive_words && target.distinctive_words
      OR levenshtein_less_equal(record.compact_name, target.compact_name, 3)
        <= least(3, 0.15 * length(record.compact_name))
      AS has_similar_name,
    -- "Tartine Cafe" and "Tartine Bakery".
    record.distinctive_words <@ target.distinctive_words
      OR record.distinctive_words @> target.distinctive_words
      OR array_to_string(record.distinctive_words, '') = array_to_string(target.distinctive_words, '')
      AS has_related_name,
    record.distinctive_words && target.distinctive_words AS has_shared_word
  FROM match_keys AS record
  CROSS JOIN LATERAL (
    SELECT record.degrees_per_meter * point(CASE record.dataset WHEN 'osm' THEN 60 ELSE 250 END, 0)
  ) AS margins (margin)
  JOIN match_keys AS target
    ON target.position <@ box(record.position - margin, record.position + margin)
  WHERE target.provider_id <> record.provider_id
    AND (target.dataset = 'osm' OR target.dataset = 'overture' AND record.dataset <> 'osm')
)
SELECT
  provider_id,
  target_id,
  distance_meters,
  num_nonnulls(nullif(has_same_name, false), nullif(has_same_number, false), nullif(has_same_phone, false))
    AS agreement_count,
  CASE
    WHEN has_same_number AND has_same_phone THEN has_shared_word OR has_similar_name OR has_related_name
    WHEN has_same_number THEN has_similar_name OR has_related_name
    WHEN distance_meters > 100 THEN false
    WHEN NOT has_same_number AND is_chain THEN false
    WHEN has_same_phone THEN has_similar_name OR has_related_name
    WHEN dataset = 'osm' AND (NOT has_same_number OR NOT has_same_phone) THEN false
    ELSE has_similar_name
  END IS TRUE AS is_match
FROM comparisons
WHERE has_similar_name OR has_related_name OR has_same_phone OR has_same_number AND has_shared_word;

ANALYZE pairs;
