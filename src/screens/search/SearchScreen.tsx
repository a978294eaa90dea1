import Clock from 'lucide-react-native/icons/clock';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { FixedPage, ScrollPage } from '../../components/layout/Page';
import { Screen } from '../../components/layout/Screen';
import { StateMessage } from '../../components/states/StateMessage';
import { Card, GroupHeader } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/Icon';
import { SearchInput } from '../../components/ui/Input';
import { ListRow } from '../../components/ui/ListRow';
import { useSession } from '../../context/session';
import { useRecentIds } from '../../hooks/useRecentIds';
import { useSearch } from '../../hooks/useSearch';
import { joinParts } from '../../utils/text';
import { ResultList } from './ResultList';

export function SearchScreen(): ReactElement {
  const { can } = useSession();
  const { inputProps, search } = useSearch();
  const [recentSearches, rememberSearch] = useRecentIds('searches');
  const recordKinds = joinParts(
    [
      'accounts',
      'contacts',
      can('sales:read') && 'deals',
      can('invoices:read') && 'invoices',
      'projects and tasks',
    ],
    ', ',
  );

  function finishSearch(): void {
    Keyboard.dismiss();
    rememberSearch(search);
  }

  return (
    <Screen title="Search">
      <FixedPage>
        <SearchInput placeholder="Name, title or number" autoFocus {...inputProps} />
        <ScrollPage isPane>
          {search !== '' && <ResultList search={search} onResultOpened={finishSearch} />}
          {search === '' && recentSearches.length > 0 && (
            <Card>
              <GroupHeader title="Recent searches" />
              {recentSearches.map(text => (
                <ListRow
                  key={text}
                  leading={<IconTile icon={Clock} tone="neutral" />}
                  title={text}
                  onPress={() => inputProps.onChangeText(text)}
                />
              ))}
            </Card>
          )}
          {search === '' && (
            <StateMessage
              icon={Search}
              title="Search your workspace"
              message={`Find ${recordKinds}. A customer’s name brings up its records too.`}
            />
          )}
        </ScrollPage>
      </FixedPage>
    </Screen>
  );
}
