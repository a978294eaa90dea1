/** Notification services in memory. `pressNotification` and `pressStop` act as the user. */
export function createFakeNotifications() {
  const state = { status: 'allowed', timerEntry: null, reminders: [] };
  const listeners = {};

  function addListener(name, listener) {
    listeners[name] = listener;
    return () => {
      listeners[name] = undefined;
    };
  }

  return {
    state,
    getStatus: async () => state.status,
    requestPermission: jest.fn(async () => undefined),
    openSettings: jest.fn(async () => undefined),
    showTimer: async timerEntry => void Object.assign(state, { timerEntry }),
    hideTimer: async () => void Object.assign(state, { timerEntry: null }),
    setReminders: async reminders => void Object.assign(state, { reminders }),
    cancelAll: async () => void Object.assign(state, { timerEntry: null, reminders: [] }),
    subscribeToPresses: listener => addListener('onPress', listener),
    subscribeToTimerStops: listener => addListener('onStop', listener),
    pressNotification: target => listeners.onPress(target),
    pressStop: pressedAt => listeners.onStop({ entry: state.timerEntry, pressedAt }),
  };
}
