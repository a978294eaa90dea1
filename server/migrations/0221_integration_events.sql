-- Up Migration

-- An event's `data`: the record's identifying fields under their API names. Notes, lines, rates and
-- costs are left out. Returns NULL when the record no longer exists.
CREATE FUNCTION build_event_data(table_name text, record_id uuid) RETURNS json
LANGUAGE plpgsql STABLE AS $$
BEGIN
  CASE table_name
  WHEN 'accounts' THEN RETURN (
    SELECT json_build_object('id', id, 'name', name, 'vatId', vat_id, 'country', country,
      'billingEmail', billing_email, 'currency', currency)
    FROM accounts
    WHERE id = record_id);
  WHEN 'contacts' THEN RETURN (
    SELECT json_build_object('id', contacts.id, 'name', contacts.name, 'email', email,
      'phone', phone, 'accountId', account_id, 'accountName', accounts.name)
    FROM contacts
    JOIN accounts ON accounts.id = account_id
    WHERE contacts.id = record_id);
  WHEN 'deals' THEN RETURN (
    SELECT json_build_object('id', deals.id, 'title', title, 'value', value::text,
      'currency', deals.currency, 'stageId', stage_id, 'ownerId', owner_id,
      'accountId', account_id, 'accountName', accounts.name)
    FROM deals
    JOIN accounts ON accounts.id = account_id
    WHERE deals.id = record_id);
  WHEN 'quotes' THEN RETURN (
    SELECT json_build_object('id', quotes.id, 'number', number, 'total', total::text,
      'currency', quotes.currency, 'dealId', deal_id, 'accountId', account_id,
      'accountName', accounts.name)
    FROM quotes
    JOIN deals ON deals.id = deal_id
    JOIN accounts ON accounts.id = account_id
    WHERE quotes.id = record_id);
  WHEN 'orders' THEN RETURN (
    SELECT json_build_object('id', orders.id, 'number', number, 'total', total::text,
      'currency', orders.currency, 'dealId', deal_id, 'accountId', account_id,
      'accountName', accounts.name)
    FROM orders
    JOIN deals ON deals.id = deal_id
    JOIN accounts ON accounts.id = account_id
    WHERE orders.id = record_id);
  WHEN 'projects' THEN RETURN (
    SELECT json_build_object('id', projects.id, 'name', projects.name, 'startDate', start_date,
      'endDate', end_date, 'accountId', account_id, 'accountName', accounts.name)
    FROM projects
    LEFT JOIN accounts ON accounts.id = account_id
    WHERE projects.id = record_id);
  WHEN 'tasks' THEN RETURN (
    SELECT json_build_object('id', tasks.id, 'title', title, 'assigneeId', assignee_id,
      'endDate', tasks.end_date, 'projectId', project_id, 'projectName', projects.name)
    FROM tasks
    JOIN projects ON projects.id = project_id
    WHERE tasks.id = record_id);
  WHEN 'time_entries' THEN RETURN (
    SELECT json_build_object('id', time_entries.id, 'workDate', work_date, 'minutes', minutes,
      'billable', billable, 'memberId', member_id, 'memberName', members.name,
      'projectId', project_id, 'projectName', projects.name)
    FROM time_entries
    JOIN members ON members.id = member_id
    JOIN projects ON projects.id = project_id
    WHERE time_entries.id = record_id);
  WHEN 'bills' THEN RETURN (
    SELECT json_build_object('id', id, 'kind', kind, 'supplier', supplier, 'date', date,
      'amount', amount::text, 'currency', currency)
    FROM bills
    WHERE id = record_id);
  WHEN 'invoices' THEN RETURN (
    SELECT json_build_object('id', invoices.id, 'number', number, 'issueDate', issue_date,
      'dueDate', due_date, 'net', net::text, 'vat', vat::text, 'total', total::text,
      'balance', balance::text, 'currency', invoices.currency, 'projectId', project_id,
      'accountId', account_id, 'accountName', accounts.name)
    FROM invoices
    JOIN accounts ON accounts.id = account_id
    WHERE invoices.id = record_id);
  END CASE;
END $$;

