import Workflow from 'lucide-react-native/icons/workflow';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { REPORT_NAMES, type ReportName } from '../../../server/src/domain/reports.ts';
import { ScrollPage } from '../../components/layout/Page';
import { Screen } from '../../components/layout/Screen';
import { Text } from '../../components/ui/Text';
import { useSession } from '../../context/session';
import { useTheme } from '../../context/theme';
import { useLayout } from '../../hooks/useLayout';
import { useNavigator } from '../../hooks/useNavigator';
import { REPORT_CATALOG, REPORT_GROUPS } from './reportCatalog';
import { ReportTile } from './ReportTile';

export function ReportsScreen(): ReactElement {
  const { tw } = useTheme();
  const { isCompact, gap } = useLayout();
  const { can, workspace } = useSession();
  const navigator = useNavigator();

  function renderTile(name: ReportName): ReactElement {
    const openReport = (): void => navigator.navigate('Report', { name });
    return <ReportTile key={name} {...REPORT_CATALOG[name]} onPress={openReport} />;
  }

  return (
    <Screen title="Reports" subtitle={`Amounts in ${workspace.baseCurrency}`}>
      <ScrollPage>
        {REPORT_GROUPS.map(group => (
          <View key={group} style={tw`gap-2 pt-1`}>
            <Text variant="overline" role="heading">
              {group}
            </Text>
            <View style={[!isCompact && tw`flex-row flex-wrap`, { gap: isCompact ? 8 : gap }]}>
              {REPORT_NAMES.filter(name => REPORT_CATALOG[name].group === group).map(renderTile)}
              {group === 'Projects and people' && can('settings:edit') && (
                <ReportTile
                  title="Processes"
                  summary="How long each step takes, and the slowest"
                  icon={Workflow}
                  tone="neutral"
                  onPress={() => navigator.navigate('ProcessReport')}
                />
              )}
            </View>
          </View>
        ))}
      </ScrollPage>
    </Screen>
  );
}
