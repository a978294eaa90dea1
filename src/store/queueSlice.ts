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
      state.changes = state.changes.filter(change => change.clientId !== payload.clientId);
      state.confirmedEffects = [...state.confirmedEffects, ...payload.effects].slice(
        -MAX_CONFIRMED_EFFECT_COUNT,
      );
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
