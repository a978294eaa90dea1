import Columns from 'lucide-react-native/icons/columns-3';
import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { getBoardLinkListQuery, type BoardColumn } from '../../api/boards';
import type { Project } from '../../api/projects';
import { Button } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { useTheme } from '../../context/theme';
import { useLayout } from '../../hooks/useLayout';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { ColumnsDialog } from './ColumnsDialog';
import { ShareBoardDialog } from './ShareBoardDialog';

interface BoardToolbarProps {
  project: Project;
  columns: BoardColumn[];
}

export function BoardToolbar({ project, columns }: BoardToolbarProps): ReactElement {
  const { accountId, status } = project;
  const { tw } = useTheme();
  const { isCompact } = useLayout();
  const [openDialog, setOpenDialog] = useState<'columns' | 'sharing' | null>(null);
  const links = usePagedQuery(getBoardLinkListQuery(project.id));
  const canShare = accountId !== null && status !== 'archived';
  const contactNames = canShare ? links.data?.map(link => link.contactName).join(', ') : '';
  const closeDialog = (): void => setOpenDialog(null);

  return (
    <View style={tw`flex-row items-center gap-2`}>
      <View style={tw`flex-1 flex-row items-center gap-2 pl-1`}>
        {contactNames !== undefined && (
          <>
            <Icon icon={contactNames ? Eye : Lock} size={16} />
            <Text color="secondary" numberOfLines={1} style={tw`flex-1`}>
              {contactNames ? `Shared with ${contactNames}` : 'Only your team sees this board'}
            </Text>
          </>
        )}
      </View>
      <Button
        label="Edit columns"
        icon={Columns}
        isLabelHidden={isCompact}
        onPress={() => setOpenDialog('columns')}
      />
      {canShare && (
        <Button
          label="Share with customer"
          icon={UserPlus}
          isLabelHidden={isCompact}
          onPress={() => setOpenDialog('sharing')}
        />
      )}
      {openDialog === 'columns' && (
        <ColumnsDialog projectId={project.id} columns={columns} onClose={closeDialog} />
      )}
      {openDialog === 'sharing' && canShare && (
        <ShareBoardDialog
          project={project}
          accountId={accountId}
          links={links}
          onClose={closeDialog}
        />
      )}
    </View>
  );
}
