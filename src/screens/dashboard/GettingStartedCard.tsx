import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AccountFormDialog } from '../../components/accounts/AccountFormDialog';
import { DealFormDialog } from '../../components/deals/DealFormDialog';
import { Card, CardHeader } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { useSession } from '../../context/session';
import { useTheme } from '../../context/theme';
import { useNavigator } from '../../hooks/useNavigator';
import type { CardProps } from './cardProps';
import { SET_UP_STEPS, type SetUpForm, type SetUpStep } from './setUpSteps';

/** Shown until the workspace has sent an invoice or the member's steps are done. */
export function GettingStartedCard({ dashboard: { firstUse } }: CardProps): ReactElement | null {
  const { tw } = useTheme();
  const { can } = useSession();
  const navigator = useNavigator();
  const [openForm, setOpenForm] = useState<SetUpForm>();
  const steps = SET_UP_STEPS.filter(step => can(step.permission));
  const doneCount = steps.filter(step => firstUse[step.flag]).length;
  if (firstUse.hasSentInvoice || doneCount === steps.length) {
    return null;
  }

  function renderStep(step: SetUpStep): ReactElement {
    const { flag, title, subtitle, icon } = step;
    if (firstUse[flag]) {
      const doneIcon = <IconTile icon={Check} tone="success" />;
      return <ListRow key={flag} title={title} subtitle="Done" leading={doneIcon} />;
    }
    return (
      <ListRow
        key={flag}
        title={title}
        subtitle={subtitle}
        leading={<IconTile icon={icon} />}
        hasChevron
        onPress={() => step.start({ navigator, openForm: setOpenForm })}
      />
    );
  }

  return (
    <Card>
      <CardHeader
        title="Get started"
        subtitle={`${doneCount} of ${steps.length} steps done`}
        trailing={
          <View style={tw`w-24`}>
            <ProgressBar label="Steps done" fraction={doneCount / steps.length} color="chart-4" />
          </View>
        }
      />
      {steps.map(renderStep)}
      {openForm === 'account' && <AccountFormDialog onClose={() => setOpenForm(undefined)} />}
      {openForm === 'deal' && <DealFormDialog onClose={() => setOpenForm(undefined)} />}
    </Card>
  );
}
