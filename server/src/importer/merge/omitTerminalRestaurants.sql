WITH inside_outline AS MATERIALIZED (
  SELECT provider_id
  FROM terminals
  JOIN match_keys ON is_target AND position <@ outline AND NOT position <@ ANY (holes)
),
-- Files without any outline were filtered by tag. In those, the restaurants whose tags name a
-- terminal mark its position.
markers AS MATERIALIZED (
  SELECT match_keys.*
  FROM records
  JOIN match_keys USING (provider_id)
  WHERE mentions_terminal AND records.dataset = 'osm' AND NOT EXISTS (TABLE terminals)
),
-- A single marker can be a downtown branch with the website of the airport's branch.
confirmed_markers AS MATERIALIZED (
  SELECT *
  FROM markers AS marker
  WHERE EXISTS (
    SELECT FROM markers WHERE provider_id <> marker.provider_id AND location <-> marker.location <= 1000
  )
),
-- A neighbor with a house number of its own is in another building.
near_marker AS (
  SELECT neighbor.provider_id
  FROM confirmed_markers AS marker
  CROSS JOIN LATERAL (SELECT marker.degrees_per_meter * point(400, 0) AS margin) AS margins
  JOIN match_keys AS neighbor
    ON neighbor.position <@ box(marker.position - margin, marker.position + margin)
  WHERE neighbor.is_target
    AND neighbor.location <-> marker.location <= 400
    AND (neighbor.house_number IS NULL OR neighbor.house_number = marker.house_number)
)
UPDATE records
SET omission_reason = 'airportTerminal'
WHERE provider_id IN (TABLE inside_outline UNION TABLE near_marker);
