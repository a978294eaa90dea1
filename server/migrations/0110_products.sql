-- Up Migration

CREATE TABLE products (
  workspace_id uuid NOT NULL,
  id uuid NOT NULL,
  type text NOT NULL DEFAULT 'goods' CHECK (type IN ('goods', 'service')),
  name text NOT NULL,
  sku text,
  unit text NOT NULL DEFAULT 'piece',
  -- In the base currency, before VAT.
  price numeric NOT NULL DEFAULT 0,
  -- The sum of the product's stock movements. NULL for a service.
  stock integer,
  archived boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL,
  sort_name text NOT NULL GENERATED ALWAYS AS (lower(name)) STORED,
  PRIMARY KEY (workspace_id, id),
  CHECK ((type = 'service') = (stock IS NULL))
);
-- Named like a default constraint, from which the API reads the field of a unique violation.
CREATE UNIQUE INDEX products_workspace_id_sku_key ON products (workspace_id, lower(sku));
CREATE INDEX ON products (workspace_id, archived, sort_name, id);
CALL isolate_table('products');
CALL track_table('products');

CREATE TABLE stock_movements (
  workspace_id uuid NOT NULL,
  id uuid NOT NULL,
  -- Orders the movements of one instant.
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  product_id uuid NOT NULL,
  cause text NOT NULL CHECK (cause IN (
    'opening', 'received', 'written_off', 'counted', 'order_confirmed', 'order_cancelled')),
  -- Negative when stock decreases.
  qty integer NOT NULL,
  stock_after integer NOT NULL,
  note text NOT NULL DEFAULT '',
  order_id uuid,
  -- A copy, so that the history outlives a deleted order.
  order_number text,
  member_id uuid,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (workspace_id, id),
  FOREIGN KEY (workspace_id, product_id) REFERENCES products ON DELETE CASCADE,
  FOREIGN KEY (workspace_id, member_id) REFERENCES members
);
CREATE INDEX ON stock_movements (workspace_id, product_id, sequence_number);
CALL isolate_table('stock_movements');
