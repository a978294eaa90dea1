import SearchX from 'lucide-react-native/icons/search-x';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { getDefaultRange, REPORT_NAMES } from '../../../server/src/domain/reports.ts';
import { exportReport, getReportQuery } from '../../api/reports';
import { ScrollPage } from '../../components/layout/Page';
import { Screen } from '../../components/layout/Screen';
import { QueryView } from '../../components/states/QueryView';
import { StateMessage } from '../../components/states/StateMessage';
import { Card } from '../../components/ui/Card';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useFileActions } from '../../hooks/useFiles';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../types/navigation';
import type { ReportParams } from '../../types/routes/reports';
import { CashPlanCard } from './CashPlanCard';
import { PeriodChips } from './PeriodChips';
import { REPORT_CATALOG } from './reportCatalog';
import { ReportChartCard } from './ReportChartCard';
import { ReportMetrics } from './ReportMetrics';
import { ReportRowsCard } from './ReportRowsCard';
import { describePeriod } from './reportText';

function KnownReportScreen({ route, navigation }: ScreenProps<'Report'>): ReactElement {
  const today = useToday();
  const { shareDownload } = useFileActions();
  const [offset, setOffset] = useState(0);
  const { name, barKey } = route.params;
  const defaultRange = getDefaultRange(name, today);
  const { from = defaultRange.from, to = defaultRange.to } = route.params;
  const { title, basis, icon, tone, emptyMessage } = REPORT_CATALOG[name];
  const filter = { from, to, barKey };
  const query = useApiQuery(getReportQuery(name, { ...filter, offset }), {
    keepsPreviousData: true,
  });

  function changeFilter(changes: Partial<ReportParams>): void {
    setOffset(0);
    navigation.setParams({ barKey: undefined, ...changes });
  }

  return (
    <Screen
      title={title}
      subtitle={query.data && describePeriod(name, query.data, today)}
      primaryAction={{
        label: 'Export CSV',
        icon: Share,
        onPress: () => shareDownload(exportReport(name, filter), `${name}_${from}_${to}.csv`),
      }}
    >
      <ScrollPage>
        <PeriodChips name={name} range={{ from, to }} onChange={changeFilter} />
        <QueryView query={query} subject="this report">
          {report => (
            <>
              <ReportMetrics metrics={report.metrics} />
              {report.rowCount === 0 && !barKey ? (
                <Card>
                  <StateMessage
                    icon={icon}
                    tone={tone}
                    title="Nothing in this period"
                    message={emptyMessage}
                  />
                </Card>
              ) : (
                <ReportChartCard
                  report={report}
                  basis={basis}
                  barKey={barKey}
                  onSelectBar={key => changeFilter({ barKey: key })}
                />
              )}
              {name === 'cash-flow' && <CashPlanCard />}
              {(report.rowCount > 0 || barKey !== undefined) && (
                <ReportRowsCard
                  report={report}
                  barKey={barKey}
                  offset={offset}
                  onChangeOffset={setOffset}
                  onShowAll={() => changeFilter({})}
                />
              )}
            </>
          )}
        </QueryView>
      </ScrollPage>
    </Screen>
  );
}

/** A link can carry any name. */
export function ReportScreen(props: ScreenProps<'Report'>): ReactElement {
  const { name } = props.route.params;
  if (REPORT_NAMES.includes(name)) {
    return <KnownReportScreen key={name} {...props} />;
  }
  return (
    <Screen title="Reports">
      <StateMessage
        icon={SearchX}
        tone="neutral"
        title="Report not found"
        message="Choose a report from Reports in the menu."
      />
    </Screen>
  );
}
