import Building from 'lucide-react-native/icons/building-complex';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import type { BoardLink } from '../../api/boards';
import { getContactListQuery } from '../../api/contacts';
import type { Project } from '../../api/projects';
import { MissingDataView } from '../../components/states/QueryView';
import { StateMessage } from '../../components/states/StateMessage';
import { SHARING_LABEL } from '../../components/tasks/taskLabels';
import { Card } from '../../components/ui/Card';
import { Dialog } from '../../components/ui/Dialog';
import { Text } from '../../components/ui/Text';
import { useNavigator } from '../../hooks/useNavigator';
import { usePagedQuery, type PagedState } from '../../hooks/usePagedQuery';
import { ContactAccessRow } from './ContactAccessRow';

interface ShareBoardDialogProps {
  project: Project;
  accountId: string;
  links: PagedState<BoardLink>;
  onClose(): void;
}

export function ShareBoardDialog(props: ShareBoardDialogProps): ReactElement {
  const { project, accountId, links, onClose } = props;
  const navigator = useNavigator();
  const contacts = usePagedQuery(getContactListQuery({ accountId }));

  function openAccount(): void {
    onClose();
    navigator.navigate('AccountDetail', { accountId });
  }

  function renderContacts(): ReactElement {
    if (!contacts.data || !links.data) {
      const query = contacts.data ? links : contacts;
      return <MissingDataView query={query} subject="who has access" skeletonRowCount={2} />;
    }
    if (contacts.data.length === 0) {
      return (
        <StateMessage
          icon={Users}
          title="No contacts yet"
          message="Add a contact to the account, then invite them here."
          action={{ label: 'Open account', icon: Building, onPress: openAccount }}
        />
      );
    }
    return (
      <Card>
        {contacts.data.map((contact, index) => (
          <ContactAccessRow
            key={contact.id}
            project={project}
            contact={contact}
            link={links.data?.find(({ contactId }) => contactId === contact.id)}
            isFirst={index === 0}
          />
        ))}
      </Card>
    );
  }

  return (
    <Dialog title="Share the board" subtitle={project.accountName ?? undefined} onClose={onClose}>
      <Text color="secondary">
        Each contact gets a personal link to comment on, add and move cards. It shows only the cards
        with “{SHARING_LABEL}” on, and never hours, money, files or chat.
      </Text>
      {renderContacts()}
    </Dialog>
  );
}