-- False during an import, which loads history, and while the workspace has no receiver.
CREATE FUNCTION should_raise_events() RETURNS boolean LANGUAGE plpgsql STABLE AS $$
BEGIN
  IF current_setting('app.is_importing', true) = 'on' THEN
    RETURN false;
  END IF;
  RETURN EXISTS (
    SELECT FROM integrations
    WHERE workspace_id = get_current_workspace_id() AND enabled AND destination_url IS NOT NULL);
END $$;

-- Takes the event type as its trigger argument.
CREATE FUNCTION raise_event() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  event_data json := build_event_data(TG_TABLE_NAME, NEW.id);
  delivery deliveries;
BEGIN
  FOR delivery IN
    INSERT INTO deliveries (id, integration_id, event_type, data, created_at)
    SELECT gen_random_uuid(), id, TG_ARGV[0], event_data, now()
    FROM integrations
    WHERE workspace_id = NEW.workspace_id AND enabled AND destination_url IS NOT NULL
      AND (event_types IS NULL OR TG_ARGV[0] = ANY (event_types))
      AND event_data IS NOT NULL
    RETURNING *
  LOOP
    PERFORM enqueue_delivery(delivery, 0);
  END LOOP;
  RETURN NULL;
END $$;

-- The trigger is deferred to the commit, so that the event carries the record's final values.
CREATE PROCEDURE define_event(
  event_type text, table_name regclass, operation text, row_condition text DEFAULT 'true')
LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format(
    'CREATE CONSTRAINT TRIGGER %I AFTER %s ON %s INITIALLY DEFERRED FOR EACH ROW
       WHEN ((%s) AND should_raise_events()) EXECUTE FUNCTION raise_event(%L)',
    format('raise %s on %s', event_type, lower(operation)),
    operation, table_name, row_condition, event_type);
END $$;

CREATE PROCEDURE define_transition_event(
  event_type text, table_name regclass, column_name text, new_value text)
LANGUAGE plpgsql AS $$
BEGIN
  CALL define_event(event_type, table_name, 'UPDATE',
    format('NEW.%1$I = %2$L AND OLD.%1$I IS DISTINCT FROM %2$L', column_name, new_value));
END $$;

CALL define_event('account.created', 'accounts', 'INSERT');
CALL define_event('contact.created', 'contacts', 'INSERT');
CALL define_event('deal.created', 'deals', 'INSERT');
CALL define_transition_event('deal.won', 'deals', 'status', 'won');
CALL define_transition_event('deal.lost', 'deals', 'status', 'lost');
CALL define_transition_event('quote.approved', 'quotes', 'status', 'approved');
CALL define_transition_event('quote.sent', 'quotes', 'status', 'sent');
CALL define_transition_event('quote.accepted', 'quotes', 'customer_response', 'accepted');
CALL define_transition_event('quote.declined', 'quotes', 'customer_response', 'declined');
CALL define_transition_event('order.confirmed', 'orders', 'status', 'confirmed');
CALL define_transition_event('order.delivered', 'orders', 'status', 'delivered');
CALL define_event('project.created', 'projects', 'INSERT');
CALL define_transition_event('project.completed', 'projects', 'status', 'done');
CALL define_event('task.created', 'tasks', 'INSERT');
CALL define_transition_event('task.completed', 'tasks', 'done', 'true');
-- A timer's entry counts as created when the timer stops.
CALL define_event('time_entry.created', 'time_entries', 'INSERT', 'NEW.ended_at IS NOT NULL');
CALL define_event('time_entry.created', 'time_entries', 'UPDATE',
  'OLD.ended_at IS NULL AND NEW.ended_at IS NOT NULL');
CALL define_event('bill.created', 'bills', 'INSERT');
-- The status also returns to 'sent' when a payment is deleted; the number is assigned only once.
CALL define_event('invoice.sent', 'invoices', 'UPDATE',
  'OLD.number IS NULL AND NEW.number IS NOT NULL');
CALL define_event('invoice.paid', 'invoices', 'UPDATE',
  $$NEW.status = 'paid' AND OLD.status <> 'paid' AND NEW.credited_total <> NEW.total$$);
CALL define_transition_event('invoice.voided', 'invoices', 'status', 'void');
