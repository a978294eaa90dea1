import type { Project } from '../projects/schemas.ts';
import type { Task } from '../tasks/schemas.ts';
import type { TimeEntry } from '../timeEntries/schemas.ts';
import {
  createHoursColumn,
  createNumberColumn,
  createTextColumn,
  type ExportColumn,
} from './columns.ts';

export const PROJECT_COLUMNS: ExportColumn<Project>[] = [
  createTextColumn('Name', 'name'),
  createTextColumn('Account', 'accountName'),
  createTextColumn('Status', 'status'),
  createTextColumn('Stage', 'stageName'),
  createTextColumn('Start date', 'start'),
  createTextColumn('End date', 'end'),
  createTextColumn('Billing type', 'billingType'),
  createTextColumn('Currency', 'currency'),
  createNumberColumn('Bill rate', 'billRate', 'billRates:read'),
  createNumberColumn('Fixed price', 'fixedPrice', 'billRates:read'),
  createNumberColumn('Budget cost', 'budgetCost', 'costs:read'),
  createNumberColumn('Budget hours', 'budgetHours'),
  createHoursColumn('Tracked hours', project => project.trackedMinutes),
  { header: 'Team', getValue: project => project.team.map(member => member.name).join('; ') },
  createTextColumn('ID', 'id'),
];

export const TASK_COLUMNS: ExportColumn<Task>[] = [
  createTextColumn('Title', 'title'),
  createTextColumn('Project', 'projectName'),
  createTextColumn('Column', 'columnName'),
  createTextColumn('Done', 'done'),
  createTextColumn('Assignee', 'assigneeName'),
  createTextColumn('Start date', 'start'),
  createTextColumn('End date', 'end'),
  createNumberColumn('Planned hours', 'plannedHours'),
  createHoursColumn('Tracked hours', task => task.trackedMinutes),
  createTextColumn('Description', 'description'),
  createTextColumn('ID', 'id'),
];

export const TIME_ENTRY_COLUMNS: ExportColumn<TimeEntry>[] = [
  createTextColumn('Date', 'workDate'),
  createTextColumn('Member', 'memberName'),
  createTextColumn('Account', 'accountName'),
  createTextColumn('Project', 'projectName'),
  createTextColumn('Task', 'taskTitle'),
  createTextColumn('Note', 'note'),
  createTextColumn('Start', 'start'),
  createTextColumn('End', 'end'),
  createHoursColumn('Hours', entry => entry.minutes),
  createTextColumn('Billable', 'billable'),
  { header: 'Invoiced', getValue: entry => entry.invoiceId !== null || entry.isInvoicedExternally },
  createNumberColumn('Bill rate', 'billRate', 'billRates:read'),
  { ...createTextColumn<TimeEntry>('Currency', 'currency'), permission: 'billRates:read' },
  createNumberColumn('Hourly cost', 'hourlyCost', 'costs:read'),
  createTextColumn('ID', 'id'),
];
