import { createAccount, updateAccount } from '../../../src/api/accounts';
import { createActivity, deleteActivity, updateActivity } from '../../../src/api/activities';
import { createBill, deleteBill, updateBill } from '../../../src/api/bills';
import { createContact, deleteContact, updateContact } from '../../../src/api/contacts';
import {
  createDeal,
  loseDeal,
  moveDeal,
  reopenDeal,
  updateDeal,
  winDeal,
} from '../../../src/api/deals';
import { createTask, deleteTask, moveTask, updateTask } from '../../../src/api/tasks';
import {
  createTimeEntry,
  deleteTimeEntry,
  startTimer,
  stopTimer,
  updateTimeEntry,
} from '../../../src/api/timeEntries';
import { LISTS, WORK_DATE } from './lists';
import { INVALID_EMAIL } from './model';

const ENTRY_MINUTES = 5;
// The member's clock advances by ENTRY_MINUTES at each reading.
const FIRST_INSTANT = Date.parse(`${WORK_DATE}T00:00:00Z`);

/**
 * Every kind of change that the app queues, as `[weight, buildChange]`. A builder takes a unique
 * text and acts on the rows that `client` shows, pending ones too. Without such a row it returns
 * undefined.
 */
export function createChangeBuilders(client, { random, project, stages, columns }) {
  const { createUuid, pickItem } = random;
  const getRows = table => client.getVisibleRows(LISTS[table].query);
  let clockReadingCount = 0;
  let runningEntry;

  function createRowBuilder(table, buildChange) {
    return text => {
      const row = pickItem(getRows(table));
      return row && buildChange(row, text);
    };
  }

  function readClock() {
    clockReadingCount += 1;
    return new Date(FIRST_INSTANT + clockReadingCount * ENTRY_MINUTES * 60_000).toISOString();
  }

  function buildEntry(note) {
    const owners = { memberId: client.member.id, projectId: project.id, projectName: project.name };
    return { id: createUuid(), ...owners, note, start: readClock(), end: null };
  }

  function buildTimerStart(note) {
    const entry = buildEntry(note);
    const change = startTimer(entry, { runningEntry, confirmLongEntry: false });
    runningEntry = entry;
    return change;
  }

  function buildTimerStop() {
    const change = runningEntry && stopTimer(runningEntry, readClock(), false);
    runningEntry = undefined;
    return change;
  }

  function buildTimeEntry(note) {
    return createTimeEntry(
      { ...buildEntry(note), end: readClock(), minutes: ENTRY_MINUTES },
      false,
    );
  }

  function buildDeal({ id: accountId }, title) {
    return createDeal({ id: createUuid(), accountId, title, stageId: pickItem(stages).id });
  }

  function buildDealMove(deal) {
    const { id: stageId, name: stageName } = pickItem(stages);
    const cards = getRows('deals').filter(card => card.stageId === stageId && card.id !== deal.id);
    return moveDeal(deal, { stageId, stageName, beforeId: pickItem(cards)?.id ?? null });
  }

  function buildStatusChange(deal, reason) {
    return deal.status === 'open'
      ? pickItem([winDeal(deal, WORK_DATE), loseDeal(deal, reason, WORK_DATE)])
      : reopenDeal(deal);
  }

  function buildActivity({ id: dealId }, title) {
    const dueAt = readClock();
    return createActivity({ id: createUuid(), type: 'call', dealId, title, dueAt, done: false });
  }

  function buildTaskMove(task) {
    const column = pickItem(columns);
    const cards = getRows('tasks').filter(
      card => card.columnId === column.id && card.id !== task.id,
    );
    return moveTask(task, column, { beforeId: pickItem(cards)?.id ?? null, order: 0 });
  }

  /** The receipt is named after the supplier. */
  function buildExpense(supplier) {
    const bill = { id: createUuid(), kind: 'expense', supplier, amount: '12.50', paidDate: null };
    const receipt = { uri: 'camera', name: `${supplier}.jpg`, contentType: 'image/jpeg' };
    return createBill(bill, { fields: { date: WORK_DATE }, receipt });
  }

  const builders = [
    [3, name => createAccount({ id: createUuid(), name })],
    [1, name => createAccount({ id: createUuid(), name, billingEmail: INVALID_EMAIL })],
    [
      4,
      createRowBuilder('accounts', (row, text) =>
        updateAccount(row, { [pickItem(['city', 'street'])]: text }),
      ),
    ],
    [
      3,
      createRowBuilder('accounts', ({ id }, name) =>
        createContact({ id: createUuid(), accountId: id, name }),
      ),
    ],
    [2, createRowBuilder('contacts', (row, name) => updateContact(row, { name }))],
    [1, createRowBuilder('contacts', deleteContact)],
    [3, createRowBuilder('accounts', buildDeal)],
    [
      3,
      createRowBuilder('deals', (row, text) =>
        updateDeal(row, { [pickItem(['title', 'note'])]: text }),
      ),
    ],
    [3, createRowBuilder('deals', buildDealMove)],
    [2, createRowBuilder('deals', buildStatusChange)],
    [3, createRowBuilder('deals', buildActivity)],
    [2, createRowBuilder('activities', row => updateActivity(row, { done: !row.done }))],
    [1, createRowBuilder('activities', deleteActivity)],
    [3, title => createTask({ id: createUuid(), projectId: project.id, title }, pickItem(columns))],
    [2, createRowBuilder('tasks', (row, description) => updateTask(row, { description }))],
    [3, createRowBuilder('tasks', buildTaskMove)],
    [1, createRowBuilder('tasks', deleteTask)],
    [3, buildTimerStart],
    [2, buildTimerStop],
    [2, buildTimeEntry],
    [2, createRowBuilder('timeEntries', (row, note) => updateTimeEntry(row, { note }, { note }))],
    [1, createRowBuilder('timeEntries', deleteTimeEntry)],
    [2, buildExpense],
    [
      1,
      createRowBuilder('bills', (row, text) =>
        updateBill(row, { fields: { amount: `${text}.00` } }),
      ),
    ],
    [1, createRowBuilder('bills', deleteBill)],
  ];
  return { builders, buildTimerStop };
}
