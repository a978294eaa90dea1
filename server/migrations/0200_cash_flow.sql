-- Up Migration

-- Paid every month on the day of start_date. Amounts are in the base currency.
CREATE TABLE fixed_costs (
  workspace_id uuid NOT NULL,
  id uuid NOT NULL,
  name text NOT NULL,
  amount numeric NOT NULL CHECK (amount >= 0),
  start_date date NOT NULL,
  end_date date,
  PRIMARY KEY (workspace_id, id),
  CHECK (end_date >= start_date)
);
CALL isolate_table('fixed_costs');
CALL track_table('fixed_costs');

-- The cash at the start of a day, in the base currency. A workspace has at most one.
CREATE TABLE opening_balances (
  workspace_id uuid PRIMARY KEY,
  id uuid NOT NULL,
  date date NOT NULL,
  amount numeric NOT NULL
);
CALL isolate_table('opening_balances');
CALL track_table('opening_balances');
