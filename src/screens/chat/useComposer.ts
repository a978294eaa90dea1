import { useState } from 'react';
import { createMessage } from '../../api/chat';
import { describeError } from '../../api/errorMessages';
import { requireFileWithinLimit, useFileActions } from '../../hooks/useFiles';
import { useSendRequest } from '../../hooks/useSendRequest';
import type { LocalFile } from '../../services/deviceServices';
import { useDraftText } from './useDraftText';

export interface Attachment {
  file: LocalFile;
  /** Set once the upload succeeds, so that a retry does not upload the file again. */
  fileId?: string;
}

interface ComposerState {
  text: string;
  setText(text: string): void;
  attachment: Attachment | null;
  /** From 0 to 1 while the attachment uploads. */
  uploadFraction: number | null;
  isSending: boolean;
  /** Why the last attempt to send failed, in the user's words. */
  failureMessage: string | null;
  /** Throws for a file over the size limit. */
  attachFile(file: LocalFile): void;
  removeAttachment(): void;
  /** Never rejects: a failure keeps the text and the attachment, and sets `failureMessage`. */
  sendMessage(): Promise<void>;
}

/** The attachment uploads on sending, so one that the member removes never reaches the server. */
export function useComposer(channelId: string): ComposerState {
  const sendRequest = useSendRequest();
  const { uploadFile } = useFileActions();
  const [text, setText] = useDraftText(channelId);
  const [attachment, setAttachment] = useState<Attachment | null>(null);
  const [uploadFraction, setUploadFraction] = useState<number | null>(null);
  const [isSending, setIsSending] = useState(false);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);

  async function uploadAttachment(): Promise<string | undefined> {
    if (!attachment || attachment.fileId) {
      return attachment?.fileId;
    }
    setUploadFraction(0);
    const { id: fileId } = await uploadFile(attachment.file, setUploadFraction);
    setAttachment({ ...attachment, fileId });
    return fileId;
  }

  async function sendMessage(): Promise<void> {
    setIsSending(true);
    setFailureMessage(null);
    try {
      const fileId = await uploadAttachment();
      await sendRequest(createMessage(channelId, { body: text.trim(), fileId }));
      // Keeps whatever was typed while the request ran.
      setText(current => (current.startsWith(text) ? current.slice(text.length) : current));
      setAttachment(null);
    } catch (error) {
      setFailureMessage(describeError(error));
    } finally {
      setUploadFraction(null);
      setIsSending(false);
    }
  }

  return {
    text,
    setText(newText) {
      setText(newText);
      setFailureMessage(null);
    },
    attachment,
    uploadFraction,
    isSending,
    failureMessage,
    attachFile(file) {
      requireFileWithinLimit(file);
      setAttachment({ file });
    },
    removeAttachment() {
      setAttachment(null);
      setFailureMessage(null);
    },
    sendMessage,
  };
}
