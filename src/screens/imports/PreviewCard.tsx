import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ImportKind } from '../../../server/src/domain/imports.ts';
import type { ImportPreview } from '../../api/imports';
import { StateMessage } from '../../components/states/StateMessage';
import { Badge } from '../../components/ui/Badge';
import { Card, CardHeader } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Text } from '../../components/ui/Text';
import { useSession } from '../../context/session';
import { useTheme } from '../../context/theme';
import { formatRecordCount } from './importKinds';
import { summarizeRow } from './previewRows';

export function PreviewCard({
  kind,
  preview,
}: {
  kind: ImportKind;
  preview: ImportPreview;
}): ReactElement {
  const { tw } = useTheme();
  const { workspace } = useSession();
  const { rows } = preview;
  const recordCount = preview.newCount + preview.duplicateCount;
  const countText = formatRecordCount(kind, recordCount);

  if (rows.length === 0) {
    return (
      <Card>
        <StateMessage
          icon={Inbox}
          tone="neutral"
          title="Nothing to preview"
          message="No row below the header can be read. Check the columns, or choose another file."
        />
      </Card>
    );
  }
  return (
    <Card>
      <CardHeader
        title="Preview"
        subtitle={
          rows.length < recordCount ? `The first ${rows.length} of ${countText}` : countText
        }
      />
      {rows.map(({ values, isDuplicate }, index) => {
        const { title, subtitle, figure } = summarizeRow(kind, values, workspace.baseCurrency);
        const trailing = (
          <View style={tw`items-end gap-1`}>
            {figure ? <Text variant="strong">{figure}</Text> : null}
            {isDuplicate && <Badge label="Exists already" />}
          </View>
        );
        return <ListRow key={index} title={title} subtitle={subtitle} trailing={trailing} />;
      })}
    </Card>
  );
}
