import { getBody } from '../support/clients.ts';

const DEFAULT_START = '2027-01-11T08:00:00.000Z';

/** Creates a finished entry that lasts `minutes`, by default on the morning of `START_TIME`. */
export function createTimeEntry(client, { minutes = 60, start = DEFAULT_START, ...fields }) {
  const end = new Date(Date.parse(start) + minutes * 60_000).toISOString();
  return getBody(client.post('/time-entries', { start, end, confirmLongEntry: true, ...fields }));
}

export function startTimer(client, fields) {
  return getBody(client.post('/timer/start', { start: DEFAULT_START, ...fields }));
}

export function stopTimer(client, entry, end) {
  return getBody(client.post('/timer/stop', { id: entry.id, end }));
}
