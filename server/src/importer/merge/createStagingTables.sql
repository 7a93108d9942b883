-- Every table and setting of the merge ends with its transaction, so a pooler can reuse the session.

-- Compiling these statements takes longer than it saves.
SET LOCAL jit = off;

CREATE TEMPORARY TABLE records ON COMMIT DROP AS TABLE restaurants WITH NO DATA;

-- The other fields of a ListingRecord.
ALTER TABLE records
  ADD COLUMN dataset text,
  ADD COLUMN omission_reason text,
  ADD COLUMN is_confirming boolean,
  ADD COLUMN last_checked_at timestamptz,
  ADD COLUMN has_cuisine boolean,
  ADD COLUMN diet_titles text[],
  ADD COLUMN has_hours_tag boolean,
  ADD COLUMN mentions_terminal boolean,
  ADD COLUMN chain_keys text[] COLLATE "C";

CREATE TEMPORARY TABLE terminals (outline polygon, holes polygon[]) ON COMMIT DROP;

CREATE TEMPORARY TABLE common_words (word text) ON COMMIT DROP;
