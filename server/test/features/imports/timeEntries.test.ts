import { expect, test } from 'vitest';
import { getCsvRows } from '../../factories/exports.ts';
import { importFile, listItems } from '../../factories/imports.ts';
import { createWorkspace, getBody } from '../../support/clients.ts';

const HEADER = 'Date,Client,Project,Hours';
const ROW = '2026-05-04,Aalto,Website,1:30';
const AMBIGUOUS_LINES = [HEADER, '03/02/2027,Aalto,Website,1'];
const PERSON_LINES = [`${HEADER},User`, `${ROW},M. Manager`];

async function importEntries(manager, lines, options) {
  await importFile(manager, 'timeEntries', lines, options);
  return listItems(manager, '/time-entries');
}

async function listInvoiceableEntries(manager) {
  const [account] = await listItems(manager, '/accounts');
  return (await getBody(manager.get(`/uninvoiced-work?accountId=${account.id}`))).timeEntries;
}

test("a Toggl row keeps its task, its rate and its start in the workspace's time zone", async () => {
  const manager = await createWorkspace({ timeZone: 'Europe/Helsinki' });

  const entries = await importEntries(manager, [
    'Client,Project,Task,Description,Billable,Start date,Start time,End date,End time,Duration,Amount (EUR)',
    'Aalto,Website,Design,Header,Yes,2026-05-04,23:30:00,2026-05-05,01:30:00,02:00:00,200.00',
  ]);

  expect(entries).toMatchObject([
    {
      start: '2026-05-04T20:30:00.000Z',
      workDate: '2026-05-04',
      minutes: 120,
      taskTitle: 'Design',
      note: 'Header',
      billRate: '100.00',
    },
  ]);
});

test('the preview lists the missing account and project', async () => {
  const { preview } = await importFile(await createWorkspace(), 'timeEntries', [HEADER, ROW], {
    dryRun: true,
  });

  expect(preview.relatedRecords).toEqual([
    { type: 'accounts', count: 1, names: ['Aalto'] },
    { type: 'projects', count: 1, names: ['Website'] },
  ]);
});

test('03/02/2027 in a file where no day exceeds 12 asks for the date order', async () => {
  const result = await importFile(await createWorkspace(), 'timeEntries', AMBIGUOUS_LINES, {
    skipInvalidRows: true,
  });

  expect(result.createdCount).toBe(0);
  expect(result.preview.questions).toMatchObject([{ code: 'ambiguous_date', value: '03/02/2027' }]);
});

test('the dateOrder option settles an ambiguous date', async () => {
  const entries = await importEntries(await createWorkspace(), AMBIGUOUS_LINES, {
    dateOrder: 'mdy',
  });

  expect(entries).toMatchObject([{ workDate: '2027-03-02' }]);
});

test('another row with a day above 12 settles the date order', async () => {
  const lines = [...AMBIGUOUS_LINES, '13/02/2027,Aalto,Website,1'];

  const entries = await importEntries(await createWorkspace(), lines);

  expect(entries.map(entry => entry.workDate).sort()).toEqual(['2027-02-03', '2027-02-13']);
});

test('two identical rows imported twice give two entries', async () => {
  const manager = await createWorkspace();
  await importEntries(manager, [HEADER, ROW, ROW]);

  const entries = await importEntries(manager, [HEADER, ROW, ROW]);

  expect(entries).toHaveLength(2);
});

test('a row that ends before it starts is refused with its row number', async () => {
  const lines = ['Date,Start time,End time', '2026-05-04,9:00,10:00', '2026-05-04,2:00 PM,1:00 PM'];

  const result = await importFile(await createWorkspace(), 'timeEntries', lines);

  expect(result.errors).toMatchObject([{ rowNumber: 3, code: 'ends_before_start' }]);
});

test('an unknown person is added as an inactive member', async () => {
  const manager = await createWorkspace();

  await importEntries(manager, PERSON_LINES);

  expect(await listItems(manager, '/members?active=false')).toMatchObject([{ name: 'M. Manager' }]);
});

test('a person mapped to a member stays mapped in the next import', async () => {
  const manager = await createWorkspace();
  await importEntries(manager, PERSON_LINES, { people: { 'M. Manager': manager.member.id } });

  const entries = await importEntries(manager, PERSON_LINES);

  expect(entries).toMatchObject([{ memberId: manager.member.id }]);
});

test('a row marked as invoiced is not offered for invoicing', async () => {
  const manager = await createWorkspace();
  const lines = [
    `${HEADER},Billable Rate,Invoiced?`,
    `${ROW},90,Yes`,
    '2026-05-05,Aalto,Website,"0,25",90,No',
  ];

  await importEntries(manager, lines);

  expect(await listInvoiceableEntries(manager)).toMatchObject([{ minutes: 15 }]);
});

test('markInvoiced keeps all of the time from being offered', async () => {
  const manager = await createWorkspace();

  await importEntries(manager, [`${HEADER},Rate`, `${ROW},90`], { markInvoiced: true });

  expect(await listInvoiceableEntries(manager)).toEqual([]);
});

test('time that was invoiced elsewhere is exported as invoiced', async () => {
  const manager = await createWorkspace();
  await importEntries(manager, [HEADER, ROW], { markInvoiced: true });

  const rows = await getCsvRows(manager, '/exports/time-entries');

  expect(rows).toMatchObject([{ Invoiced: 'true' }]);
});

test('a header with a unit in full-width brackets is mapped', async () => {
  const manager = await createWorkspace();

  const entries = await importEntries(manager, [`${HEADER},Rate（EUR）`, `${ROW},90`]);

  expect(entries).toMatchObject([{ billRate: '90.00' }]);
});

test("a row without a rate takes the member's", async () => {
  const manager = await createWorkspace();
  await getBody(manager.patch(`/members/${manager.member.id}`, { billRate: '120' }));

  const entries = await importEntries(manager, [HEADER, ROW]);

  expect(entries).toMatchObject([{ billRate: '120.00' }]);
});
