import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import type { Contact } from '../../api/contacts';
import { UserFacingError } from '../../api/errors';
import { Avatar } from '../../components/ui/Avatar';
import { PendingBadge } from '../../components/ui/Badge';
import { IconButton } from '../../components/ui/Button';
import { ListRow } from '../../components/ui/ListRow';
import { useDeviceServices } from '../../context/deviceServices';
import type { LocalRow } from '../../types/api';

interface ContactRowProps {
  contact: LocalRow<Contact>;
  subtitle: string;
  isSelected?: boolean;
  onPress(): void;
}

export function ContactRow({
  contact,
  subtitle,
  isSelected,
  onPress,
}: ContactRowProps): ReactElement {
  const { name, phone, email } = contact;
  const { sharing } = useDeviceServices();

  async function openAddress(url: string, address: string): Promise<void> {
    await sharing.openUrl(url).catch(() => {
      throw new UserFacingError(`This device has no app for ${address}.`);
    });
  }

  const callNumber = (number: string): Promise<void> =>
    openAddress(`tel:${number.replace(/\(0\)|[^\d+]/g, '')}`, number);
  const composeMail = (address: string): Promise<void> =>
    openAddress(`mailto:${address.split('@').map(encodeURIComponent).join('@')}`, address);

  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={subtitle}
      trailing={contact.isPending && <PendingBadge />}
      isSelected={isSelected}
      onPress={onPress}
      trailingControl={
        <>
          {phone ? (
            <IconButton
              icon={Phone}
              label={`Call ${name}`}
              variant="plain"
              onPress={() => callNumber(phone)}
            />
          ) : null}
          {email ? (
            <IconButton
              icon={Mail}
              label={`E-mail ${name}`}
              variant="plain"
              onPress={() => composeMail(email)}
            />
          ) : null}
        </>
      }
    />
  );
}
