import type { QueryClient } from '@tanstack/react-query';
import { SEARCH_GROUP_LIMIT, type SearchResults } from '../../api/search';
import type { QueueState } from '../../store/queueSlice';
import { getCachedRows } from '../../sync/cachedRows';
import { getVisibleEffects } from '../../sync/rowEffects';

type GroupName = keyof SearchResults;
type ResultRow<Name extends GroupName> = SearchResults[Name][number];

/** Searches the cached and queued rows by the names and numbers that the server matches. */
export function searchCachedRows(
  queryClient: QueryClient,
  queue: QueueState,
  search: string,
): SearchResults {
  const lowerCaseSearch = search.toLowerCase();

  function findRows<Name extends GroupName>(
    name: Name,
    getTexts: (row: ResultRow<Name>) => (string | null)[],
  ): ResultRow<Name>[] {
    return getCachedRows<ResultRow<Name>>(
      queryClient,
      `/${name}`,
      getVisibleEffects(queue, name, 0),
    )
      .filter(row => getTexts(row).some(text => text?.toLowerCase().includes(lowerCaseSearch)))
      .slice(0, SEARCH_GROUP_LIMIT);
  }

  return {
    accounts: findRows('accounts', row => [row.name]),
    contacts: findRows('contacts', row => [row.name, row.email, row.accountName]),
    deals: findRows('deals', row => [row.title, row.accountName]),
    projects: findRows('projects', row => [row.name, row.accountName]),
    tasks: findRows('tasks', row => [row.title]),
    invoices: findRows('invoices', row => [row.number, row.accountName]),
  };
}
