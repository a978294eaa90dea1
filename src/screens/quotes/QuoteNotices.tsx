import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactElement } from 'react';
import type { Quote } from '../../api/quotes';
import { Notice } from '../../components/ui/Notice';

/** The manager's comment, until the quote is sent. */
export function ReviewCommentNotice({ quote }: { quote: Quote }): ReactElement | null {
  const { comment, approverName, status, sentDate } = quote;
  if (!comment || sentDate) {
    return null;
  }
  const isApproved = status === 'approved';
  return (
    <Notice
      tone={isApproved ? 'success' : 'warning'}
      icon={MessageSquare}
      title={`${approverName} ${isApproved ? 'approved this quote' : 'asked for changes'}`}
      message={comment}
    />
  );
}

/** What others have said about the quote, and a mail that has not been delivered. */
export function QuoteNotices({ quote }: { quote: Quote }): ReactElement {
  const { customerResponse, responderName, responseComment } = quote;
  const mailStatus = quote.status === 'sent' && !customerResponse && quote.mailStatus;
  const isAccepted = customerResponse === 'accepted';
  return (
    <>
      <ReviewCommentNotice quote={quote} />
      {customerResponse && (
        <Notice
          tone={isAccepted ? 'success' : 'warning'}
          icon={isAccepted ? CircleCheck : CircleX}
          title={`${responderName} ${customerResponse} this quote`}
          message={responseComment ?? undefined}
        />
      )}
      {mailStatus === 'waiting' && (
        <Notice tone="info" icon={Clock} title="The e-mail is waiting to go out" />
      )}
      {mailStatus === 'failed' && (
        <Notice
          title="The e-mail wasn’t delivered"
          message="Check the address and e-mail it again, or share the link yourself."
        />
      )}
    </>
  );
}
