import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ImportResult } from '../../api/imports';
import { Badge } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { Card, CardHeader } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useTheme } from '../../context/theme';
import { formatCount } from '../../utils/numbers';
import { joinParts } from '../../utils/text';
import { describeRowError, getFieldLabel } from './importLabels';
import type { ImportState } from './useImport';

const COLLAPSED_ERROR_COUNT = 5;

export function RowErrorsCard({
  result,
  state,
}: {
  result: ImportResult;
  state: ImportState;
}): ReactElement {
  const { tw } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const { errors, preview } = result;
  const shownErrors = isExpanded ? errors : errors.slice(0, COLLAPSED_ERROR_COUNT);
  const hiddenCount = errors.length - shownErrors.length;

  return (
    <Card>
      <CardHeader
        title="Errors"
        subtitle={
          errors.length < preview.invalidCount
            ? `The first ${errors.length}`
            : 'Row numbers are those of your spreadsheet'
        }
      />
      {shownErrors.map(error => (
        <ListRow
          key={error.rowNumber}
          title={describeRowError(error)}
          subtitle={joinParts([getFieldLabel(error.field), error.value], ': ')}
          trailing={
            <View>
              <Badge label={`Row ${error.rowNumber}`} tone="danger" />
            </View>
          }
        />
      ))}
      {hiddenCount > 0 && (
        <Button
          label={`Show ${formatCount(hiddenCount, 'more error')}`}
          variant="link"
          onPress={() => setIsExpanded(true)}
          style={tw`rounded-none border-t border-border`}
        />
      )}
      <View style={tw`border-t border-border bg-surface-muted px-4 py-2`}>
        <SwitchRow
          label={`Skip ${formatCount(preview.invalidCount, 'row')} with errors`}
          description="Otherwise nothing is imported"
          isOn={Boolean(state.choices.skipInvalidRows)}
          onChange={skipInvalidRows => state.changeChoices({ skipInvalidRows })}
        />
      </View>
    </Card>
  );
}
