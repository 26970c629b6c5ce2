CREATE INDEX ON fee_charges (organization_id, due_date);
CREATE INDEX ON library_loans (organization_id, lent_on);
