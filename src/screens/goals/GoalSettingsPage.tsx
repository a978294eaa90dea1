import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { getMonth } from '../../../server/src/domain/periods.ts';
import { UserFacingError } from '../../api/errors';
import { copyGoals, getGoalListQuery, type Goal } from '../../api/goals';
import { Button } from '../../components/ui/Button';
import { useFeedback } from '../../context/feedback';
import { useTheme } from '../../context/theme';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useSendRequest } from '../../hooks/useSendRequest';
import { useToday } from '../../hooks/useToday';
import { formatDate } from '../../utils/dates';
import { formatCount } from '../../utils/numbers';
import { GoalFormDialog } from './GoalFormDialog';
import { GoalListCard } from './GoalListCard';
import { shiftMonth } from './months';

export function GoalSettingsPage(): ReactElement {
  const { tw } = useTheme();
  const { showToast } = useFeedback();
  const sendRequest = useSendRequest();
  const [month, setMonth] = useState(getMonth(useToday()));
  const [openForm, setOpenForm] = useState<{ row?: Goal }>();
  const goals = usePagedQuery(getGoalListQuery({ period: month }));
  const previousMonth = shiftMonth(month, -1);
  const previousMonthName = formatDate(previousMonth, 'MMMM');

  async function copyPreviousGoals(): Promise<void> {
    const { createdCount } = await sendRequest(copyGoals(previousMonth, month));
    if (createdCount === 0) {
      throw new UserFacingError(`${previousMonthName} has no goals that this month lacks.`);
    }
    showToast(`${formatCount(createdCount, 'goal')} copied`);
  }

  return (
    <>
      <GoalListCard
        month={month}
        query={goals}
        onChangeMonth={setMonth}
        onOpen={row => setOpenForm({ row })}
      >
        <View style={tw`flex-row flex-wrap gap-3 border-t border-border p-3`}>
          <Button
            label={`Copy ${previousMonthName}`}
            icon={Copy}
            onPress={copyPreviousGoals}
            style={tw`grow`}
          />
          <Button
            label="New goal"
            icon={Plus}
            variant="primary"
            onPress={() => setOpenForm({})}
            style={tw`grow`}
          />
        </View>
      </GoalListCard>
      {openForm && (
        <GoalFormDialog row={openForm.row} month={month} onClose={() => setOpenForm(undefined)} />
      )}
    </>
  );
}
