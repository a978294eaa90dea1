import { fireEvent, screen } from '@testing-library/react-native';
import { createPage, createRefusal } from '../../testing/fakeServer';
import { renderApp } from '../../testing/renderApp';

const NO_HOURS = { minutes: 0, billableMinutes: 0, projectCount: 0, topProjects: [] };
const JANUARY = { month: '2027-01', net: '200.00', gross: '248.00', invoiceCount: 1 };

const MEMBER_DASHBOARD = {
  today: '2027-01-11',
  firstUse: { hasAccount: true, hasProject: true, hasTimeEntry: true },
  teamHours: NO_HOURS,
  ownHours: NO_HOURS,
  ownWeek: [{ date: '2027-01-11', minutes: 90, billableMinutes: 45 }],
};

const MANAGER_DASHBOARD = {
  ...MEMBER_DASHBOARD,
  firstUse: { ...MEMBER_DASHBOARD.firstUse, hasSentInvoice: true },
  revenue: JANUARY,
  forecast: [
    { month: '2027-01', scheduled: '0.00', uninvoiced: '80.00', total: '80.00' },
    { month: '2027-02', scheduled: '1234.56', uninvoiced: '0.00', total: '1234.56' },
  ],
  receivables: {
    outstanding: { balance: '500.00', invoiceCount: 2 },
    overdue: { balance: '148.00', invoiceCount: 1 },
    longestOverdueDayCount: 3,
    draftCount: 0,
  },
  readyToInvoice: { net: '0.00', accountCount: 0 },
};

function renderDashboard(dashboard, role = 'manager') {
  return renderApp({
    role,
    handlers: {
      'GET /dashboard': dashboard,
      'GET /schedule/summary': { overAllocatedMemberCount: 2 },
      'GET /tasks': createPage([]),
      'GET /activities': createPage([]),
    },
  });
}

async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

test('the revenue tile shows the amount before VAT and the amount with it', async () => {
  await renderDashboard(MANAGER_DASHBOARD);

  const tile = await screen.findByRole('button', { name: /^Jan revenue/ });

  expect(tile).toHaveAccessibleName('Jan revenue, €200, €248 with VAT');
});

test('tapping a bar shows its exact value', async () => {
  await renderDashboard(MANAGER_DASHBOARD);

  await pressControl('radio', /^February 2027/);

  expect(screen.getByText('€1,234.56')).toBeOnTheScreen();
});

test('overdue invoices need attention', async () => {
  await renderDashboard(MANAGER_DASHBOARD);

  expect(await screen.findByText('€148 is overdue')).toBeOnTheScreen();
});

test('the New menu opens the form of the chosen record', async () => {
  await renderDashboard(MANAGER_DASHBOARD);

  await pressControl('button', 'New');
  await pressControl('button', 'Account');

  expect(await screen.findByText('New account')).toBeOnTheScreen();
});

test("a new workspace's checklist opens the form of its first step", async () => {
  await renderDashboard({ ...MANAGER_DASHBOARD, firstUse: {} });

  await pressControl('button', /^Add an account/);

  expect(await screen.findByText('New account')).toBeOnTheScreen();
});

test('the checklist is gone once an invoice is sent', async () => {
  await renderDashboard(MANAGER_DASHBOARD);

  await screen.findByText('Jan revenue');

  expect(screen.queryByText('Get started')).toBeNull();
});

test('a project member sees their own hours and no amount', async () => {
  await renderDashboard(MEMBER_DASHBOARD, 'member');

  const tile = await screen.findByRole('button', { name: /^Today/ });

  expect(tile).toHaveAccessibleName('Today, 1:30 h, 50% billable');
  expect(screen.queryByText(/€/)).toBeNull();
});

test('a failed request offers a retry instead of zeros', async () => {
  await renderDashboard(createRefusal(400, 'invalid_input'));

  expect(await screen.findByText('Couldn’t load the dashboard')).toBeOnTheScreen();
  expect(screen.queryByText('Jan revenue')).toBeNull();
});

test('a project above its budget needs attention', async () => {
  const warning = { projectId: 'p1', projectName: 'Webshop', usedPct: 112, isOverBudget: true };

  await renderDashboard({ ...MANAGER_DASHBOARD, budgetWarnings: [warning] });

  expect(
    await screen.findByRole('button', { name: 'Webshop, Over budget · 112% used' }),
  ).toBeTruthy();
});

test('over-allocated members need the attention of a manager', async () => {
  await renderDashboard(MANAGER_DASHBOARD);

  expect(await screen.findByRole('button', { name: /^2 people are over-allocated/ })).toBeTruthy();
});
