import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import type { ReactElement } from 'react';
import type { ImportKind } from '../../../server/src/domain/imports.ts';
import type { ImportResult } from '../../api/imports';
import { Columns } from '../../components/layout/Panes';
import { Card } from '../../components/ui/Card';
import { MetricCard, MetricGrid } from '../../components/ui/MetricCard';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useTheme } from '../../context/theme';
import { formatNumber } from '../../utils/numbers';
import { FormatCard } from './FormatCard';
import { MappingCard } from './MappingCard';
import { PeopleCard } from './PeopleCard';
import { PreviewCard } from './PreviewCard';
import { QuestionNotice } from './QuestionNotice';
import { RelatedRecordsCard } from './RelatedRecordsCard';
import { RowErrorsCard } from './RowErrorsCard';
import type { ImportState } from './useImport';

interface ImportReviewProps {
  kind: ImportKind;
  result: ImportResult;
  state: ImportState;
}

export function ImportReview({ kind, result, state }: ImportReviewProps): ReactElement {
  const { tw } = useTheme();
  const { preview } = result;
  const { questions, newCount, duplicateCount, invalidCount } = preview;

  const outcome = (
    <>
      <MetricGrid>
        <MetricCard
          label="Ready to import"
          value={formatNumber(newCount)}
          caption={
            duplicateCount > 0
              ? `${formatNumber(duplicateCount)} already in Millrace`
              : 'No duplicates'
          }
          icon={CirclePlus}
          tone="success"
        />
        <MetricCard
          label="Rows with errors"
          value={formatNumber(invalidCount)}
          caption={invalidCount > 0 ? 'Correct or skip them' : 'Every row can be read'}
          icon={CircleAlert}
          tone={invalidCount > 0 ? 'danger' : 'neutral'}
        />
      </MetricGrid>
      {invalidCount > 0 && <RowErrorsCard result={result} state={state} />}
      {kind === 'timeEntries' && (
        <Card style={tw`px-4 py-2`}>
          <SwitchRow
            label="All of this time is already invoiced"
            description="It counts in reports but is never offered for invoicing"
            isOn={Boolean(state.choices.markInvoiced)}
            onChange={markInvoiced => state.changeChoices({ markInvoiced })}
          />
        </Card>
      )}
    </>
  );
  const main = (
    <>
      {questions.map(question => (
        <QuestionNotice
          key={question.code + question.field}
          question={question}
          preview={preview}
          state={state}
        />
      ))}
      {questions.length === 0 && outcome}
      {(questions.length === 0 || preview.rows.length > 0) && (
        <PreviewCard kind={kind} preview={preview} />
      )}
      {questions.length === 0 && <RelatedRecordsCard preview={preview} />}
    </>
  );
  const side = (
    <>
      {preview.people.length > 0 && <PeopleCard people={preview.people} state={state} />}
      <MappingCard result={result} state={state} />
      <FormatCard state={state} />
    </>
  );
  return <Columns main={main} side={side} />;
}
