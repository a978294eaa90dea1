import { useQueryClient } from '@tanstack/react-query';
import { isWithdrawalError } from '../api/errors';
import type { RecordQueryDefinition } from '../api/queries';
import { getCachedRows } from '../sync/cachedRows';
import { applyEffects } from '../sync/rowEffects';
import type { LocalRow, Row } from '../types/api';
import { useApiQuery, type DataState, type QueryOptions } from './useApiQuery';
import { useRowEffects } from './useRowEffects';

/** One record with its queued changes. It starts from the record's cached list row. */
export function useRecordQuery<Item extends Row>(
  definition: RecordQueryDefinition<Item>,
  { enabled = true }: Pick<QueryOptions, 'enabled'> = {},
): DataState<LocalRow<Item>> {
  const { url } = definition.request;
  const separatorIndex = url.lastIndexOf('/');
  const id = url.slice(separatorIndex + 1);

  const queryClient = useQueryClient();
  const query = useApiQuery(definition, { enabled });
  const effects = useRowEffects(definition.tables[0], query.dataUpdatedAt);

  const isWithdrawn = isWithdrawalError(query.error);
  const rowEffects = effects.filter(
    effect => effect.row.id === id && (effect.isPending || !isWithdrawn),
  );
  const usesListRow = !query.data && !isWithdrawn && enabled;
  const rows = usesListRow
    ? getCachedRows<Item>(queryClient, url.slice(0, separatorIndex), rowEffects)
    : applyEffects(query.data ? [query.data] : [], rowEffects, () => true);
  return { ...query, data: usesListRow ? rows.find(row => row.id === id) : rows[0] };
}
