import { RequestError } from '../../../src/api/errors';
import { createChangeBuilders } from './changes';
import { INVALID_EMAIL } from './model';

const CORRECTION = { billingEmail: 'billing@firm.example' };

function correctEmail(change) {
  const [effect] = change.effects;
  return {
    ...change,
    request: { ...change.request, body: { ...change.request.body, ...CORRECTION } },
    effects: [{ ...effect, row: { ...effect.row, ...CORRECTION } }],
  };
}

function ignoreRefusal(error) {
  if (!(error instanceof RequestError)) {
    throw error;
  }
}

/** What the user and the device of `client` do. No operation waits for the network. */
export function createOperations(client, context) {
  const { random, model } = context;
  const { builders, buildTimerStop } = createChangeBuilders(client, context);
  const getRefusedChanges = () => client.getQueuedChanges().filter(change => change.refusal);

  async function enqueueChange(change) {
    if (change) {
      await client.getQueue().enqueueChange(change);
      model.recordChange(client.getQueuedChanges().at(-1));
    }
  }

  function resendRefusedChange() {
    const refusedChange = random.pickItem(getRefusedChanges());
    if (refusedChange) {
      const hasInvalidEmail = refusedChange.request.body?.billingEmail === INVALID_EMAIL;
      const change = hasInvalidEmail ? correctEmail(refusedChange) : refusedChange;
      void client.getQueue().resendChange(change).catch(ignoreRefusal);
    }
  }

  async function discardRefusedChange() {
    const change = random.pickItem(getRefusedChanges());
    if (change) {
      await client.getQueue().discardChange(change);
      model.recordDiscard(change);
    }
  }

  const operations = [
    ...builders.map(([weight, buildChange]) => [weight, text => enqueueChange(buildChange(text))]),
    [2, resendRefusedChange],
    [1, discardRefusedChange],
    [2, () => client.setOnline(false)],
    [4, () => client.setOnline(true)],
    [5, () => void client.exchangeChanges()],
    [2, () => client.restartEngine()],
  ].flatMap(([weight, operation]) => Array(weight).fill(operation));

  return {
    runRandomOperation: text => random.pickItem(operations)(text),
    stopTimer: () => enqueueChange(buildTimerStop()),
  };
}
