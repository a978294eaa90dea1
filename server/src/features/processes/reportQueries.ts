import sql from 'sql-template-tag';
import type { Transaction } from '../../database/transaction.ts';
import type { ProcessReport, StepMeasurement } from './schemas.ts';
import { getProcessTemplate } from './templateQueries.ts';

type RunFigures = Omit<ProcessReport, 'steps' | 'slowestStepId'>;
type StepFigures = Omit<StepMeasurement, 'name'>;

function getRunFigures(transaction: Transaction, templateId: string): Promise<RunFigures> {
  return transaction.queryRow(sql`
    SELECT count(*) FILTER (WHERE status = 'running') AS running_count,
      count(*) FILTER (WHERE status = 'finished') AS finished_count,
      count(*) FILTER (WHERE status = 'cancelled') AS cancelled_count,
      (percentile_cont(0.5) WITHIN GROUP (
        ORDER BY extract(epoch FROM finished_at - started_at) / 60))::integer AS median_minutes
    FROM process_runs
    WHERE template_id = ${templateId}`);
}

/** Slowest first. A step that no run has finished is absent. */
function listStepFigures(transaction: Transaction, templateId: string): Promise<StepFigures[]> {
  return transaction.queryRows(sql`
    SELECT steps.template_step_id AS id, count(*) AS finished_count,
      (percentile_cont(0.5) WITHIN GROUP (ORDER BY steps.duration_minutes))::integer
        AS median_minutes
    FROM process_runs AS runs
    JOIN process_run_steps AS steps ON steps.run_id = runs.id
    WHERE runs.template_id = ${templateId}
      AND runs.status <> 'cancelled'
      AND steps.finished_at IS NOT NULL
    GROUP BY steps.template_step_id
    ORDER BY median_minutes DESC, min(steps.step_index)`);
}

/** Measures the steps that the template has now. */
export async function getProcessReport(
  transaction: Transaction,
  templateId: string,
): Promise<ProcessReport> {
  const template = await getProcessTemplate(transaction, templateId);
  const stepFigures = await listStepFigures(transaction, templateId);
  const steps = template.steps.map(step => ({
    ...step,
    finishedCount: 0,
    medianMinutes: null,
    ...stepFigures.find(figures => figures.id === step.id),
  }));
  const slowestStep = stepFigures.find(figures => steps.some(step => step.id === figures.id));
  const runFigures = await getRunFigures(transaction, templateId);
  return { ...runFigures, steps, slowestStepId: slowestStep?.id ?? null };
}
