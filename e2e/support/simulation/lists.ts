import { getAccountListQuery } from '../../../src/api/accounts';
import { getActivityListQuery } from '../../../src/api/activities';
import { getBillListQuery } from '../../../src/api/bills';
import { getContactListQuery } from '../../../src/api/contacts';
import { getDealListQuery } from '../../../src/api/deals';
import { getTaskListQuery } from '../../../src/api/tasks';
import { getTimeEntryListQuery } from '../../../src/api/timeEntries';

export const WORK_DATE = '2026-01-05';

/** By table: the list that each client keeps open, and the fields that the operations set. */
export const LISTS = {
  accounts: { query: getAccountListQuery({}), fields: ['name', 'city', 'street', 'billingEmail'] },
  contacts: { query: getContactListQuery({}), fields: ['accountId', 'name'] },
  deals: {
    query: getDealListQuery({ limit: 200 }),
    fields: ['accountId', 'title', 'note', 'stageId', 'status'],
  },
  activities: { query: getActivityListQuery({}), fields: ['dealId', 'title', 'done'] },
  tasks: { query: getTaskListQuery({}), fields: ['title', 'description', 'columnId', 'done'] },
  timeEntries: {
    query: getTimeEntryListQuery({}),
    fields: ['memberId', 'start', 'end', 'minutes', 'note'],
  },
  bills: { query: getBillListQuery({ limit: 200 }, WORK_DATE), fields: ['supplier', 'amount'] },
};
