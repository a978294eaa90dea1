import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { REPORT_PAGE_SIZE } from '../../../server/src/domain/reports.ts';
import type { Report } from '../../api/reports';
import { Button, IconButton } from '../../components/ui/Button';
import { Card, CardHeader } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import { useTheme } from '../../context/theme';
import { formatCount, formatNumber } from '../../utils/numbers';
import { ReportTable } from './ReportTable';

interface ReportRowsCardProps {
  report: Report;
  barKey: string | undefined;
  offset: number;
  onChangeOffset(offset: number): void;
  onShowAll(): void;
}

export function ReportRowsCard(props: ReportRowsCardProps): ReactElement {
  const { report, barKey, offset, onChangeOffset, onShowAll } = props;
  const { tw } = useTheme();
  const { rowCount, chart } = report;
  const nextOffset = offset + REPORT_PAGE_SIZE;
  const pageText = `${offset + 1}–${Math.min(nextOffset, rowCount)} of ${formatNumber(rowCount)}`;
  const isPaged = offset > 0 || nextOffset < rowCount;

  return (
    <Card>
      <CardHeader
        title={chart.bars.find(bar => bar.key === barKey)?.title ?? 'Details'}
        subtitle={isPaged ? pageText : formatCount(rowCount, 'row')}
        trailing={
          <View style={tw`-mr-2 flex-row items-center`}>
            {barKey !== undefined && <Button label="Show all" variant="link" onPress={onShowAll} />}
            {offset > 0 && (
              <IconButton
                icon={ChevronLeft}
                label="Previous page"
                variant="plain"
                onPress={() => onChangeOffset(offset - REPORT_PAGE_SIZE)}
              />
            )}
            {nextOffset < rowCount && (
              <IconButton
                icon={ChevronRight}
                label="Next page"
                variant="plain"
                onPress={() => onChangeOffset(nextOffset)}
              />
            )}
          </View>
        }
      />
      {rowCount > 0 ? (
        <ReportTable report={report} />
      ) : (
        <Text color="secondary" style={tw`px-4 pb-4`}>
          Nothing counts in this bar. Tap another, or show all.
        </Text>
      )}
    </Card>
  );
}
