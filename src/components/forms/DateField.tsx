import CalendarIcon from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/theme';
import { useToday } from '../../hooks/useToday';
import { formatDate } from '../../utils/dates';
import { Button } from '../ui/Button';
import { Calendar } from '../ui/Calendar';
import { Dialog } from '../ui/Dialog';
import { FieldFrame, useFieldState, type FieldProps } from './Field';
import { PickerButton } from './PickerButton';

interface DateFieldProps extends FieldProps {
  /** Lets the user clear the date, which then reads as this text. */
  noneLabel?: string;
  minDate?: string | null;
}

/** The value is `YYYY-MM-DD` or null. */
export function DateField({ name, label, hint, noneLabel, minDate }: DateFieldProps): ReactElement {
  const { tw } = useTheme();
  const today = useToday();
  const { value, error, setValue } = useFieldState<string | null>(name);
  const [isOpen, setIsOpen] = useState(false);

  function selectDate(date: string | null): void {
    setIsOpen(false);
    setValue(date);
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <PickerButton
        label={label}
        text={value && formatDate(value)}
        placeholder={noneLabel}
        icon={CalendarIcon}
        hasError={Boolean(error)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog title={label} width={380} onClose={() => setIsOpen(false)}>
          <Calendar value={value} today={today} minDate={minDate} onChange={selectDate} />
          <View style={tw`flex-row gap-3`}>
            {noneLabel ? (
              <Button label="Clear" onPress={() => selectDate(null)} style={tw`flex-1`} />
            ) : null}
            {today >= (minDate ?? '') && (
              <Button label="Today" onPress={() => selectDate(today)} style={tw`flex-1`} />
            )}
          </View>
        </Dialog>
      )}
    </FieldFrame>
  );
}
