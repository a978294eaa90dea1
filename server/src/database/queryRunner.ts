import type pg from 'pg';
import type { Sql } from 'sql-template-tag';

/** Runs statements. Rows have camel-case keys: `account_id` arrives as `accountId`. */
export interface QueryRunner {
  queryRows<Row>(statement: Sql): Promise<Row[]>;
  /** The first row, if any. */
  queryOptionalRow<Row>(statement: Sql): Promise<Row | undefined>;
  /** The row of a statement that always returns one, such as an aggregate. */
  queryRow<Row>(statement: Sql): Promise<Row>;
  /** Returns the number of affected rows. */
  execute(statement: Sql): Promise<number>;
}

interface Connection {
  query(statement: pg.QueryArrayConfig): Promise<pg.QueryArrayResult>;
}

// Bounds the memory that prepared statements take on each connection.
const MAX_PREPARED_STATEMENT_COUNT = 2000;
const statementNames = new Map<string, string>();

function getStatementName(text: string): string | undefined {
  if (!statementNames.has(text) && statementNames.size < MAX_PREPARED_STATEMENT_COUNT) {
    statementNames.set(text, `statement_${statementNames.size}`);
  }
  return statementNames.get(text);
}

export function convertToCamelCase(name: string): string {
  return name.replace(/_(\w)/g, (_match, letter: string) => letter.toUpperCase());
}

function buildRows<Row>(result: pg.QueryArrayResult): Row[] {
  const keys = result.fields.map(field => convertToCamelCase(field.name));
  // V8 stores an object that gains many keys one by one as a hash table, which is larger and slower.
  const emptyRow = Object.fromEntries(keys.map(key => [key, null]));
  return result.rows.map(values => {
    const row: Record<string, unknown> = { ...emptyRow };
    keys.forEach((key, index) => {
      row[key] = values[index];
    });
    return row as Row;
  });
}

/** A runner on the pool itself bypasses row-level security; use it only to identify a workspace. */
export function createQueryRunner(connection: Connection): QueryRunner {
  function runStatement({ text, values }: Sql): Promise<pg.QueryArrayResult> {
    return connection.query({ name: getStatementName(text), text, values, rowMode: 'array' });
  }

  async function queryRows<Row>(statement: Sql): Promise<Row[]> {
    return buildRows<Row>(await runStatement(statement));
  }

  return {
    queryRows,
    async queryOptionalRow<Row>(statement: Sql) {
      const [row] = await queryRows<Row>(statement);
      return row;
    },
    async queryRow<Row>(statement: Sql) {
      const [row] = await queryRows<Row>(statement);
      if (row === undefined) {
        throw new Error(`Statement returned 0 rows; expected 1: ${statement.text}`);
      }
      return row;
    },
    async execute(statement) {
      const result = await runStatement(statement);
      return result.rowCount ?? 0;
    },
  };
}
