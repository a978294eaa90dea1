import { expect, test } from '@playwright/test';
import { createWorkspace } from './support/api';
import { fillField, getVisibleText, openApp, tapButton } from './support/app';

/** Starts a run of a template with the steps Brief and Review, and finishes Brief. */
async function finishFirstStep(page) {
  const manager = await createWorkspace();
  const project = await manager.post('/projects', { name: 'Studio', billingType: 'internal' });
  const steps = [{ name: 'Brief' }, { name: 'Review' }];
  await manager.post('/process-templates', { name: 'Launch', steps });
  await openApp(page, manager, `/projects/${project.id}/Processes`);
  await tapButton(page, 'Start process');
  await tapButton(page, /^Launch/);
  await tapButton(page, 'Finish step');
  await expect(getVisibleText(page, 'Step 2 of 2')).toBeVisible();
}

test('a template is saved with its steps in the reordered sequence', async ({ page }) => {
  await openApp(page, await createWorkspace(), '/settings/processes');

  await tapButton(page, 'Add template');
  await fillField(page, 'Name', 'Launch');
  await fillField(page, 'Step 1', 'Review');
  await tapButton(page, 'Add step');
  await fillField(page, 'Step 2', 'Brief');
  await tapButton(page, 'Move step 2 up');
  await tapButton(page, 'Save');

  await expect(getVisibleText(page, '2 steps: Brief, Review')).toBeVisible();
});

test('a finished step is measured in the report', async ({ page }) => {
  await finishFirstStep(page);

  await tapButton(page, 'Report');

  await expect(getVisibleText(page, '1. Brief · 1 run')).toBeVisible();
});

test('undoing the last step makes it the current step again', async ({ page }) => {
  await finishFirstStep(page);

  await tapButton(page, 'Actions for Launch');
  await tapButton(page, 'Undo last step');

  await expect(getVisibleText(page, 'Step 1 of 2')).toBeVisible();
});
