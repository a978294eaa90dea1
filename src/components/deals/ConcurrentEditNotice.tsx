import { useFormikContext } from 'formik';
import UserRoundPen from 'lucide-react-native/icons/user-round-pen';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { getDealQuery, type Deal } from '../../api/deals';
import { hasErrorCode } from '../../api/errors';
import { useFeedback } from '../../context/feedback';
import { getChangedFields } from '../../hooks/useForm';
import { useRecordQuery } from '../../hooks/useRecordQuery';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { describeDifferences } from './dealDifferences';
import { getDealFormValues, type DealFormValues } from './dealForm';

interface ConcurrentEdit {
  editorName: string;
  differences: string[];
}

/**
 * Tells who changes the deal while its form is open. The fields that the user has not edited take
 * the new values; the user's input stays.
 */
export function ConcurrentEditNotice({ dealId }: { dealId: string }): ReactElement {
  const { data: deal, error } = useRecordQuery(getDealQuery(dealId));
  const { values, initialValues, isSubmitting, resetForm, setValues } =
    useFormikContext<DealFormValues>();
  const { showToast } = useFeedback();
  const [edits, setEdits] = useState<ConcurrentEdit[]>([]);
  const previousRef = useRef<Deal>(undefined);

  useEffect(() => {
    if (!deal || isSubmitting) {
      return;
    }
    const previous = previousRef.current ?? deal;
    previousRef.current = deal;
    const differences =
      deal.updatedAt === previous.updatedAt ? [] : describeDifferences(previous, deal);
    if (differences.length === 0) {
      return;
    }

    const remoteChanges = getChangedFields(getDealFormValues(previous), getDealFormValues(deal));
    const rebasedValues = { ...initialValues, ...remoteChanges };
    resetForm({ values: rebasedValues });
    void setValues({ ...rebasedValues, ...getChangedFields(initialValues, values) });
    const editorName = deal.updatedByName ?? 'Someone';
    setEdits(earlierEdits => [...earlierEdits, { editorName, differences }]);
    // On a phone the notice may be scrolled out of view.
    showToast(`${editorName} just changed this deal`, 'error');
  }, [deal, isSubmitting, values, initialValues, resetForm, setValues, showToast]);

  if (!deal && hasErrorCode(error, 'not_found')) {
    return <Notice title="This deal has been deleted" message="It can no longer be saved." />;
  }
  return (
    <>
      {edits.map(({ editorName, differences }, index) => (
        <Notice
          key={index}
          tone="warning"
          icon={UserRoundPen}
          title={`${editorName} changed this deal`}
        >
          {differences.map(difference => (
            <Text key={difference} numberOfLines={3}>
              {difference}
            </Text>
          ))}
          {index === edits.length - 1 && (
            <Text variant="caption">
              Your input is kept. Saving replaces only the fields that you edited.
            </Text>
          )}
        </Notice>
      ))}
    </>
  );
}
