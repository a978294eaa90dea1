import Big from 'big.js';
import sql from 'sql-template-tag';
import { iterateRows } from '../../../database/cursor.ts';
import type { ImportField } from '../../../domain/imports.ts';
import { DuplicateMatcher } from '../duplicateMatcher.ts';
import { createKey, indexRows } from '../names.ts';
import { MAX_AMOUNT, type RowReader } from '../parsing/rowReader.ts';
import { MILLISECONDS_PER_SECOND, SECONDS_PER_HOUR } from '../parsing/times.ts';
import { loadMemberResolver, type MemberReference } from '../plan/members.ts';
import type { ImportPlan } from '../plan/plan.ts';
import { loadProjectResolver, type ProjectReference } from '../plan/projects.ts';
import { RowError } from '../rowError.ts';
import type { Importer } from './importer.ts';
import { readTimePeriod, type TimePeriod } from './timePeriod.ts';

type Reader = RowReader<ImportField<'timeEntries'>>;

type TimeEntryValues = TimePeriod & {
  project: string;
  account: string | null;
  task: string | null;
  note: string;
  person: string | null;
  email: string | null;
  billable: boolean | null;
  invoiced: boolean;
  billRate: string | null;
  currency: string | null;
};

interface EntryIdentity {
  memberId: string;
  projectId: string;
  startedAt: string;
  minutes: number;
  note: string;
}

const DEFAULT_PROJECT_NAME = 'Imported time';

/** The row's rate, else the one that its amount implies. Trackers export a missing rate as 0. */
function readBillRate(reader: Reader, { start, end }: TimePeriod): string | null {
  const rate = reader.readDecimal('billRate');
  if (Number(rate) > 0) {
    return rate;
  }
  const amount = Number(reader.readDecimal('billableAmount'));
  const hours = (Date.parse(end) - Date.parse(start)) / MILLISECONDS_PER_SECOND / SECONDS_PER_HOUR;
  return amount > 0 && amount / hours <= MAX_AMOUNT
    ? new Big(amount).div(hours).round(2).toFixed()
    : null;
}

/** The rule of `CURRENT_BILL_RATE`, for projects and members that may not be stored yet. */
function getCurrentBillRate(project: ProjectReference, member: MemberReference): string | null {
  return (
    project.billRate ??
    (member.billRate ? new Big(member.billRate).div(project.rateToBase).toFixed(2) : null)
  );
}

function createEntryKey({ memberId, projectId, startedAt, minutes, note }: EntryIdentity): string {
  return createKey(memberId, projectId, startedAt, minutes, note);
}

function iterateEntriesByStart(
  { transaction }: ImportPlan,
  starts: string[],
): AsyncGenerator<EntryIdentity> {
  return iterateRows(
    transaction,
    sql`SELECT member_id, project_id, started_at, minutes, note
      FROM time_entries
      WHERE started_at = ANY(${starts})`,
  );
}

async function loadTaskResolver(
  plan: ImportPlan,
): Promise<(projectId: string, title: string) => string> {
  const tasks: Map<string, { id: string }> = indexRows(
    await plan.transaction.queryRows<{ id: string; projectId: string; title: string }>(
      sql`SELECT id, project_id, title FROM tasks ORDER BY created_at, id`,
    ),
    task => createKey(task.projectId, task.title),
  );
  return (projectId, title) => {
    const key = createKey(projectId, title);
    const task =
      tasks.get(key) ?? plan.addRow('tasks', { projectId, title, position: -tasks.size - 1 });
    tasks.set(key, task);
    return task.id;
  };
}

export const timeEntryImporter: Importer<TimeEntryValues> = {
  readRow(reader: Reader) {
    const period = readTimePeriod(reader);
    const billRate = readBillRate(reader, period);
    return {
      project: reader.readText('project') ?? DEFAULT_PROJECT_NAME,
      account: reader.readText('account'),
      task: reader.readText('task'),
      note: reader.readNote('note'),
      person: reader.readFullName('person', ['firstName', 'lastName']),
      email: reader.readText('email')?.toLowerCase() ?? null,
      billable: reader.readBoolean('billable'),
      invoiced: reader.readBoolean('invoiced') ?? false,
      billRate,
      currency: reader.readCurrency('currency', ['billRate', 'billableAmount']),
      ...period,
    };
  },

  async loadPlanner(plan) {
    const { findProject, planProject } = await loadProjectResolver(plan);
    const resolveMember = await loadMemberResolver(plan);
    const resolveTask = await loadTaskResolver(plan);
    const duplicates = new DuplicateMatcher();
    const loadedStartTimes = new Set<number>();

    function resolveProject({
      project: name,
      account,
      currency,
      billRate,
    }: TimeEntryValues): ProjectReference {
      const project =
        findProject(name, account) ??
        planProject({ name, account, currency: billRate && currency });
      if (billRate && currency && currency !== project.currency) {
        throw new RowError(
          'currency_mismatch',
          'currency',
          currency,
          `the project's ${project.currency}`,
        );
      }
      return project;
    }

    return {
      // Each start is looked up once, before the import has stored an entry with it.
      async prepareBatch(records) {
        const starts = records
          .map(record => record.start)
          .filter(start => !loadedStartTimes.has(Date.parse(start)));
        starts.forEach(start => loadedStartTimes.add(Date.parse(start)));
        for await (const entry of iterateEntriesByStart(plan, starts)) {
          duplicates.addStoredKey(createEntryKey(entry));
        }
      },

      planRecord(values) {
        const project = resolveProject(values);
        const member = resolveMember(values.person, values.email);
        const { start: startedAt, minutes, note } = values;
        const identity = { memberId: member.id, projectId: project.id, startedAt, minutes, note };
        if (duplicates.matchKey(createEntryKey(identity))) {
          return 'duplicate';
        }
        const billable = values.billable ?? project.billingType === 'hourly';
        plan.addRow('time_entries', {
          taskId: values.task && resolveTask(project.id, values.task),
          endedAt: values.end,
          workDate: values.workDate,
          billable,
          isInvoicedExternally: values.invoiced || (billable && Boolean(plan.options.markInvoiced)),
          billRate: values.billRate ?? getCurrentBillRate(project, member),
          hourlyCost: member.hourlyCost,
          ...identity,
        });
        return 'new';
      },
    };
  },
};
