-- Selects the fields of ImportCounts.
WITH unabsorbed AS (
  SELECT dataset, omission_reason, open_minutes IS NULL AS lacks_hours, has_hours_tag
  FROM records
  WHERE NOT EXISTS (SELECT FROM merges WHERE absorbed_id = records.provider_id)
),
imported AS (
  SELECT
    count(*)::integer AS "importedCount",
    count(*) FILTER (WHERE dataset = 'overture')::integer AS "additionCount",
    count(*) FILTER (WHERE lacks_hours AND NOT has_hours_tag)::integer AS "withoutHoursCount",
    count(*) FILTER (WHERE lacks_hours AND has_hours_tag)::integer AS "unreadableHoursCount"
  FROM unabsorbed
  WHERE omission_reason IS NULL
),
merged AS (
  SELECT
    count(*) FILTER (WHERE absorbed.dataset = restaurant.dataset)::integer AS "duplicateCount",
    count(*) FILTER (WHERE absorbed.dataset <> restaurant.dataset)::integer AS "matchCount"
  FROM merges
  JOIN records AS restaurant USING (provider_id)
  JOIN records AS absorbed ON absorbed.provider_id = absorbed_id
),
omitted AS (
  SELECT coalesce(json_object_agg(omission_reason, count), '{}') AS "omissionCounts"
  FROM (
    SELECT omission_reason, count(*)
    FROM unabsorbed
    WHERE omission_reason IS NOT NULL
    GROUP BY omission_reason
  ) AS reasons
)
SELECT * FROM imported, merged, omitted;
