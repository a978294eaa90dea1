import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Line } from '../../api/documents';
import { LineTable } from '../../components/lines/LineTable';
import { TotalsSummary } from '../../components/lines/TotalsSummary';
import { Text } from '../../components/ui/Text';
import { useTheme } from '../../context/theme';
import { useLayout } from '../../hooks/useLayout';

export interface QuoteContentProps {
  coverLetter: string;
  lines: Line[];
  currency: string;
}

export function QuoteContent({ coverLetter, lines, currency }: QuoteContentProps): ReactElement {
  const { tw } = useTheme();
  const { isCompact } = useLayout();
  return (
    <>
      {coverLetter ? <Text selectable>{coverLetter}</Text> : null}
      <LineTable lines={lines} currency={currency} />
      <View style={tw.style('self-end px-3.5', isCompact ? 'w-full' : 'w-72')}>
        <TotalsSummary lines={lines} currency={currency} />
      </View>
    </>
  );
}
