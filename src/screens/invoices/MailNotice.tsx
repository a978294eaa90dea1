import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import type { Invoice } from '../../api/invoices';
import { Notice } from '../../components/ui/Notice';
import { useSession } from '../../context/session';

interface MailNoticeProps {
  invoice: Invoice;
  onMailAgain(): void;
}

/** Shown while the invoice's latest mail has not been delivered. */
export function MailNotice({ invoice, onMailAgain }: MailNoticeProps): ReactElement | null {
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
      actions={can('invoices:send') && [{ label: 'E-mail again', onPress: onMailAgain }]}
    />
  );
}
