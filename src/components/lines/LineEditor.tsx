import { getIn, useFormikContext } from 'formik';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/theme';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { LineEditorCard, LineEditorHeader, LineEditorRow } from './LineEditorRow';
import { createEmptyLine, type DefaultVat, type LineValues } from './lineForm';
import { useIsNarrow } from './useIsNarrow';
import { useLineOperations } from './useLineOperations';

const MIN_TABLE_WIDTH = 600;

const MemoizedCard = memo(LineEditorCard);
const MemoizedRow = memo(LineEditorRow);

interface LineEditorProps {
  currency: string;
  defaultVat: DefaultVat;
  /** A control beside "Add line" that adds a line with a product's fields. */
  renderProductPicker?(addLine: (fields: Partial<LineValues>) => void): ReactNode;
}

/** Edits the `lines` of the surrounding form, whose schema validates them with `LINES_RULE`. */
export function LineEditor(props: LineEditorProps): ReactElement {
  const { currency, defaultVat, renderProductPicker } = props;
  const { tw } = useTheme();
  const { values, errors, submitCount } = useFormikContext<{ lines: LineValues[] }>();
  const { lines } = values;
  const operations = useLineOperations();
  const { isNarrow, onLayout } = useIsNarrow(MIN_TABLE_WIDTH);
  const Line = isNarrow ? MemoizedCard : MemoizedRow;

  function addLine(fields: Partial<LineValues> = {}): void {
    operations.insertLine(lines.length, { ...createEmptyLine(defaultVat), ...fields });
  }

  return (
    <Card onLayout={onLayout}>
      {!isNarrow && <LineEditorHeader />}
      {lines.map((line, index) => (
        <Line
          key={line.key}
          line={line}
          index={index}
          isLast={index === lines.length - 1}
          currency={currency}
          errors={submitCount > 0 ? getIn(errors, `lines.${index}`) : undefined}
          operations={operations}
        />
      ))}
      <View style={tw`flex-row flex-wrap gap-2 px-2 py-1`}>
        <Button label="Add line" icon={Plus} variant="link" onPress={() => addLine()} />
        {renderProductPicker?.(addLine)}
      </View>
    </Card>
  );
}
