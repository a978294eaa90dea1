import { useEffect, useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { createRequiredContext } from './createRequiredContext';

const TOAST_DURATIONS_MS = { success: 2500, error: 6000 };

export interface Toast {
  message: string;
  kind: keyof typeof TOAST_DURATIONS_MS;
}

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface Feedback {
  showToast(message: string, kind?: Toast['kind']): void;
  /** Resolves with true when the user agrees. */
  askConfirmation(confirmation: Confirmation): Promise<boolean>;
  /** Makes `hostId` the host that shows feedback, until the returned function is called. */
  registerHost(hostId: string): () => void;
}

interface FeedbackState {
  toast: Toast | null;
  confirmation: (Confirmation & { answer(isConfirmed: boolean): void }) | null;
  activeHostId: string | undefined;
}

const [FeedbackContext, useFeedback] = createRequiredContext<Feedback>('Feedback');
const [FeedbackStateContext, useFeedbackState] =
  createRequiredContext<FeedbackState>('FeedbackState');
export { useFeedback, useFeedbackState };

export function FeedbackProvider({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  const [confirmation, setConfirmation] = useState<FeedbackState['confirmation']>(null);
  const [hostIds, setHostIds] = useState<string[]>([]);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATIONS_MS[toast.kind]);
    return () => clearTimeout(timer);
  }, [toast]);

  const feedback = useMemo<Feedback>(
    () => ({
      showToast: (message, kind = 'success') => setToast({ message, kind }),
      askConfirmation: question =>
        new Promise(resolve => {
          setConfirmation({
            ...question,
            answer(isConfirmed) {
              setConfirmation(null);
              resolve(isConfirmed);
            },
          });
        }),
      registerHost(hostId) {
        setHostIds(ids => [...ids, hostId]);
        return () => setHostIds(ids => ids.filter(id => id !== hostId));
      },
    }),
    [],
  );

  return (
    <FeedbackContext value={feedback}>
      <FeedbackStateContext value={{ toast, confirmation, activeHostId: hostIds.at(-1) }}>
        {children}
      </FeedbackStateContext>
    </FeedbackContext>
  );
}
