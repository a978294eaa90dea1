import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import type { Activity } from '../../api/activities';
import { useSession } from '../../context/session';
import { useDiscardConfirmation } from '../../hooks/useForm';
import { useNavigator } from '../../hooks/useNavigator';
import { Button } from '../ui/Button';

interface OpenLinkButtonProps {
  activity: Activity;
  /** Closes the form that holds the button. */
  onClose(): void;
}

/** Leaves an activity's form for its deal, else its account. */
export function OpenLinkButton({ activity, onClose }: OpenLinkButtonProps): ReactElement | null {
  const { can } = useSession();
  const navigator = useNavigator();
  const { dirty } = useFormikContext();
  const confirmDiscard = useDiscardConfirmation();
  const { accountId } = activity;
  const dealId = can('sales:read') ? activity.dealId : null;

  async function openLink(): Promise<void> {
    if (dirty && !(await confirmDiscard())) {
      return;
    }
    onClose();
    if (dealId) {
      navigator.navigate('DealDetail', { dealId });
    } else if (accountId) {
      navigator.navigate('AccountDetail', { accountId });
    }
  }

  if (!accountId) {
    return null;
  }
  return (
    <Button
      label={dealId ? 'Open deal' : 'Open account'}
      icon={ArrowUpRight}
      variant="tinted"
      onPress={openLink}
    />
  );
}
