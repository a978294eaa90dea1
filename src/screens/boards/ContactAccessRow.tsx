import Link from 'lucide-react-native/icons/link';
import Mail from 'lucide-react-native/icons/mail';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import {
  createBoardLink,
  createBoardUrl,
  deleteBoardLink,
  mailBoardLink,
  type BoardLink,
} from '../../api/boards';
import type { Contact } from '../../api/contacts';
import type { Project } from '../../api/projects';
import { ActionMenu } from '../../components/ui/ActionMenu';
import { Avatar } from '../../components/ui/Avatar';
import { Button } from '../../components/ui/Button';
import { ListRow } from '../../components/ui/ListRow';
import { useDeviceServices } from '../../context/deviceServices';
import { useFeedback } from '../../context/feedback';
import { useSendRequest } from '../../hooks/useSendRequest';
import { joinParts } from '../../utils/text';

const MAIL_STATUS_TEXTS = {
  waiting: 'Sending the e-mail',
  delivered: 'E-mail sent',
  failed: 'The e-mail wasn’t delivered',
};

interface ContactAccessRowProps {
  project: Project;
  contact: Contact;
  link: BoardLink | undefined;
  isFirst: boolean;
}

export function ContactAccessRow(props: ContactAccessRowProps): ReactElement {
  const { project, contact, link, isFirst } = props;
  const { name, email } = contact;
  const { sharing } = useDeviceServices();
  const { askConfirmation, showToast } = useFeedback();
  const sendRequest = useSendRequest();

  async function mailLink(): Promise<void> {
    const { id } = await sendRequest(createBoardLink(project.id, contact.id));
    await sendRequest(mailBoardLink(id));
    showToast(`Invitation on its way to ${name}`);
  }

  async function shareLink(): Promise<void> {
    const { id } = await sendRequest(createBoardLink(project.id, contact.id));
    const { url } = await sendRequest(createBoardUrl(id));
    await sharing.shareLink(url, project.name);
  }

  async function revokeLink(linkId: string): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: `Revoke access for ${name}?`,
      message: 'Every link they were given stops working at once. Their comments and cards stay.',
      confirmLabel: 'Revoke',
      isDestructive: true,
    });
    if (isConfirmed) {
      await sendRequest(deleteBoardLink(linkId));
      showToast('Access revoked');
    }
  }

  const actions = [
    {
      label: link ? 'Send the link again' : 'Invite by e-mail',
      icon: Mail,
      disabledReason: email ? undefined : 'This contact has no e-mail address.',
      onPress: mailLink,
    },
    { label: 'Share link', icon: Link, onPress: shareLink },
    link && {
      label: 'Revoke access',
      icon: UserX,
      isDestructive: true,
      onPress: () => revokeLink(link.id),
    },
  ];
  const accessText =
    link && joinParts(['Has access', link.mailStatus && MAIL_STATUS_TEXTS[link.mailStatus]]);

  return (
    <ListRow
      isFirst={isFirst}
      leading={<Avatar name={name} />}
      title={name}
      subtitle={accessText ?? email ?? 'No e-mail address'}
      trailingControl={
        <>
          {!link && (
            <Button label="Invite" variant="tinted" onPress={email ? mailLink : shareLink} />
          )}
          <ActionMenu title={name} label={`Link options for ${name}`} actions={actions} isPlain />
        </>
      }
    />
  );
}
