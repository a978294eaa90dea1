import { expect } from '@playwright/test';

const MOVE_STEP_COUNT = 8;

export async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Touches the screen at `start` and returns the controls of that touch. */
export async function startTouch(page, start) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  let position = start;
  await dispatchTouch('touchStart', [start]);

  return {
    async moveTo(target) {
      for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
        const share = step / MOVE_STEP_COUNT;
        const x = position.x + (target.x - position.x) * share;
        const y = position.y + (target.y - position.y) * share;
        await dispatchTouch('touchMove', [{ x, y }]);
      }
      position = target;
    },
    release: () => dispatchTouch('touchEnd', []),
  };
}

/** Long-presses a board's card until it lifts. */
export async function liftCard(page, card) {
  await expect(card).toBeVisible();
  const touch = await startTouch(page, await getCenter(card));
  await expect(page.getByTestId('dragged-card')).toBeVisible();
  return touch;
}
