-- The score sum and behaviour counts of each assignment's results, kept like register_counts.
CREATE TABLE assignment_totals (
  assignment_id uuid PRIMARY KEY REFERENCES assignments ON DELETE CASCADE,
  score numeric NOT NULL,
  excellent integer NOT NULL,
  good integer NOT NULL,
  fair integer NOT NULL,
  poor integer NOT NULL,
  result_count integer NOT NULL GENERATED ALWAYS AS (excellent + good + fair + poor) STORED
);

-- The argument is 1 to add changed_rows to the totals, and -1 to subtract them.
CREATE FUNCTION update_assignment_totals() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  factor CONSTANT integer := TG_ARGV[0];
BEGIN
  INSERT INTO assignment_totals AS stored (assignment_id, score, excellent, good, fair, poor)
  SELECT assignment_id, factor * sum(score),
         factor * count(*) FILTER (WHERE behaviour = 'excellent'),
         factor * count(*) FILTER (WHERE behaviour = 'good'),
         factor * count(*) FILTER (WHERE behaviour = 'fair'),
         factor * count(*) FILTER (WHERE behaviour = 'poor')
  FROM changed_rows
  GROUP BY assignment_id
  -- False while the deletion of an assignment cascades to its results.
  HAVING EXISTS (SELECT FROM assignments WHERE id = assignment_id)
  ON CONFLICT (assignment_id) DO UPDATE
  SET score = stored.score + excluded.score,
      excellent = stored.excellent + excluded.excellent,
      good = stored.good + excluded.good,
      fair = stored.fair + excluded.fair,
      poor = stored.poor + excluded.poor;
  RETURN NULL;
END
$$;

CREATE TRIGGER add_inserted_rows AFTER INSERT ON assignment_results
  REFERENCING NEW TABLE AS changed_rows EXECUTE FUNCTION update_assignment_totals('1');
CREATE TRIGGER add_updated_rows AFTER UPDATE ON assignment_results
  REFERENCING NEW TABLE AS changed_rows EXECUTE FUNCTION update_assignment_totals('1');
CREATE TRIGGER subtract_replaced_rows AFTER UPDATE ON assignment_results
  REFERENCING OLD TABLE AS changed_rows EXECUTE FUNCTION update_assignment_totals('-1');
CREATE TRIGGER subtract_deleted_rows AFTER DELETE ON assignment_results
  REFERENCING OLD TABLE AS changed_rows EXECUTE FUNCTION update_assignment_totals('-1');
