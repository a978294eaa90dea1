import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ImportPreview } from '../../api/imports';
import { Card, CardHeader } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Text } from '../../components/ui/Text';
import { useTheme } from '../../context/theme';
import { formatCount, formatNumber } from '../../utils/numbers';
import { joinParts } from '../../utils/text';

type RelatedRecords = ImportPreview['relatedRecords'][number];

const SINGULAR_NAMES: Record<RelatedRecords['type'], string> = {
  accounts: 'account',
  projects: 'project',
  stages: 'stage',
  tasks: 'task',
  members: 'inactive member',
};

export function formatRelatedCount({ type, count }: RelatedRecords): string {
  return formatCount(count, SINGULAR_NAMES[type]);
}

function formatNames({ names, count }: RelatedRecords): string {
  return joinParts([
    ...names,
    count > names.length && `${formatNumber(count - names.length)} more`,
  ]);
}

export function RelatedRecordsCard({ preview }: { preview: ImportPreview }): ReactElement | null {
  const { tw } = useTheme();
  const { relatedRecords, nextInvoiceNumber } = preview;
  if (relatedRecords.length === 0 && !nextInvoiceNumber) {
    return null;
  }
  return (
    <Card>
      <CardHeader title="Also added" subtitle="What the rows need and the workspace lacks" />
      {relatedRecords.map(records => (
        <View key={records.type} style={tw`border-t border-border px-4 py-3`}>
          <Text variant="strong">{formatRelatedCount(records)}</Text>
          <Text variant="caption">{formatNames(records)}</Text>
        </View>
      ))}
      {nextInvoiceNumber ? (
        <ListRow
          title={`Your next invoice will be ${nextInvoiceNumber}`}
          subtitle="So that no number is used twice"
        />
      ) : null}
    </Card>
  );
}
