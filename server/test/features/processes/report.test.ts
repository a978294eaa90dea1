import { addMinutes } from 'date-fns/addMinutes';
import { expect, test } from 'vitest';
import {
  createProcessTemplate,
  finishCurrentStep,
  startProcessRun,
} from '../../factories/processes.ts';
import { createWorkspace } from '../../support/clients.ts';
import { setClock, START_TIME } from '../../support/testServer.ts';

/** One run for each entry of `stepMinutesByRun`, with a finished step for each duration. */
async function createMeasuredTemplate(stepMinutesByRun) {
  const manager = await createWorkspace();
  const template = await createProcessTemplate(manager);
  const runIds = [];
  for (const stepMinutes of stepMinutesByRun) {
    let instant = START_TIME;
    setClock(instant);
    let run = await startProcessRun(manager, { templateId: template.id });
    for (const minutes of stepMinutes) {
      instant = addMinutes(instant, minutes).toISOString();
      setClock(instant);
      run = await finishCurrentStep(manager, run);
    }
    runIds.push(run.id);
  }
  return { manager, template, runIds, path: `/process-templates/${template.id}` };
}

test('the slowest step is the one with the highest median, not the highest mean', async () => {
  const { manager, template, path } = await createMeasuredTemplate([[10, 30], [20, 50], [600]]);

  const response = await manager.get(`${path}/report`);

  expect(response.body).toMatchObject({
    steps: [{ medianMinutes: 20 }, { medianMinutes: 40 }],
    slowestStepId: template.steps[1].id,
  });
});

test('the median duration of a template covers only finished runs', async () => {
  const { manager, path } = await createMeasuredTemplate([[10, 30], [20, 50], [600]]);

  const response = await manager.get(`${path}/report`);

  expect(response.body).toMatchObject({ finishedCount: 2, runningCount: 1, medianMinutes: 55 });
});

test('a cancelled run is counted but not measured', async () => {
  const { manager, runIds, path } = await createMeasuredTemplate([[10]]);
  await manager.post(`/process-runs/${runIds[0]}/cancel`);

  const response = await manager.get(`${path}/report`);

  expect(response.body).toMatchObject({ cancelledCount: 1, slowestStepId: null });
});

test('a renamed and reordered step keeps its measurements', async () => {
  const { manager, template, path } = await createMeasuredTemplate([[10, 30]]);
  const [brief, review] = template.steps;
  await manager.patch(path, { steps: [{ ...review, name: 'Sign-off' }, brief] });

  const response = await manager.get(`${path}/report`);

  expect(response.body.steps[0]).toMatchObject({ name: 'Sign-off', medianMinutes: 30 });
});
