import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  IMPORT_FIELDS,
  REQUIRED_FIELD_GROUPS,
  type ImportKind,
} from '../../../server/src/domain/imports.ts';
import { StateMessage } from '../../components/states/StateMessage';
import { Badge } from '../../components/ui/Badge';
import { Card, CardHeader } from '../../components/ui/Card';
import { useTheme } from '../../context/theme';
import { KIND_DESCRIPTIONS } from './importKinds';
import { getFieldLabel, IMPORT_LIMITS_TEXT } from './importLabels';

interface FilePromptProps {
  kind: ImportKind;
  onChooseFile(): Promise<void>;
}

export function FilePrompt({ kind, onChooseFile }: FilePromptProps): ReactElement {
  const { tw } = useTheme();
  const { icon, sources } = KIND_DESCRIPTIONS[kind];
  const requiredFields = REQUIRED_FIELD_GROUPS[kind].flatMap(group => group.slice(0, 1));
  const otherFields = IMPORT_FIELDS[kind].filter(field => !requiredFields.includes(field));

  return (
    <>
      <Card style={tw`grow`}>
        <StateMessage
          icon={icon}
          title="Choose a CSV file"
          message={`${sources}. Up to ${IMPORT_LIMITS_TEXT}. Nothing is saved until you have seen the preview.`}
          action={{ label: 'Choose file', icon: FileUp, onPress: onChooseFile }}
        />
      </Card>
      <Card>
        <CardHeader
          title="Columns that can be imported"
          subtitle="Their names and order in the file are up to you"
        />
        <View style={tw`flex-row flex-wrap gap-2 px-4 pb-4`}>
          {requiredFields.map(field => (
            <Badge key={field} label={`${getFieldLabel(field)} (needed)`} tone="accent" />
          ))}
          {otherFields.map(field => (
            <Badge key={field} label={getFieldLabel(field)} />
          ))}
        </View>
      </Card>
    </>
  );
}
