import { shallowEqual } from 'react-redux';
import type { RowEffect } from '../api/changes';
import type { QueueState } from '../store/queueSlice';
import type { LocalRow, Row, TableName } from '../types/api';

export interface VisibleEffect extends RowEffect {
  isPending: boolean;
  /** Absent while the effect is pending. */
  confirmedAt?: number;
}

/** The effects on `table` that data fetched at `dataUpdatedAt` does not include, oldest first. */
export function getVisibleEffects(
  queue: QueueState,
  table: TableName,
  dataUpdatedAt: number,
): VisibleEffect[] {
  const confirmedEffects = queue.confirmedEffects
    .filter(effect => effect.confirmedAt > dataUpdatedAt)
    .map(effect => ({ ...effect, isPending: false }));
  const pendingEffects = queue.changes
    .filter(change => !change.refusal)
    .flatMap(change => change.effects.map(effect => ({ ...effect, isPending: true })));
  return [...confirmedEffects, ...pendingEffects].filter(effect => effect.table === table);
}

export function haveSameEffects(first: QueueState, second: QueueState, table: TableName): boolean {
  const firstEffects = getVisibleEffects(first, table, 0);
  const secondEffects = getVisibleEffects(second, table, 0);
  return (
    firstEffects.length === secondEffects.length &&
    firstEffects.every((effect, index) => shallowEqual(effect, secondEffects[index]))
  );
}

/**
 * Applies `effects` to `rows`. Rows that enter the list come first.
 * `matchesRow` returns undefined when it cannot tell; the row then neither enters nor leaves.
 */
export function applyEffects<Item extends Row>(
  rows: Item[],
  effects: VisibleEffect[],
  matchesRow: (row: LocalRow<Item>) => boolean | undefined,
): LocalRow<Item>[] {
  return effects.reduce<LocalRow<Item>[]>((currentRows, { type, row, fields, isPending }) => {
    const listedRow = currentRows.find(({ id }) => id === row.id);
    const changedRow = { ...(listedRow ?? (row as Item)), ...fields, isPending };
    const isMatch = matchesRow(changedRow) ?? listedRow !== undefined;
    if (type === 'delete' || !isMatch) {
      return currentRows.filter(currentRow => currentRow !== listedRow);
    }
    if (!listedRow) {
      return [changedRow, ...currentRows];
    }
    return currentRows.map(currentRow => (currentRow === listedRow ? changedRow : currentRow));
  }, rows);
}
