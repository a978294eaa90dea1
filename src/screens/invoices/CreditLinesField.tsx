import type { ReactElement } from 'react';
import { calculateDocumentTotals } from '../../../server/src/domain/totals.ts';
import type { Invoice } from '../../api/invoices';
import { FieldFrame, useFieldState, type FieldProps } from '../../components/forms/Field';
import { Card } from '../../components/ui/Card';
import { Checkbox } from '../../components/ui/Checkbox';
import { ListRow } from '../../components/ui/ListRow';
import { Text } from '../../components/ui/Text';
import { formatMoney } from '../../utils/numbers';

/** The value is the ids of the chosen lines of `invoice`. */
export function CreditLinesField(props: FieldProps & { invoice: Invoice }): ReactElement {
  const { name, label, hint, invoice } = props;
  const { currency } = invoice;
  const { value: lineIds, error, setValue } = useFieldState<string[]>(name);

  function toggleLine(lineId: string): void {
    setValue(lineIds.includes(lineId) ? lineIds.filter(id => id !== lineId) : [...lineIds, lineId]);
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Card>
        {invoice.lines.map((line, index) => (
          <ListRow
            key={line.id}
            isFirst={index === 0}
            title={line.description}
            leadingControl={
              <Checkbox
                label={`Credit ${line.description}`}
                isChecked={lineIds.includes(line.id)}
                onChange={() => toggleLine(line.id)}
              />
            }
            trailing={
              <Text variant="strong">
                {formatMoney(calculateDocumentTotals([line], currency).total, currency)}
              </Text>
            }
            onPress={() => toggleLine(line.id)}
          />
        ))}
      </Card>
    </FieldFrame>
  );
}
