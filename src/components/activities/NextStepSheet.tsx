import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { addDaysToDate } from '../../../server/src/domain/periods.ts';
import type { Activity } from '../../api/activities';
import { convertToDate } from '../../utils/dates';
import { ActionSheet } from '../ui/ActionMenu';
import type { ActivityFields } from './activityForm';
import { ACTIVITY_TYPE_OPTIONS } from './activityTypes';
import { suggestDueInstant } from './dueTimes';

const FOLLOW_UP_DAY_COUNT = 7;

interface NextStepSheetProps {
  finishedActivity: Activity;
  onPlan(defaults: Partial<ActivityFields>): void;
  onClose(): void;
}

/** Offers a follow-up with the finished activity's deal, account and owner. */
export function NextStepSheet(props: NextStepSheetProps): ReactElement {
  const { finishedActivity, onPlan, onClose } = props;
  const { dealId, dealTitle, accountId, accountName, ownerId, ownerName } = finishedActivity;
  const now = new Date();
  const dueAt = suggestDueInstant(addDaysToDate(convertToDate(now), FOLLOW_UP_DAY_COUNT), now);
  const defaults = { dealId, dealTitle, accountId, accountName, ownerId, ownerName, dueAt };

  return (
    <ActionSheet
      title={`Next step with ${accountName}?`}
      actions={[
        ...ACTIVITY_TYPE_OPTIONS.map(({ value, label, icon }) => ({
          label: `Plan a ${label.toLowerCase()}`,
          icon,
          onPress: () => onPlan({ ...defaults, type: value }),
        })),
        { label: 'Not now', icon: X, onPress: onClose },
      ]}
      onClose={onClose}
    />
  );
}
