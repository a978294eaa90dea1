import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ImportError, ImportPreview } from '../../api/imports';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { useTheme } from '../../context/theme';
import { ColumnDialog } from './ColumnDialog';
import { FORMAT_SETTINGS } from './formatSettings';
import { getFieldLabel } from './importLabels';
import type { ImportState } from './useImport';

interface QuestionNoticeProps {
  question: ImportError;
  preview: ImportPreview;
  state: ImportState;
}

const NOTICE_STYLE = { tone: 'warning', icon: CircleQuestionMark } as const;

function ColumnQuestion({
  question: { field },
  preview,
  state,
}: QuestionNoticeProps): ReactElement {
  const { tw } = useTheme();
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <Notice
      {...NOTICE_STYLE}
      title={`Which column is “${getFieldLabel(field)}”?`}
      message="Every row needs it, and no column has a name that Millrace knows."
    >
      <Button label="Choose column" onPress={() => setIsChoosing(true)} style={tw`self-start`} />
      {isChoosing && (
        <ColumnDialog
          field={field}
          column={null}
          columns={preview.columns}
          state={state}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Notice>
  );
}

/** Asks what the file leaves open. */
export function QuestionNotice(props: QuestionNoticeProps): ReactElement {
  const { tw } = useTheme();
  const { code, value, rowNumber } = props.question;
  if (code === 'unmapped_field') {
    return <ColumnQuestion {...props} />;
  }
  const key = code === 'ambiguous_date' ? 'dateOrder' : 'decimalSeparator';
  return (
    <Notice
      {...NOTICE_STYLE}
      title={key === 'dateOrder' ? 'How are the dates written?' : 'How are the numbers written?'}
      message={`Row ${rowNumber} has “${value}”, which can be read in more than one way.`}
    >
      <View style={tw`flex-row flex-wrap gap-2`}>
        {FORMAT_SETTINGS[key].options.map(option => (
          <Button
            key={option.value}
            label={option.label}
            onPress={() => props.state.changeChoices({ [key]: option.value })}
          />
        ))}
      </View>
    </Notice>
  );
}
