import { getBody } from '../support/clients.ts';
import { createProject } from './projects.ts';

/** By default with the two steps Brief and Review. */
export function createProcessTemplate(client, fields = {}) {
  const steps = [{ name: 'Brief' }, { name: 'Review' }];
  return getBody(client.post('/process-templates', { name: 'Onboarding', steps, ...fields }));
}

export async function startProcessRun(client, fields = {}) {
  const projectId = fields.projectId ?? (await createProject(client)).id;
  const templateId = fields.templateId ?? (await createProcessTemplate(client)).id;
  return getBody(client.post('/process-runs', { projectId, templateId }));
}

export function finishCurrentStep(client, { id, stepIndex }) {
  return getBody(client.post(`/process-runs/${id}/finish-step`, { stepIndex }));
}
