import { expect, test } from 'vitest';
import { createAccount } from '../factories/accounts.ts';
import { createActivity } from '../factories/activities.ts';
import { createDeal } from '../factories/deals.ts';
import { listNotifications } from '../factories/notifications.ts';
import { addMember, createWorkspace, getBody, getErrorFields } from '../support/clients.ts';
import { START_TIME } from '../support/testServer.ts';

/** Reads one row a page, so that every list test also checks the cursor. */
async function listTitles(client, query = '', cursor = '') {
  const page = await getBody(client.get(`/activities?limit=1&${query}${cursor}`));
  const titles = page.items.map(activity => activity.title);
  return page.nextCursor
    ? [...titles, ...(await listTitles(client, query, `&cursor=${page.nextCursor}`))]
    : titles;
}

test('an activity with only a type is open, due now and owned by its creator', async () => {
  const manager = await createWorkspace();

  const response = await manager.post('/activities', { type: 'todo' });

  expect(response.body).toMatchObject({
    done: false,
    dueAt: START_TIME,
    ownerId: manager.member.id,
  });
});

test('an unknown type is refused by name', async () => {
  const manager = await createWorkspace();

  const response = await manager.post('/activities', { type: 'lunch' });

  expect(getErrorFields(response)).toEqual(['type']);
});

test('open activities are listed from the most overdue', async () => {
  const manager = await createWorkspace();
  await createActivity(manager, { title: 'Later' });
  await createActivity(manager, { title: 'Overdue', dueAt: '2027-01-04T09:00:00Z' });
  await createActivity(manager, { title: 'Done', done: true });

  expect(await listTitles(manager, 'done=false')).toEqual(['Overdue', 'Later']);
});

test('a due range includes its start and excludes its end', async () => {
  const manager = await createWorkspace();
  await createActivity(manager, { title: 'Start', dueAt: '2027-01-12T00:00:00Z' });
  await createActivity(manager, { title: 'End', dueAt: '2027-01-13T00:00:00Z' });

  const query = 'dueFrom=2027-01-12T00:00:00Z&dueBefore=2027-01-13T00:00:00Z';

  expect(await listTitles(manager, query)).toEqual(['Start']);
});

test('openFirst lists open activities from the earliest, then done ones from the latest', async () => {
  const manager = await createWorkspace();
  await createActivity(manager, { title: 'D', dueAt: '2027-01-01T09:00:00Z', done: true });
  await createActivity(manager, { title: 'C', dueAt: '2027-01-02T09:00:00Z', done: true });
  await createActivity(manager, { title: 'B', dueAt: '2027-01-04T09:00:00Z' });
  await createActivity(manager, { title: 'A', dueAt: '2027-01-03T09:00:00Z' });

  expect(await listTitles(manager, 'sort=openFirst')).toEqual(['A', 'B', 'C', 'D']);
});

test("an account's activities include those of its deals", async () => {
  const manager = await createWorkspace();
  const deal = await createDeal(manager);
  await createActivity(manager, { title: 'Deal', dealId: deal.id, dueAt: START_TIME });
  await createActivity(manager, { title: 'Account', accountId: deal.accountId });
  await createActivity(manager, { title: 'Unrelated' });

  expect(await listTitles(manager, `accountId=${deal.accountId}`)).toEqual(['Deal', 'Account']);
});

test('an activity follows its deal to another account', async () => {
  const manager = await createWorkspace();
  const deal = await createDeal(manager);
  const activity = await createActivity(manager, { dealId: deal.id, accountId: deal.accountId });
  const account = await createAccount(manager, { name: 'Orbit Marine' });

  await getBody(manager.patch(`/deals/${deal.id}`, { accountId: account.id }));

  const response = await manager.get(`/activities/${activity.id}`);
  expect(response.body.accountName).toBe('Orbit Marine');
});

test('unlinking the deal keeps its account', async () => {
  const manager = await createWorkspace();
  const deal = await createDeal(manager);
  const activity = await createActivity(manager, { dealId: deal.id });

  const response = await manager.patch(`/activities/${activity.id}`, { dealId: null });

  expect(response.body).toMatchObject({ dealId: null, accountId: deal.accountId });
});

test("a salesperson finishes a colleague's activity", async () => {
  const manager = await createWorkspace();
  const activity = await createActivity(manager);
  const salesperson = await addMember(manager, 'sales');

  const response = await salesperson.patch(`/activities/${activity.id}`, { done: true });

  expect(response.body).toEqual({ ...activity, done: true });
});

test.each(['member', 'finance'])('role %s lists and syncs only its own activities', async role => {
  const manager = await createWorkspace();
  const client = await addMember(manager, role);
  await createActivity(manager, { title: 'Other' });
  const ownActivity = await createActivity(client, { title: 'Own' });

  const syncPage = await getBody(client.get('/sync'));

  expect(syncPage.changedRows.activities).toEqual([ownActivity]);
  expect(await listTitles(client)).toEqual(['Own']);
});

test.each(['get', 'patch', 'delete'])(
  "a project member's %s of a colleague's activity answers 404",
  async method => {
    const manager = await createWorkspace();
    const activity = await createActivity(manager);
    const member = await addMember(manager, 'member');

    const response = await member[method](`/activities/${activity.id}`);

    expect(response.status).toBe(404);
  },
);

test('a project member cannot plan an activity for someone else', async () => {
  const manager = await createWorkspace();
  const member = await addMember(manager, 'member');

  const response = await member.post('/activities', { type: 'call', ownerId: manager.member.id });

  expect(response.status).toBe(403);
});

test('a project member cannot link an activity to a deal', async () => {
  const manager = await createWorkspace();
  const deal = await createDeal(manager);
  const member = await addMember(manager, 'member');

  const response = await member.post('/activities', { type: 'call', dealId: deal.id });

  expect(response.status).toBe(403);
});

test("a project member finishes an assigned activity without seeing its deal's title", async () => {
  const manager = await createWorkspace();
  const deal = await createDeal(manager);
  const member = await addMember(manager, 'member');
  const activity = await createActivity(manager, { dealId: deal.id, ownerId: member.member.id });

  const response = await member.patch(`/activities/${activity.id}`, { done: true });

  expect(response.body.done).toBe(true);
  expect(response.body).not.toHaveProperty('dealTitle');
});

test('reassigning an activity notifies the new owner', async () => {
  const manager = await createWorkspace();
  const salesperson = await addMember(manager, 'sales');
  const activity = await createActivity(manager);

  await manager.patch(`/activities/${activity.id}`, { ownerId: salesperson.member.id });

  expect(await listNotifications(salesperson)).toMatchObject([
    { kind: 'assignment', title: 'Assigned to you: Call', targetId: activity.id },
  ]);
});

test('planning an own activity notifies nobody', async () => {
  const manager = await createWorkspace();

  await createActivity(manager);

  expect(await listNotifications(manager)).toEqual([]);
});
