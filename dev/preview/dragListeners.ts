const DRAGGED_CARD_SELECTOR = '[data-testid="dragged-card"]';

function isCardDragged(): boolean {
  return document.querySelector(DRAGGED_CARD_SELECTOR) !== null;
}

/**
 * On a device an active gesture cancels scrolling and presses. A browser does neither, so these
 * listeners do it while a board's card is dragged.
 */
export function addDragListeners(): void {
  for (const type of ['touchmove', 'touchend', 'click', 'contextmenu']) {
    document.addEventListener(
      type,
      event => {
        if (!isCardDragged()) {
          return;
        }
        if (event.cancelable) {
          event.preventDefault();
        }
        if (type === 'click') {
          event.stopPropagation();
        }
      },
      { passive: false, capture: true },
    );
  }
}
