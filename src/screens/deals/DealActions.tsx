import BadgeCheck from 'lucide-react-native/icons/badge-check';
import FolderKanban from 'lucide-react-native/icons/folder-kanban';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trophy from 'lucide-react-native/icons/trophy';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { reopenDeal, updateDeal, winDeal, type Deal } from '../../api/deals';
import { Button } from '../../components/ui/Button';
import { useSession } from '../../context/session';
import { useTheme } from '../../context/theme';
import { useLayout } from '../../hooks/useLayout';
import { useNavigator } from '../../hooks/useNavigator';
import { useSaveChange } from '../../hooks/useSaveChange';
import { useToday } from '../../hooks/useToday';
import type { Action } from '../../types/action';

export type DealDialog = 'lose' | 'convert';

interface DealActionsProps {
  deal: Deal;
  onOpenDialog(dialog: DealDialog): void;
}

/** The deal's next step as the primary button, beside the way to close or reopen it. */
export function DealActions({ deal, onOpenDialog }: DealActionsProps): ReactElement {
  const { tw } = useTheme();
  const { isCompact } = useLayout();
  const canEdit = useSession().can('sales:edit');
  const navigator = useNavigator();
  const saveChange = useSaveChange();
  const today = useToday();

  function getPrimaryAction(): Action | false {
    const { projectId, status, isLead } = deal;
    if (status === 'won' && projectId) {
      const onPress = (): void => navigator.navigate('ProjectDetail', { projectId });
      return { label: 'Open project', icon: FolderKanban, onPress };
    }
    if (!canEdit || status === 'lost') {
      return false;
    }
    if (status === 'won') {
      return {
        label: 'Start project',
        icon: FolderKanban,
        onPress: () => onOpenDialog('convert'),
      };
    }
    if (isLead) {
      const change = updateDeal(deal, { isLead: false });
      return { label: 'Qualify', icon: BadgeCheck, onPress: () => saveChange(change, 'Qualified') };
    }
    const change = winDeal(deal, today);
    return { label: 'Mark won', icon: Trophy, onPress: () => saveChange(change, 'Marked as won') };
  }

  const primaryAction = getPrimaryAction();
  const secondaryAction: Action =
    deal.status === 'open'
      ? { label: 'Mark lost', icon: X, onPress: () => onOpenDialog('lose') }
      : {
          label: 'Reopen',
          icon: RotateCcw,
          onPress: () => saveChange(reopenDeal(deal), 'Reopened'),
        };
  const buttonStyle = isCompact && tw`shrink grow`;

  return (
    <View style={tw`flex-row gap-2.5`}>
      {canEdit && <Button {...secondaryAction} style={buttonStyle} />}
      {primaryAction && <Button variant="primary" {...primaryAction} style={buttonStyle} />}
    </View>
  );
}
