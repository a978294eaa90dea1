-- Up Migration

CREATE TABLE orders (
  workspace_id uuid NOT NULL,
  id uuid NOT NULL,
  sequence_number integer NOT NULL,
  number text NOT NULL GENERATED ALWAYS AS (
    'SO-' || repeat('0', 4 - length(sequence_number::text)) || sequence_number::text) STORED,
  deal_id uuid NOT NULL,
  quote_id uuid,
  status text NOT NULL DEFAULT 'draft'
    CHECK (status IN ('draft', 'confirmed', 'delivered', 'cancelled')),
  delivery_date date,
  note text NOT NULL DEFAULT '',
  currency text NOT NULL,
  rate_to_base numeric NOT NULL DEFAULT 1 CHECK (rate_to_base > 0),
  net numeric NOT NULL DEFAULT 0,
  vat numeric NOT NULL DEFAULT 0,
  total numeric NOT NULL DEFAULT 0,
  created_at timestamptz(3) NOT NULL,
  confirmed_at timestamptz(3),
  delivered_at timestamptz(3),
  cancelled_at timestamptz(3),
  PRIMARY KEY (workspace_id, id),
  UNIQUE (workspace_id, sequence_number),
  -- No cascade: deleting a confirmed order with its deal would never return its stock.
  FOREIGN KEY (workspace_id, deal_id) REFERENCES deals,
  FOREIGN KEY (workspace_id, quote_id) REFERENCES quotes ON DELETE SET NULL (quote_id)
);
CREATE INDEX ON orders (workspace_id, status, sequence_number);
CREATE INDEX ON orders (workspace_id, deal_id, sequence_number);
CREATE INDEX ON orders (workspace_id, quote_id) WHERE quote_id IS NOT NULL;
CALL isolate_table('orders');
CALL track_table('orders');

-- A counter instead of max(sequence_number), so that a deleted order's number is not reused.
CREATE TABLE order_counters (
  workspace_id uuid PRIMARY KEY,
  last_sequence_number integer NOT NULL
);
CALL isolate_table('order_counters');

CREATE TABLE order_lines (
  workspace_id uuid NOT NULL,
  id uuid NOT NULL,
  order_id uuid NOT NULL,
  position integer NOT NULL,
  product_id uuid,
  description text NOT NULL,
  qty numeric NOT NULL,
  unit text NOT NULL,
  unit_price numeric NOT NULL,
  vat_pct numeric NOT NULL,
  vat_exemption_reason text CHECK (vat_exemption_reason IN ('reverse_charge', 'exempt')),
  PRIMARY KEY (workspace_id, id),
  FOREIGN KEY (workspace_id, order_id) REFERENCES orders ON DELETE CASCADE,
  FOREIGN KEY (workspace_id, product_id) REFERENCES products
);
CREATE INDEX ON order_lines (workspace_id, order_id, position);
CREATE INDEX ON order_lines (workspace_id, product_id) WHERE product_id IS NOT NULL;
CALL isolate_table('order_lines');

ALTER TABLE stock_movements
  ADD FOREIGN KEY (workspace_id, order_id) REFERENCES orders ON DELETE SET NULL (order_id);
CREATE INDEX ON stock_movements (workspace_id, order_id) WHERE order_id IS NOT NULL;
