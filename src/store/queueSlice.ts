import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Change, RowEffect } from '../api/changes';
import type { Failure } from '../api/errors';

const MAX_CONFIRMED_EFFECT_COUNT = 100;

export interface QueuedChange extends Change {
  /** Sent as the idempotency key. */
  clientId: string;
  createdAt: string;
  /** Set when the server refused the change; it then waits for the user. */
  refusal: Failure | null;
}

export interface ConfirmedEffect extends RowEffect {
  /** Milliseconds on the device's clock. Data fetched later already includes the effect. */
  confirmedAt: number;
}

export interface QueueState {
  changes: QueuedChange[];
  confirmedEffects: ConfirmedEffect[];
}

const initialState: QueueState = { changes: [], confirmedEffects: [] };

/** Whether both changes are the same kind of update of the same row. */
function haveSameTarget(first: Change, second: Change): boolean {
  return (
    first.request.method === second.request.method &&
    first.request.url === second.request.url &&
    first.effects[0]?.type === 'update' &&
    first.effects[0].row.id === second.effects[0]?.row.id
  );
}

/** `target` with the values of `source`, for the keys that `target` already has. */
function overwriteSharedKeys(target: object = {}, source: object = {}): object {
  const sharedEntries = Object.entries(source).filter(([key]) => key in target);
  return { ...target, ...Object.fromEntries(sharedEntries) };
}

/** Gives `change` the values that `laterChange` saved, so that retrying it cannot undo them. */
function adoptLaterValues(change: QueuedChange, laterChange: QueuedChange): QueuedChange {
  const [effect, ...otherEffects] = change.effects;
  if (!effect || !haveSameTarget(change, laterChange)) {
    return change;
  }
  const laterFields = laterChange.effects[0]?.fields;
  const body = overwriteSharedKeys(change.request.body, laterChange.request.body);
  const fields = overwriteSharedKeys(effect.fields, laterFields);
  return {
    ...change,
    label: laterChange.label,
    request: { ...change.request, body },
    effects: [{ ...effect, row: { ...effect.row, ...laterFields }, fields }, ...otherEffects],
  };
}

export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    addChange(state, { payload: change }: PayloadAction<QueuedChange>) {
      state.changes.push(change);
    },
    removeChange(state, { payload: clientId }: PayloadAction<string>) {
      state.changes = state.changes.filter(change => change.clientId !== clientId);
    },
    confirmChange(
      state,
      { payload }: PayloadAction<{ clientId: string; effects: ConfirmedEffect[] }>,
    ) {
      const index = state.changes.findIndex(change => change.clientId === payload.clientId);
      const confirmedChange = state.changes[index];
      if (confirmedChange) {
        state.changes = [
          ...state.changes.slice(0, index).map(change => adoptLaterValues(change, confirmedChange)),
          ...state.changes.slice(index + 1),
        ];
      }
      state.confirmedEffects = [...state.confirmedEffects, ...payload.effects].slice(
        -MAX_CONFIRMED_EFFECT_COUNT,
      );
    },
    removeConfirmedEffects(state, { payload: rowIds }: PayloadAction<string[]>) {
      if (state.confirmedEffects.some(effect => rowIds.includes(effect.row.id))) {
        state.confirmedEffects = state.confirmedEffects.filter(
          effect => !rowIds.includes(effect.row.id),
        );
      }
    },
    clearConfirmedEffects(state) {
      state.confirmedEffects = [];
    },
    refuseChange(state, { payload }: PayloadAction<{ clientId: string; refusal: Failure }>) {
      const change = state.changes.find(({ clientId }) => clientId === payload.clientId);
      if (change) {
        change.refusal = payload.refusal;
      }
    },
    /** Queues a refused change again, at its position, with the changes that waited for it. */
    retryChange(state, { payload: retriedChange }: PayloadAction<QueuedChange>) {
      state.changes = state.changes.map(change => {
        if (change.clientId === retriedChange.clientId) {
          return { ...retriedChange, refusal: null };
        }
        const isDependent = change.refusal?.code === 'dependency_refused';
        return isDependent ? { ...change, refusal: null } : change;
      });
    },
  },
});
