import { fireEvent, screen } from '@testing-library/react-native';
import { createPage } from '../../testing/fakeServer';
import { pressButton } from '../../testing/pressButton';
import { renderApp } from '../../testing/renderApp';

const PROJECT = {
  id: 'project-1',
  accountId: 'account-1',
  accountName: 'Halden Foods',
  stageName: 'Planning',
  name: 'Loyalty pilot',
  requirements: '',
  billingType: 'hourly',
  currency: 'EUR',
  rateToBase: '1',
  billRate: '80.00',
  budgetHours: '40',
  start: '2027-01-04',
  end: null,
  status: 'active',
  team: [],
  trackedMinutes: 600,
  taskCount: 1,
  doneTaskCount: 0,
};
const TASK = {
  id: 'task-1',
  projectId: PROJECT.id,
  projectName: PROJECT.name,
  columnName: 'To do',
  title: 'Wireframes',
  description: '',
  assigneeId: null,
  start: null,
  end: null,
  plannedHours: null,
  trackedMinutes: 0,
  done: false,
  shared: false,
};

function renderProject(path, role = 'manager') {
  return renderApp({
    path,
    role,
    handlers: {
      'GET /projects/project-1': PROJECT,
      'PATCH /projects/project-1': PROJECT,
      'GET /tasks': createPage([TASK]),
      'GET /tasks/task-1': TASK,
      'PATCH /tasks/task-1': TASK,
    },
  });
}

test('the plan shows tracked hours against the budget', async () => {
  await renderProject('projects/project-1');

  expect(await screen.findByText('25% of 40 h budget')).toBeOnTheScreen();
});

test('a project member can neither edit nor invoice a project', async () => {
  await renderProject('projects/project-1', 'member');

  await screen.findByRole('heading', { name: 'Loyalty pilot' });

  expect(screen.queryByRole('button', { name: /Edit plan|Invoice/ })).toBeNull();
});

test('a project edit sends only the changed field', async () => {
  const { server } = await renderProject('project-form?projectId=project-1');

  fireEvent.changeText(await screen.findByLabelText('Hourly rate'), '95');
  await pressButton('Save');

  await screen.findByText('Project saved');
  expect(server.getRequests('PATCH /projects/project-1')[0].body).toEqual({ billRate: '95' });
});

test('a customer project without an account shows the error under the field', async () => {
  await renderProject('project-form');

  fireEvent.changeText(await screen.findByLabelText('Name'), 'Webshop');
  await pressButton('Create project');

  expect(await screen.findByText('Choose an account.')).toBeOnTheScreen();
});

test('planned hours typed as 1:30 are sent as 1.5', async () => {
  const { server } = await renderProject('projects/project-1/Tasks');

  await pressButton(/^Wireframes/);
  await pressButton('Edit task');
  fireEvent.changeText(screen.getByLabelText('Planned hours'), '1:30');
  await pressButton('Save');

  await screen.findByText('Task saved');
  expect(server.getRequests('PATCH /tasks/task-1')[0].body).toEqual({ plannedHours: '1.5' });
});
