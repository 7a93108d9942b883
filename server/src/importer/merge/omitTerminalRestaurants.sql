WITH inside_outline AS MATERIALIZED (
  SELECT provider_id
  FROM terminals
  JOIN match_keys ON is_target AND position <@ outline AND NOT position <@ ANY (holes)
),
-- Where a file lacks the outline, a restaurant whose tags name the terminal stands in for it.
markers AS MATERIALIZED (
  SELECT match_keys.*
  FROM records
  JOIN match_keys USING (provider_id)
  WHERE mentions_terminal AND provider_id NOT IN (TABLE inside_outline)
),
-- A neighbor with a house number of its own is in another building.
near_marker AS (
  SELECT neighbor.provider_id
  FROM markers AS marker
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
