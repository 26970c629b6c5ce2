-- The totals of each assignment's results move to its own row, so that a yearly dashboard needs no
-- join. Only the triggers on assignment_results write these columns.
ALTER TABLE assignments
  ADD total_score numeric NOT NULL DEFAULT 0,
  ADD excellent_count integer NOT NULL DEFAULT 0,
  ADD good_count integer NOT NULL DEFAULT 0,
  ADD fair_count integer NOT NULL DEFAULT 0,
  ADD poor_count integer NOT NULL DEFAULT 0,
  ADD result_count integer NOT NULL
    GENERATED ALWAYS AS (excellent_count + good_count + fair_count + poor_count) STORED;

UPDATE assignments
SET total_score = score, excellent_count = excellent, good_count = good, fair_count = fair,
    poor_count = poor
FROM assignment_totals WHERE assignment_id = id;

DROP TABLE assignment_totals;

-- The argument is 1 to add changed_rows to the totals, and -1 to subtract them.
CREATE OR REPLACE FUNCTION update_assignment_totals() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  factor CONSTANT integer := TG_ARGV[0];
BEGIN
  UPDATE assignments
  SET total_score = total_score + factor * score,
      excellent_count = excellent_count + factor * excellent,
      good_count = good_count + factor * good,
      fair_count = fair_count + factor * fair,
      poor_count = poor_count + factor * poor
  FROM (
    SELECT assignment_id, sum(score) AS score,
           count(*) FILTER (WHERE behaviour = 'excellent') AS excellent,
           count(*) FILTER (WHERE behaviour = 'good') AS good,
           count(*) FILTER (WHERE behaviour = 'fair') AS fair,
           count(*) FILTER (WHERE behaviour = 'poor') AS poor
    FROM changed_rows GROUP BY assignment_id
  ) AS changes
  WHERE id = assignment_id;
  RETURN NULL;
END
$$;
