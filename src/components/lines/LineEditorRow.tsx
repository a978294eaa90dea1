import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { calculateLineAmounts } from '../../../server/src/domain/totals.ts';
import { useTheme } from '../../context/theme';
import { formatMoney } from '../../utils/numbers';
import { joinParts } from '../../utils/text';
import { FieldFrame } from '../forms/Field';
import { IconButton } from '../ui/Button';
import { Text } from '../ui/Text';
import { parsePricedLine, type LineValues } from './lineForm';
import {
  LineMenu,
  LineNumberInput,
  LineQuantityInput,
  LineTextInput,
  type EditableLine,
} from './LineInputs';
import { EXEMPTION_LABELS, LINE_FIELD_LABELS } from './lineLabels';

const COLUMN_CLASSES = {
  description: 'flex-1',
  qty: 'w-28',
  unitPrice: 'w-22',
  vatPct: 'w-13',
  net: 'min-w-22',
  menu: 'w-11',
};

type LineRowProps = EditableLine & { currency: string };

function formatLineNet(line: LineValues, currency: string): string {
  return formatMoney(calculateLineAmounts(parsePricedLine(line), currency).net, currency);
}

function describeLine(line: LineValues): string {
  const exemptionReason = parsePricedLine(line).vatPct === '0' && line.vatExemptionReason;
  return joinParts([line.caption, exemptionReason && EXEMPTION_LABELS[exemptionReason]]);
}

export function LineEditorHeader(): ReactElement {
  const { tw } = useTheme();
  const titles: [title: string, classes: string][] = [
    [LINE_FIELD_LABELS.description, COLUMN_CLASSES.description],
    [LINE_FIELD_LABELS.qty, `${COLUMN_CLASSES.qty} text-right`],
    [LINE_FIELD_LABELS.unitPrice, `${COLUMN_CLASSES.unitPrice} text-right`],
    [LINE_FIELD_LABELS.vatPct, `${COLUMN_CLASSES.vatPct} text-right`],
    ['Net', `${COLUMN_CLASSES.net} text-right`],
  ];
  return (
    <View style={tw`flex-row gap-1.5 border-b border-border bg-surface-muted py-2.5 pl-4`}>
      {titles.map(([title, classes]) => (
        <Text key={title} variant="overline" style={tw.style(classes)}>
          {title}
        </Text>
      ))}
      <View style={tw.style(COLUMN_CLASSES.menu)} />
    </View>
  );
}

/** A line as a table row, below `LineEditorHeader`. */
export function LineEditorRow({ currency, ...editableLine }: LineRowProps): ReactElement {
  const { line, errors } = editableLine;
  const { tw } = useTheme();
  const caption = describeLine(line);
  return (
    <View style={tw`gap-1 border-b border-border py-2.5 pl-4`}>
      <View style={tw`flex-row items-center gap-1.5`}>
        <View style={tw.style(COLUMN_CLASSES.description)}>
          <LineTextInput
            editableLine={editableLine}
            field="description"
            placeholder="Product or service"
            autoFocus={line.description === ''}
            multiline
            style={tw`min-h-11`}
          />
        </View>
        <View style={tw.style(COLUMN_CLASSES.qty)}>
          <LineQuantityInput {...editableLine} />
        </View>
        <View style={tw.style(COLUMN_CLASSES.unitPrice)}>
          <LineNumberInput editableLine={editableLine} field="unitPrice" />
        </View>
        <View style={tw.style(COLUMN_CLASSES.vatPct)}>
          <LineNumberInput editableLine={editableLine} field="vatPct" />
        </View>
        <Text variant="strong" style={tw.style(COLUMN_CLASSES.net, 'text-right')}>
          {formatLineNet(line, currency)}
        </Text>
        <LineMenu {...editableLine} />
      </View>
      {caption ? <Text variant="caption">{caption}</Text> : null}
      {errors && (
        <Text variant="caption" color="danger" role="alert">
          {Object.values(errors).join(' ')}
        </Text>
      )}
    </View>
  );
}

/** A line as a block of labelled fields, where a table does not fit. */
export function LineEditorCard({ currency, ...editableLine }: LineRowProps): ReactElement {
  const { line, index, errors, operations } = editableLine;
  const { tw } = useTheme();
  return (
    <View style={tw`border-b border-border`}>
      <View style={tw`flex-row items-center gap-2 bg-surface-muted pl-4 pr-1`}>
        <Text variant="overline" style={tw`flex-1`}>{`Line ${index + 1}`}</Text>
        <Text variant="strong">{formatLineNet(line, currency)}</Text>
        <View style={tw`flex-row`}>
          <LineMenu {...editableLine} />
          <IconButton
            icon={Trash}
            label={`Remove line ${index + 1}`}
            variant="plain"
            onPress={() => operations.removeLine(line)}
          />
        </View>
      </View>
      <View style={tw`gap-3 px-4 pb-4 pt-3`}>
        <FieldFrame
          label={LINE_FIELD_LABELS.description}
          hint={describeLine(line)}
          error={errors?.description}
        >
          <LineTextInput
            editableLine={editableLine}
            field="description"
            placeholder="Product or service"
            autoFocus={line.description === ''}
            multiline
            style={tw`min-h-11`}
          />
        </FieldFrame>
        <View style={tw`flex-row gap-2`}>
          <View style={tw`flex-4`}>
            <FieldFrame label={LINE_FIELD_LABELS.qty} error={errors?.qty}>
              <LineQuantityInput {...editableLine} />
            </FieldFrame>
          </View>
          <View style={tw`flex-4`}>
            <FieldFrame label={LINE_FIELD_LABELS.unitPrice} error={errors?.unitPrice}>
              <LineNumberInput editableLine={editableLine} field="unitPrice" />
            </FieldFrame>
          </View>
          <View style={tw`flex-2`}>
            <FieldFrame label={LINE_FIELD_LABELS.vatPct} error={errors?.vatPct}>
              <LineNumberInput editableLine={editableLine} field="vatPct" />
            </FieldFrame>
          </View>
        </View>
      </View>
    </View>
  );
}
