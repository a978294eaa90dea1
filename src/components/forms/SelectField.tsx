import { useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { useTheme } from '../../context/theme';
import { Dialog } from '../ui/Dialog';
import { SearchInput } from '../ui/Input';
import { Text } from '../ui/Text';
import { FieldFrame, useFieldState, type FieldProps } from './Field';
import { OptionRow } from './OptionRow';
import { PickerButton } from './PickerButton';

const MAX_UNSEARCHED_OPTION_COUNT = 10;

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface SelectDialogProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onSelect(value: Value): void;
  onClose(): void;
}

/** Chooses among a fixed list of options, with search when the list is long. */
export function SelectDialog<Value extends string | null>(
  props: SelectDialogProps<Value>,
): ReactElement {
  const { title, options, value, onSelect, onClose } = props;
  const { tw } = useTheme();
  const [search, setSearch] = useState('');
  const isSearchable = options.length > MAX_UNSEARCHED_OPTION_COUNT;
  const searchText = search.trim().toLowerCase();

  return (
    <Dialog title={title} width={420} onClose={onClose} isBare>
      {isSearchable && (
        <View style={tw`px-5 py-2`}>
          <SearchInput placeholder="Search" value={search} onChangeText={setSearch} />
        </View>
      )}
      <FlatList
        data={options.filter(option => option.label.toLowerCase().includes(searchText))}
        keyExtractor={option => String(option.value)}
        keyboardShouldPersistTaps="handled"
        style={tw.style('mb-3', isSearchable && 'h-96')}
        ListEmptyComponent={
          <Text color="secondary" style={tw`p-5 text-center`}>
            No results
          </Text>
        }
        renderItem={({ item }) => (
          <OptionRow
            {...item}
            isSelected={item.value === value}
            onPress={() => {
              onClose();
              onSelect(item.value);
            }}
          />
        )}
      />
    </Dialog>
  );
}

interface SelectFieldProps extends FieldProps {
  options: readonly Option<string>[];
  /** Offers null under this label. */
  noneLabel?: string;
  onChange?: (value: string | null) => void;
}

export function SelectField({
  name,
  label,
  hint,
  options,
  noneLabel,
  onChange,
}: SelectFieldProps): ReactElement {
  const { value, error, setValue } = useFieldState<string | null>(name);
  const [isOpen, setIsOpen] = useState(false);
  const noneOptions = noneLabel ? [{ value: null, label: noneLabel }] : [];
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <PickerButton
        label={label}
        text={options.find(option => option.value === value)?.label}
        placeholder={noneLabel}
        hasError={Boolean(error)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SelectDialog<string | null>
          title={label}
          options={[...noneOptions, ...options]}
          value={value}
          onSelect={selectedValue => {
            setValue(selectedValue);
            onChange?.(selectedValue);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
