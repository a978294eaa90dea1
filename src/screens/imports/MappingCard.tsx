import { useState, type ReactElement } from 'react';
import type { ImportResult } from '../../api/imports';
import { Button } from '../../components/ui/Button';
import { Card, CardHeader } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { useTheme } from '../../context/theme';
import { formatCount } from '../../utils/numbers';
import { joinParts } from '../../utils/text';
import { ColumnDialog } from './ColumnDialog';
import { getFieldLabel } from './importLabels';
import type { ImportState } from './useImport';

export function MappingCard({
  result,
  state,
}: {
  result: ImportResult;
  state: ImportState;
}): ReactElement {
  const { tw } = useTheme();
  const [editedField, setEditedField] = useState<string | null>(null);
  const [showsAllFields, setShowsAllFields] = useState(false);
  const { mapping, preview } = result;
  const fields = Object.keys(mapping);
  const shownFields = fields.filter(field => showsAllFields || mapping[field]);
  const hiddenCount = fields.length - shownFields.length;

  function describeColumn(field: string): string {
    const column = preview.columns.find(({ name }) => name === mapping[field]);
    return column ? joinParts([`From “${column.name}”`, column.example]) : 'No column';
  }

  return (
    <Card>
      <CardHeader title="Columns" subtitle="Where each value comes from" />
      {shownFields.map(field => (
        <ListRow
          key={field}
          title={getFieldLabel(field)}
          subtitle={describeColumn(field)}
          hasChevron
          onPress={() => setEditedField(field)}
        />
      ))}
      {hiddenCount > 0 && (
        <Button
          label={`Show ${formatCount(hiddenCount, 'more field')}`}
          variant="link"
          onPress={() => setShowsAllFields(true)}
          style={tw`rounded-none border-t border-border`}
        />
      )}
      {editedField !== null && (
        <ColumnDialog
          field={editedField}
          column={mapping[editedField] ?? null}
          columns={preview.columns}
          state={state}
          onClose={() => setEditedField(null)}
        />
      )}
    </Card>
  );
}
