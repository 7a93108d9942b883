-- Overlapping files hold some places twice. Keeps the newest copy that has a position.
DELETE FROM records
WHERE ctid IN (
  SELECT ctid
  FROM (
    SELECT ctid, row_number() OVER (
      PARTITION BY provider_id ORDER BY location IS NULL, last_checked_at DESC NULLS LAST, ctid
    ) AS copy_number
    FROM records
  ) AS copies
  WHERE copy_number > 1
);

ALTER TABLE records ADD PRIMARY KEY (provider_id);

ANALYZE records (provider_id, dataset, omission_reason, mentions_terminal);
