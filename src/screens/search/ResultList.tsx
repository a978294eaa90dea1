import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MissingDataView } from '../../components/states/QueryView';
import { StateMessage } from '../../components/states/StateMessage';
import { Notice } from '../../components/ui/Notice';
import { useTheme } from '../../context/theme';
import { useLayout } from '../../hooks/useLayout';
import { useNavigator } from '../../hooks/useNavigator';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { ResultGroupCard } from './ResultGroupCard';
import { buildResultGroups, type Result, type ResultGroup } from './resultGroups';
import { useSearchResults } from './useSearchResults';

interface ResultListProps {
  search: string;
  onResultOpened(): void;
}

export function ResultList({ search, onResultOpened }: ResultListProps): ReactElement {
  const { tw } = useTheme();
  const { isWide, gap } = useLayout();
  const navigator = useNavigator();
  const openRecord = useOpenRecord();
  const query = useSearchResults(search);

  function openResult({ targetType }: ResultGroup, { id, targetId = id }: Result): void {
    onResultOpened();
    if (targetType === 'account') {
      navigator.navigate('AccountDetail', { accountId: targetId });
    } else {
      openRecord(targetType, targetId);
    }
  }

  if (!query.data) {
    return <MissingDataView query={query} subject="the results" />;
  }
  const groups = buildResultGroups(query.data);
  const middleIndex = Math.ceil(groups.length / 2);
  const columns =
    isWide && groups.length > 1
      ? [groups.slice(0, middleIndex), groups.slice(middleIndex)]
      : [groups];

  return (
    <>
      {query.isLocal && (
        <Notice icon={CloudOff} tone="warning" title="Searching only what’s saved on this device" />
      )}
      {groups.length === 0 ? (
        <StateMessage
          icon={SearchX}
          tone="neutral"
          title="No results"
          message={`Nothing matches “${search}”. Check the spelling or try fewer words.`}
        />
      ) : (
        <View style={[tw`flex-row`, { gap }]}>
          {columns.map((columnGroups, columnIndex) => (
            <View key={columnIndex} style={[tw`flex-1`, { gap }]}>
              {columnGroups.map(group => (
                <ResultGroupCard
                  key={group.title}
                  group={group}
                  onOpen={result => openResult(group, result)}
                />
              ))}
            </View>
          ))}
        </View>
      )}
    </>
  );
}
