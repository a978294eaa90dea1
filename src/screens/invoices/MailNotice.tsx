import Clock from 'lucide-react-native/icons/clock';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import type { Invoice } from '../../api/invoices';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { useSession } from '../../context/session';
import { useTheme } from '../../context/theme';

interface MailNoticeProps {
  invoice: Invoice;
  onMailAgain(): void;
}

/** Shown while the invoice's latest mail has not been delivered. */
export function MailNotice({ invoice, onMailAgain }: MailNoticeProps): ReactElement | null {
  const { tw } = useTheme();
  const { can } = useSession();
  const { latestMail, status } = invoice;

  if (!latestMail || latestMail.status === 'delivered' || status === 'void') {
    return null;
  }
  if (latestMail.status === 'waiting') {
    return <Notice tone="info" icon={Clock} title="The e-mail is waiting to go out" />;
  }
  return (
    <Notice
      title="The e-mail wasn’t delivered"
      message="Check the address and send it again, or share the PDF yourself."
    >
      {can('invoices:send') && (
        <Button label="E-mail again" icon={Mail} onPress={onMailAgain} style={tw`self-start`} />
      )}
    </Notice>
  );
}
