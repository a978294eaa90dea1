import sql, { type Sql } from 'sql-template-tag';
import { createSearchPattern } from '../../database/fragments.ts';
import type { Transaction } from '../../database/transaction.ts';
import { hasPermission, type Permission } from '../../domain/permissions.ts';
import type { SearchQuery, SearchResults } from './schemas.ts';

const ACCOUNT_NAME = sql`(SELECT name FROM accounts WHERE id = account_id) AS account_name`;

/** Fragments that compare a lower-case expression with the search text. */
interface Matcher {
  contains(expression: Sql): Sql;
  /** Sorts a match at the start first, then any other match, then rows that match elsewhere. */
  rank(expression: Sql): Sql;
  hasMatchingAccount: Sql;
}

function createMatcher(search: string): Matcher {
  const pattern = sql`(SELECT lower(${createSearchPattern(search)}))`;
  return {
    contains: expression => sql`${expression} LIKE ${pattern}`,
    rank: expression =>
      sql`starts_with(${expression}, (SELECT lower(${search}))) DESC NULLS LAST,
        ${expression} LIKE ${pattern} DESC NULLS LAST`,
    hasMatchingAccount: sql`account_id IN (SELECT id FROM accounts WHERE sort_name LIKE ${pattern})`,
  };
}

function selectAccounts({ contains, rank }: Matcher): Sql {
  return sql`
    SELECT id, name, city, archived
    FROM accounts
    WHERE ${contains(sql`sort_name`)} OR ${contains(sql`lower(vat_id)`)}
    ORDER BY archived, ${rank(sql`sort_name`)}, sort_name, id`;
}

function selectContacts({ contains, rank, hasMatchingAccount }: Matcher): Sql {
  return sql`
    SELECT id, name, email, account_id, ${ACCOUNT_NAME}
    FROM contacts
    WHERE ${contains(sql`sort_name`)} OR ${contains(sql`email`)} OR ${hasMatchingAccount}
    ORDER BY ${rank(sql`sort_name`)}, sort_name, id`;
}

function selectDeals({ contains, rank, hasMatchingAccount }: Matcher): Sql {
  return sql`
    SELECT id, title, status, value, currency, ${ACCOUNT_NAME}
    FROM deals
    WHERE ${contains(sql`lower(title)`)} OR ${hasMatchingAccount}
    ORDER BY ${rank(sql`lower(title)`)}, status <> 'open', sort_time DESC, id`;
}

function selectProjects({ contains, rank, hasMatchingAccount }: Matcher): Sql {
  return sql`
    SELECT id, name, status, ${ACCOUNT_NAME}
    FROM projects
    WHERE ${contains(sql`sort_name`)} OR ${hasMatchingAccount}
    ORDER BY ${rank(sql`sort_name`)}, status <> 'active', sort_name, id`;
}

function selectTasks({ contains, rank }: Matcher): Sql {
  return sql`
    SELECT id, title, done, (SELECT name FROM projects WHERE id = project_id) AS project_name
    FROM tasks
    WHERE ${contains(sql`lower(title)`)}
    ORDER BY done, ${rank(sql`lower(title)`)}, due_order, id`;
}

function selectInvoices({ contains, rank, hasMatchingAccount }: Matcher): Sql {
  return sql`
    SELECT id, number, status, total, currency, ${ACCOUNT_NAME}
    FROM invoices
    WHERE ${contains(sql`lower(number)`)} OR ${hasMatchingAccount}
    ORDER BY ${rank(sql`coalesce(lower(number), '')`)}, sort_time DESC, id`;
}

/** A group that the caller's role may not read is empty. */
export async function searchRecords(
  transaction: Transaction,
  { search, limit }: SearchQuery,
): Promise<SearchResults> {
  const matcher = createMatcher(search);

  async function listMatches<Row>(permission: Permission, statement: Sql): Promise<Row[]> {
    return hasPermission(transaction.role, permission)
      ? transaction.queryRows<Row>(sql`${statement} LIMIT ${limit}`)
      : [];
  }

  return {
    accounts: await listMatches('workspace:use', selectAccounts(matcher)),
    contacts: await listMatches('workspace:use', selectContacts(matcher)),
    deals: await listMatches('sales:read', selectDeals(matcher)),
    projects: await listMatches('workspace:use', selectProjects(matcher)),
    tasks: await listMatches('workspace:use', selectTasks(matcher)),
    invoices: await listMatches('invoices:read', selectInvoices(matcher)),
  };
}
