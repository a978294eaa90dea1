-- Up Migration

-- These indexes hold every column that a figure of the dashboard reads.

-- The prospects of each goal.
CREATE INDEX prospects_by_owner ON deals (workspace_id, owner_id)
  INCLUDE (expected_close, value, rate_to_base)
  WHERE status = 'open' AND NOT is_lead;

-- The quote summary.
CREATE INDEX unanswered_quotes ON quotes (workspace_id, status)
  INCLUDE (customer_response, valid_until, net, rate_to_base)
  WHERE status IN ('pending', 'rejected', 'approved')
    OR (status = 'sent' AND customer_response IS NULL);
