import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { PEOPLE, TEST_PASSWORD } from '../../dev/server/demo/people.ts';
import { createWorkspace, signIn } from '../support/api';
import { openApp } from '../support/app';
import { PROJECT_DIRECTORY } from '../support/servers';

// Missing names and insufficient contrast; the other rules concern HTML, which a device does not have.
const ACCESSIBILITY_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'link-name',
];

const sessionsByPerson = new Map();

async function openAs(page, person, path) {
  if (person === 'signedOut') {
    await page.goto(path);
    return;
  }
  if (!sessionsByPerson.has(person)) {
    const user =
      person === 'newManager' ? createWorkspace() : signIn(PEOPLE[person].email, TEST_PASSWORD);
    sessionsByPerson.set(person, await user);
  }
  await openApp(page, sessionsByPerson.get(person), path);
}

async function waitUntilSettled(page) {
  await page.getByRole('button').first().waitFor();
  await page.waitForTimeout(300);
  // Deferred content mounts in a background render.
  await page.evaluate(
    () => new Promise(resolve => requestIdleCallback(resolve, { timeout: 2000 })),
  );
  await expect(page.getByRole('progressbar', { name: 'Loading' }).first()).not.toBeInViewport({
    timeout: 15_000,
  });
}

/** Taps the first control whose name starts with `step`, in the top dialog if one is open. */
async function runStep(page, step) {
  if (typeof step === 'function') {
    await step(page);
    return;
  }
  const dialogs = page.getByRole('dialog');
  const scope = (await dialogs.count()) > 0 ? dialogs.last() : page;
  const controls = page.locator(
    'button, [role=button], [role=radio], [role=tab], [role=switch], [role=checkbox]',
  );
  await scope
    .getByLabel(new RegExp(`^${step}`))
    .and(controls)
    .filter({ visible: true })
    .first()
    .tap();
}

// A browser has no system text size, so this enlarges each text as a device would.
function scaleText(scale) {
  const sizes = [...document.querySelectorAll('[dir=auto], input, textarea')].map(element => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
  });
  for (const { element, fontSize, lineHeight } of sizes) {
    element.style.fontSize = `${fontSize * scale}px`;
    element.style.lineHeight = `${lineHeight * scale}px`;
  }
}

/** A step that cuts the connection. */
export function goOffline(page) {
  return page.context().setOffline(true);
}

/**
 * Opens `path` as `person` (a key of PEOPLE, `newManager` or `signedOut`), runs `steps`, saves a
 * screenshot, and expects no accessibility violation and a clean console.
 * All scenes share the demo workspace, so steps must not save anything.
 */
export function defineScene(name, path, steps = [], person = 'aino') {
  test(name, async ({ page }, { project }) => {
    const consoleErrors = [];
    page.on('pageerror', error => consoleErrors.push(error.message));
    page.on('console', message => {
      const isNetworkError = /Failed to load resource|WebSocket connection/.test(message.text());
      if (message.type() === 'error' && !isNetworkError) {
        consoleErrors.push(message.text());
      }
    });

    await openAs(page, person, path);
    await waitUntilSettled(page);
    for (const step of steps) {
      await runStep(page, step);
      await waitUntilSettled(page);
    }
    if (project.metadata.textScale) {
      await page.evaluate(scaleText, project.metadata.textScale);
      await waitUntilSettled(page);
    }
    await page.screenshot({ path: `${PROJECT_DIRECTORY}/screenshots/${name}.${project.name}.png` });

    const { violations } = await new AxeBuilder({ page })
      .withRules(ACCESSIBILITY_RULES)
      .setLegacyMode()
      .analyze();
    // A background request may still be in a step's route handler.
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    const problems = violations.flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
    );
    expect([...problems, ...consoleErrors]).toEqual([]);
  });
}
