import { expect, test } from 'vitest';
import { createProject, getDefaultPipeline } from '../factories/projects.ts';
import { createWorkspace, getBody, getErrorFields } from '../support/clients.ts';

function createPipeline(client, stages = [{ name: 'Lead' }, { name: 'Offer', probability: 50 }]) {
  return getBody(client.post('/pipelines', { name: 'Renewals', stages }));
}

test('a new workspace has a sales pipeline and project statuses', async () => {
  const manager = await createWorkspace();

  const response = await manager.get('/pipelines');

  expect(response.body.items.map(({ kind }) => kind).sort()).toEqual(['project', 'sales']);
});

test('a new pipeline numbers its stages in the given order', async () => {
  const manager = await createWorkspace();

  const pipeline = await createPipeline(manager);

  expect(pipeline.stages).toMatchObject([
    { name: 'Lead', order: 0, probability: 0 },
    { name: 'Offer', order: 1, probability: 50 },
  ]);
});

test('a changed stage list keeps the ids and probabilities of stored stages', async () => {
  const manager = await createWorkspace();
  const pipeline = await createPipeline(manager);
  const [lead, offer] = pipeline.stages;

  const response = await manager.patch(`/pipelines/${pipeline.id}`, {
    stages: [{ id: offer.id, name: 'Quote' }, { name: 'Demo' }, { id: lead.id, name: 'Lead' }],
  });

  expect(response.body.stages).toMatchObject([
    { id: offer.id, name: 'Quote', order: 0, probability: 50 },
    { name: 'Demo', order: 1 },
    { id: lead.id, order: 2 },
  ]);
});

test('a probability above 100 is refused by its path', async () => {
  const manager = await createWorkspace();

  const response = await manager.post('/pipelines', {
    name: 'Renewals',
    stages: [{ name: 'Lead', probability: 101 }],
  });

  expect(getErrorFields(response)).toEqual(['stages.0.probability']);
});

test('a pipeline cannot take over a stage of another pipeline', async () => {
  const manager = await createWorkspace();
  const { stages } = await createPipeline(manager);

  const response = await manager.post('/pipelines', {
    name: 'Partners',
    stages: [{ id: stages[0].id, name: 'Lead' }],
  });

  expect(getErrorFields(response)).toEqual(['stages']);
});

test('a stage that holds cards is not deleted without moveToStageId', async () => {
  const manager = await createWorkspace();
  const project = await createProject(manager);

  const response = await manager.delete(`/stages/${project.stageId}`);

  expect(response.body.code).toBe('record_in_use');
});

test("deleting a stage appends its cards to the target stage's cards", async () => {
  const manager = await createWorkspace();
  const [source, target] = (await getDefaultPipeline(manager, 'project')).stages;
  await createProject(manager, { name: 'A', stageId: source.id });
  await createProject(manager, { name: 'B', stageId: target.id });

  await manager.delete(`/stages/${source.id}?moveToStageId=${target.id}`);

  const response = await manager.get(`/projects?stageId=${target.id}`);
  expect(response.body.items.map(project => project.name)).toEqual(['B', 'A']);
});

test('the last stage of a pipeline is not deleted', async () => {
  const manager = await createWorkspace();
  const { stages } = await createPipeline(manager, [{ name: 'Lead' }]);

  const response = await manager.delete(`/stages/${stages[0].id}`);

  expect(response.status).toBe(409);
});

test('the last pipeline of a kind is not deleted', async () => {
  const manager = await createWorkspace();
  const pipeline = await getDefaultPipeline(manager, 'project');

  const response = await manager.delete(`/pipelines/${pipeline.id}`);

  expect(response.status).toBe(409);
});

test('an additional empty pipeline can be deleted', async () => {
  const manager = await createWorkspace();
  const pipeline = await createPipeline(manager);

  const response = await manager.delete(`/pipelines/${pipeline.id}`);

  expect(response.status).toBe(204);
});

test("another workspace's pipeline answers 404 on every route", async () => {
  const pipeline = await createPipeline(await createWorkspace());
  const outsider = await createWorkspace();
  const path = `/pipelines/${pipeline.id}`;

  const responses = await Promise.all([
    outsider.get(path),
    outsider.patch(path, { name: 'Other' }),
    outsider.delete(path),
    outsider.delete(`/stages/${pipeline.stages[0].id}`),
  ]);

  expect(responses.map(response => response.status)).toEqual([404, 404, 404, 404]);
});
