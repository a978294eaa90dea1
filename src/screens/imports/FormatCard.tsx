import { useState, type ReactElement } from 'react';
import { SelectDialog } from '../../components/forms/SelectField';
import { Card, CardHeader } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { FORMAT_KEYS, FORMAT_SETTINGS, type FormatKey } from './formatSettings';
import type { ImportState } from './useImport';

const AUTOMATIC_OPTION = { value: null, label: 'Automatic' };

export function FormatCard({ state }: { state: ImportState }): ReactElement {
  const { choices, changeChoices } = state;
  const [editedKey, setEditedKey] = useState<FormatKey | null>(null);

  function changeFormat(key: FormatKey, value: string | null): void {
    const changesColumnNames = key === 'delimiter' || key === 'encoding';
    changeChoices({ [key]: value ?? undefined, ...(changesColumnNames && { mapping: undefined }) });
  }

  return (
    <Card>
      <CardHeader title="File format" subtitle="Change it if the preview looks wrong" />
      {FORMAT_KEYS.map(key => {
        const { label, options } = FORMAT_SETTINGS[key];
        const chosenOption =
          options.find(option => option.value === choices[key]) ?? AUTOMATIC_OPTION;
        return (
          <ListRow
            key={key}
            title={label}
            subtitle={chosenOption.label}
            hasChevron
            onPress={() => setEditedKey(key)}
          />
        );
      })}
      {editedKey && (
        <SelectDialog<string | null>
          title={FORMAT_SETTINGS[editedKey].label}
          options={[AUTOMATIC_OPTION, ...FORMAT_SETTINGS[editedKey].options]}
          value={choices[editedKey] ?? null}
          onSelect={value => changeFormat(editedKey, value)}
          onClose={() => setEditedKey(null)}
        />
      )}
    </Card>
  );
}
