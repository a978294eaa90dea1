-- Up Migration

-- An API key acts as an inactive member of its own, which has the key's id and outlives the key.
ALTER TABLE members ADD COLUMN is_api_key boolean NOT NULL DEFAULT false;
