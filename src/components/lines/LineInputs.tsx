import type { FormikErrors } from 'formik';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Copy from 'lucide-react-native/icons/copy';
import Percent from 'lucide-react-native/icons/percent';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { LINE_UNITS, VAT_EXEMPTION_REASONS } from '../../../server/src/domain/totals.ts';
import { useTheme } from '../../context/theme';
import { SelectDialog } from '../forms/SelectField';
import { ActionMenu } from '../ui/ActionMenu';
import { Input, type InputProps } from '../ui/Input';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { changeUnit, type LineValues } from './lineForm';
import { EXEMPTION_LABELS, LINE_FIELD_LABELS, UNIT_ABBREVIATIONS, UNIT_LABELS } from './lineLabels';
import type { LineOperations } from './useLineOperations';

const UNIT_OPTIONS = LINE_UNITS.map(unit => ({ value: unit, label: UNIT_LABELS[unit] }));

export interface EditableLine {
  line: LineValues;
  index: number;
  isLast: boolean;
  errors: FormikErrors<LineValues> | undefined;
  operations: LineOperations;
}

interface LineInputProps extends Omit<InputProps, 'label'> {
  editableLine: EditableLine;
  field: keyof typeof LINE_FIELD_LABELS;
}

export function LineTextInput({ editableLine, field, ...props }: LineInputProps): ReactElement {
  const { line, index, errors, operations } = editableLine;
  return (
    <Input
      label={`${LINE_FIELD_LABELS[field]}, line ${index + 1}`}
      value={line[field]}
      hasError={Boolean(errors?.[field])}
      onChangeText={text => operations.replaceLine({ ...line, [field]: text })}
      {...props}
    />
  );
}

export function LineNumberInput(props: LineInputProps): ReactElement {
  const { tw } = useTheme();
  // The decimal pad has neither the minus sign of a discount nor the colon of a duration.
  const keyboardType = props.field === 'vatPct' ? 'decimal-pad' : 'numbers-and-punctuation';
  return (
    <LineTextInput
      keyboardType={keyboardType}
      autoCorrect={false}
      selectTextOnFocus
      style={tw`pl-1 pr-2.5 text-right`}
      {...props}
    />
  );
}

function UnitButton({ line, index, operations }: EditableLine): ReactElement {
  const { tw } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        label={`Unit, line ${index + 1}: ${UNIT_LABELS[line.unit]}`}
        onPress={() => setIsOpen(true)}
        style={tw`min-h-11 min-w-11 items-center justify-center border-l border-border px-1`}
      >
        <Text variant="strong" color="accent">
          {UNIT_ABBREVIATIONS[line.unit]}
        </Text>
      </Touchable>
      {isOpen && (
        <SelectDialog
          title="Unit"
          options={UNIT_OPTIONS}
          value={line.unit}
          onSelect={unit => operations.replaceLine(changeUnit(line, unit))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function LineQuantityInput(editableLine: EditableLine): ReactElement {
  return (
    <LineNumberInput
      editableLine={editableLine}
      field="qty"
      trailing={<UnitButton {...editableLine} />}
    />
  );
}

export function LineMenu({ line, index, isLast, operations }: EditableLine): ReactElement {
  const { insertLine, replaceLine, moveLine, removeLine } = operations;
  const exemptionActions = VAT_EXEMPTION_REASONS.map(reason =>
    line.vatExemptionReason === reason
      ? {
          label: `Remove “${EXEMPTION_LABELS[reason]}”`,
          icon: Percent,
          onPress: () => replaceLine({ ...line, vatExemptionReason: null }),
        }
      : {
          label: `${EXEMPTION_LABELS[reason]} (0%)`,
          icon: Percent,
          onPress: () => replaceLine({ ...line, vatPct: '0', vatExemptionReason: reason }),
        },
  );
  const actions = [
    index > 0 && { label: 'Move up', icon: ArrowUp, onPress: () => moveLine(line, index - 1) },
    !isLast && { label: 'Move down', icon: ArrowDown, onPress: () => moveLine(line, index + 1) },
    {
      label: 'Duplicate',
      icon: Copy,
      onPress: () => insertLine(index + 1, { ...line, caption: undefined }),
    },
    ...exemptionActions,
    { label: 'Remove', icon: Trash, isDestructive: true, onPress: () => removeLine(line) },
  ];

  return (
    <ActionMenu
      title={`Line ${index + 1}`}
      label={`Actions for line ${index + 1}`}
      actions={actions}
      isPlain
    />
  );
}
