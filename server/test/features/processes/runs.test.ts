import { expect, test } from 'vitest';
import { finishCurrentStep, startProcessRun } from '../../factories/processes.ts';
import { addMember, createWorkspace, getErrorFields } from '../../support/clients.ts';
import { setClock } from '../../support/testServer.ts';

test('a template without steps is refused', async () => {
  const manager = await createWorkspace();

  const response = await manager.post('/process-templates', { name: 'Launch', steps: [] });

  expect(getErrorFields(response)).toEqual(['steps']);
});

test('editing a template leaves the steps of its runs unchanged', async () => {
  const manager = await createWorkspace();
  const run = await startProcessRun(manager);

  await manager.patch(`/process-templates/${run.templateId}`, { steps: [{ name: 'Other' }] });

  const response = await manager.get(`/process-runs/${run.id}`);
  expect(response.body.steps).toMatchObject([{ name: 'Brief' }, { name: 'Review' }]);
});

test('deleting a template keeps its runs', async () => {
  const manager = await createWorkspace();
  const run = await startProcessRun(manager);

  await manager.delete(`/process-templates/${run.templateId}`);

  const response = await manager.get(`/process-runs/${run.id}`);
  expect(response.body).toMatchObject({ name: 'Onboarding', templateId: null });
});

test('finishing a step records the member, the instant and the duration', async () => {
  const manager = await createWorkspace();
  const member = await addMember(manager, 'member', 'Elias Berg');
  const run = await startProcessRun(manager);
  setClock('2027-01-11T11:30:00.000Z');

  const { steps } = await finishCurrentStep(member, run);

  expect(steps[0]).toEqual({
    name: 'Brief',
    finishedByName: 'Elias Berg',
    finishedAt: '2027-01-11T11:30:00.000Z',
    durationMinutes: 90,
  });
});

test('finishing the last step finishes the run', async () => {
  const manager = await createWorkspace();
  const run = await finishCurrentStep(manager, await startProcessRun(manager));

  const finishedRun = await finishCurrentStep(manager, run);

  expect(finishedRun).toMatchObject({ status: 'finished', finishedAt: expect.any(String) });
});

test('finishing a step that is already finished is refused', async () => {
  const manager = await createWorkspace();
  const run = await finishCurrentStep(manager, await startProcessRun(manager));

  const response = await manager.post(`/process-runs/${run.id}/finish-step`, { stepIndex: 0 });

  expect(response.body.code).toBe('invalid_status');
});

test('undoing the last step of a finished run reopens it', async () => {
  const manager = await createWorkspace();
  const run = await finishCurrentStep(manager, await startProcessRun(manager));
  await finishCurrentStep(manager, run);

  const response = await manager.post(`/process-runs/${run.id}/undo-step`, { stepIndex: 1 });

  expect(response.body).toEqual(run);
});

test('finishing a step of a cancelled run is refused', async () => {
  const manager = await createWorkspace();
  const run = await startProcessRun(manager);
  await manager.post(`/process-runs/${run.id}/cancel`);

  const response = await manager.post(`/process-runs/${run.id}/finish-step`, { stepIndex: 0 });

  expect(response.body.code).toBe('invalid_status');
});
