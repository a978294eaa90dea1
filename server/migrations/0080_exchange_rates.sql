-- Up Migration

CREATE TABLE exchange_rates (
  workspace_id uuid NOT NULL,
  id uuid NOT NULL,
  currency text NOT NULL,
  date date NOT NULL,
  -- Units of the base currency for one unit of `currency`.
  rate_to_base numeric NOT NULL CHECK (rate_to_base > 0),
  PRIMARY KEY (workspace_id, id),
  -- Named so that a violation is reported on the `date` field.
  CONSTRAINT exchange_rates_workspace_id_date_key UNIQUE (workspace_id, date, currency)
);
CREATE INDEX ON exchange_rates (workspace_id, currency, date);
CALL isolate_table('exchange_rates');
CALL track_table('exchange_rates');
