import sql from 'sql-template-tag';
import type { Transaction } from '../../database/transaction.ts';
import type { DateRange } from '../../domain/periods.ts';
import { selectProjectFigures } from '../projectFinances/figureQueries.ts';

interface ProjectProfit {
  id: string;
  name: string;
  accountName: string;
  invoiced: string;
  uninvoiced: string;
  cost: string;
  margin: string;
}

/** Whole-project figures of the customer projects that ran in the range, highest margin first. */
export function listProjectProfits(
  transaction: Transaction,
  { from, to }: DateRange,
): Promise<ProjectProfit[]> {
  const createdDate = sql`(projects.created_at AT TIME ZONE ${transaction.timeZone})::date`;
  return transaction.queryRows(sql`
    SELECT projects.id, projects.name, accounts.name AS account_name,
      figures.invoiced, figures.uninvoiced, figures.cost, figures.margin
    FROM (${selectProjectFigures(transaction)}) AS figures
    JOIN projects ON projects.id = figures.project_id
    JOIN accounts ON accounts.id = projects.account_id
    WHERE coalesce(projects.start_date, ${createdDate}) <= ${to}
      AND (projects.status = 'active' OR projects.end_date IS NULL OR projects.end_date >= ${from})
    ORDER BY figures.margin DESC, projects.sort_name, projects.id`);
}
