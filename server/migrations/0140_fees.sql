-- Every amount is in minor units of the school's currency.
CREATE TABLE fees (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
  class_id uuid NOT NULL,
  name text NOT NULL,
  amount bigint NOT NULL CHECK (amount > 0),
  frequency text NOT NULL CHECK (frequency IN ('monthly', 'termly', 'yearly', 'once')),
  due_day smallint NOT NULL CHECK (due_day BETWEEN 1 AND 31),
  -- A period that ends before bills_from, or starts after stopped_on, is not billed.
  bills_from date NOT NULL,
  stopped_on date,
  -- The school's date at creation, and then at each run of the daily billing job.
  processed_on date NOT NULL,
  UNIQUE (organization_id, id),
  FOREIGN KEY (organization_id, class_id) REFERENCES classes (organization_id, id)
);

-- A charge is overdue while balance > 0 and due_date is before the school's current date.
CREATE TABLE fee_charges (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
  fee_id uuid NOT NULL,
  student_id uuid NOT NULL,
  term_id uuid NOT NULL,
  -- BillingPeriod.key
  period_key text NOT NULL,
  period_start date NOT NULL,
  due_date date NOT NULL,
  amount bigint NOT NULL CHECK (amount > 0),
  -- The sum of the payments that are not reversed.
  paid_amount bigint NOT NULL DEFAULT 0 CHECK (paid_amount BETWEEN 0 AND amount),
  waived_on date,
  waiver_reason text NOT NULL DEFAULT '',
  -- The charge no longer applies, and is kept because it has a payment or a waiver.
  is_cancelled boolean NOT NULL DEFAULT false,
  balance bigint NOT NULL GENERATED ALWAYS AS (
    CASE WHEN is_cancelled OR waived_on IS NOT NULL THEN 0 ELSE amount - paid_amount END
  ) STORED,
  is_overdue_notified boolean NOT NULL DEFAULT false,
  UNIQUE (organization_id, id),
  UNIQUE (student_id, fee_id, period_key),
  FOREIGN KEY (organization_id, fee_id) REFERENCES fees (organization_id, id) ON DELETE CASCADE,
  FOREIGN KEY (organization_id, student_id)
    REFERENCES students (organization_id, id) ON DELETE CASCADE,
  FOREIGN KEY (organization_id, term_id) REFERENCES terms (organization_id, id)
);
CREATE INDEX ON fee_charges (organization_id, due_date) WHERE balance > 0;
CREATE INDEX ON fee_charges (fee_id);

-- A payment is never deleted, and prevents the deletion of its charge, fee and student.
CREATE TABLE fee_payments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  organization_id uuid NOT NULL REFERENCES organizations ON DELETE CASCADE,
  charge_id uuid NOT NULL,
  receipt_number integer NOT NULL,
  amount bigint NOT NULL CHECK (amount > 0),
  method text NOT NULL CHECK (method IN ('cash', 'transfer', 'card', 'cheque', 'other')),
  paid_on date NOT NULL,
  note text NOT NULL DEFAULT '',
  recorded_by uuid REFERENCES users ON DELETE SET NULL,
  reversed_on date,
  reversal_reason text NOT NULL DEFAULT '',
  UNIQUE (organization_id, receipt_number),
  FOREIGN KEY (organization_id, charge_id) REFERENCES fee_charges (organization_id, id)
);
CREATE INDEX ON fee_payments (charge_id);
CREATE INDEX ON fee_payments (recorded_by);
CREATE INDEX ON fee_payments (organization_id, paid_on, receipt_number) INCLUDE (amount, reversed_on);
