const REFERENCE_TABLES = { accountId: 'accounts', dealId: 'deals' };
const DEAL_ACTION = /^\/deals\/.+\/(move|win|lose|reopen)$/;

export const INVALID_EMAIL = 'not an address';

/**
 * What the database must hold: the effects that the screens showed, each applied once, in the order
 * in which the changes first reached the server. It also predicts each refusal.
 */
export function createModel(tables) {
  const rowsByTable = Object.fromEntries(tables.map(table => [table, new Map()]));
  const changesById = new Map();
  const acceptedIds = new Set();
  /** One `{ label, code, expectedCode }` for each answer to a change. */
  const answers = [];

  /** The error code that the server must answer with, or null. */
  function predictRefusal({ request, effects: [{ type, table, row }] }, body) {
    const storedRow = rowsByTable[table].get(row.id);
    const hasMissingReference = Object.entries(REFERENCE_TABLES).some(
      ([field, parentTable]) => body[field] && !rowsByTable[parentTable].has(body[field]),
    );
    if (body.billingEmail === INVALID_EMAIL) {
      return 'invalid_input';
    }
    if (hasMissingReference || (type !== 'create' && !storedRow)) {
      return 'not_found';
    }
    const dealAction = DEAL_ACTION.exec(request.url)?.[1];
    const hasWrongStatus =
      dealAction && (dealAction === 'reopen') === (storedRow.status === 'open');
    return hasWrongStatus ? 'invalid_status' : null;
  }

  function applyEffect({ type, table, row, fields }) {
    const rows = rowsByTable[table];
    if (type === 'delete') {
      rows.delete(row.id);
    } else {
      rows.set(row.id, type === 'create' ? row : { ...rows.get(row.id), ...fields });
    }
  }

  /** `change` is the queued change as it was when the request left the device. */
  function recordServerResponse({ change, data }, response) {
    if (!change) {
      return;
    }
    const isRepeat = acceptedIds.has(change.clientId);
    const code = response.status >= 400 ? JSON.parse(response.data).code : null;
    const expectedCode = isRepeat ? null : predictRefusal(change, JSON.parse(data ?? '{}'));
    answers.push({ label: change.label, code, expectedCode });
    if (code === null && !isRepeat) {
      acceptedIds.add(change.clientId);
      change.effects.forEach(applyEffect);
    }
  }

  return {
    answers,
    recordServerResponse,
    recordChange: change => void changesById.set(change.clientId, change),
    recordDiscard: change => void changesById.delete(change.clientId),
    getRows: table => [...rowsByTable[table].values()],
    getUnacceptedChanges: () =>
      [...changesById.values()].filter(({ clientId }) => !acceptedIds.has(clientId)),
  };
}
