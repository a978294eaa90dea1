import Check from 'lucide-react-native/icons/check';
import FileCheck from 'lucide-react-native/icons/file-check';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { MAX_NOTE_LENGTH } from '../../../server/src/domain/limits.ts';
import { approveQuote, rejectQuote, type Quote } from '../../api/quotes';
import { FieldFrame } from '../../components/forms/Field';
import { Button } from '../../components/ui/Button';
import { Input } from '../../components/ui/Input';
import { Notice } from '../../components/ui/Notice';
import { useFeedback } from '../../context/feedback';
import { useTheme } from '../../context/theme';
import { useSendRequest } from '../../hooks/useSendRequest';

interface ReviewPanelProps {
  quote: Quote;
  onStarted?(): void;
}

/** A manager's decision. Renders nothing unless the quote is pending, but keeps the revision. */
export function ReviewPanel({ quote, onStarted }: ReviewPanelProps): ReactElement | null {
  const { tw } = useTheme();
  const { showToast } = useFeedback();
  const sendRequest = useSendRequest();
  const isPending = quote.status === 'pending';
  // Fixed when first shown: a background refetch must not swap in an unread revision.
  const [openedRevision, setOpenedRevision] = useState<number | null>(null);
  if (isPending && openedRevision === null) {
    setOpenedRevision(quote.revision);
  }
  const revision = openedRevision ?? quote.revision;
  const [comment, setComment] = useState('');
  const [wasRejectPressed, setWasRejectPressed] = useState(false);
  const isCommentMissing = comment.trim() === '';
  const error = wasRejectPressed && isCommentMissing ? 'Say what should change.' : undefined;

  async function sendApproval(): Promise<void> {
    onStarted?.();
    await sendRequest(approveQuote(quote.id, { revision, comment }));
    showToast(`${quote.number} approved`);
  }

  async function sendRejection(): Promise<void> {
    onStarted?.();
    setWasRejectPressed(true);
    if (!isCommentMissing) {
      await sendRequest(rejectQuote(quote.id, { revision, comment }));
      showToast(`${quote.number} rejected`);
    }
  }

  if (!isPending) {
    return null;
  }
  if (revision !== quote.revision) {
    return (
      <Notice
        tone="warning"
        title="This quote changed after you opened it"
        message="The new version is shown here. Read it before you decide."
      >
        <Button
          label="Review again"
          onPress={() => setOpenedRevision(quote.revision)}
          style={tw`self-start`}
        />
      </Notice>
    );
  }
  return (
    <Notice tone="accent" icon={FileCheck} title={`${quote.submitterName} asks for your approval`}>
      <FieldFrame label="Comment" error={error}>
        <Input
          label="Comment"
          placeholder="Needed only when you reject"
          value={comment}
          maxLength={MAX_NOTE_LENGTH}
          hasError={Boolean(error)}
          onChangeText={text => {
            setComment(text);
            onStarted?.();
          }}
        />
      </FieldFrame>
      <View style={tw`flex-row gap-2 pt-1`}>
        <Button label="Reject" icon={X} onPress={sendRejection} style={tw`flex-1`} />
        <Button
          label="Approve"
          icon={Check}
          variant="primary"
          onPress={sendApproval}
          style={tw`flex-1`}
        />
      </View>
    </Notice>
  );
}
