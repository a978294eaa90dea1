-- Up Migration

-- Deleting a template clears it from its quotes.
CREATE INDEX ON quotes (workspace_id, template_id) WHERE template_id IS NOT NULL;

-- Setting a member's rate fills the entries that have none.
CREATE INDEX time_without_rates ON time_entries (workspace_id, member_id)
  WHERE bill_rate IS NULL OR hourly_cost IS NULL;
