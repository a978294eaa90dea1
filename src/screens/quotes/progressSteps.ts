import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import FileCheck from 'lucide-react-native/icons/file-check';
import Handshake from 'lucide-react-native/icons/handshake';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import X from 'lucide-react-native/icons/x';
import { getQuoteState } from '../../../server/src/domain/quotes.ts';
import type { Quote } from '../../api/quotes';
import type { Tone } from '../../theme/palette';
import { formatDate, formatInstant } from '../../utils/dates';
import { joinParts } from '../../utils/text';

export interface ProgressStep {
  title: string;
  caption: string;
  icon: LucideIcon;
  tone: Tone;
}

function describeEvent(personName: string | null, instant: string | null): string {
  return joinParts([personName, instant && formatInstant(instant)]);
}

function buildDraftStep(quote?: Quote): ProgressStep {
  if (!quote?.submittedAt) {
    return { title: 'Draft', caption: 'You are here', icon: Pencil, tone: 'accent' };
  }
  const caption = describeEvent(quote.submitterName, quote.submittedAt);
  return { title: 'Submitted', caption, icon: Pencil, tone: 'success' };
}

function buildApprovalStep(quote?: Quote): ProgressStep {
  if (!quote || quote.status === 'draft') {
    return { title: 'Approval', caption: 'A manager reviews it', icon: FileCheck, tone: 'neutral' };
  }
  if (quote.status === 'pending') {
    return { title: 'Approval', caption: 'Waiting for a manager', icon: FileCheck, tone: 'accent' };
  }
  const caption = describeEvent(quote.approverName, quote.reviewedAt);
  return quote.status === 'rejected'
    ? { title: 'Rejected', caption, icon: X, tone: 'danger' }
    : { title: 'Approved', caption, icon: FileCheck, tone: 'success' };
}

function buildSendingStep(accountName: string, quote?: Quote): ProgressStep {
  if (quote?.sentDate) {
    const recipients = quote.recipientEmails.join(', ') || 'Not e-mailed';
    const caption = joinParts([recipients, formatDate(quote.sentDate)]);
    return { title: 'Sent', caption, icon: Send, tone: 'success' };
  }
  const tone = quote?.status === 'approved' ? 'accent' : 'neutral';
  return { title: 'Sending', caption: `${accountName} gets a link`, icon: Send, tone };
}

function buildAnswerStep(quote: Quote, today: string): ProgressStep {
  const validUntil = formatDate(quote.validUntil);
  const response = joinParts([
    describeEvent(quote.responderName, quote.respondedAt),
    quote.responseRecorderName && `recorded by ${quote.responseRecorderName}`,
  ]);
  switch (getQuoteState(quote, today)) {
    case 'accepted':
      return { title: 'Accepted', caption: response, icon: Handshake, tone: 'success' };
    case 'declined':
      return { title: 'Declined', caption: response, icon: X, tone: 'danger' };
    case 'expired':
      return {
        title: 'Expired',
        caption: `No answer by ${validUntil}`,
        icon: CalendarX,
        tone: 'neutral',
      };
    case 'withdrawn':
      return {
        title: 'Withdrawn',
        caption: 'The offer no longer stands',
        icon: Ban,
        tone: 'neutral',
      };
    default:
      return {
        title: 'Customer’s answer',
        caption: `Open until ${validUntil}`,
        icon: Handshake,
        tone: 'accent',
      };
  }
}

/** `quote` is undefined before the first save. */
export function buildProgressSteps(
  quote: Quote | undefined,
  accountName: string,
  today: string,
): ProgressStep[] {
  const steps = [
    buildDraftStep(quote),
    buildApprovalStep(quote),
    buildSendingStep(accountName, quote),
  ];
  return quote?.sentDate ? [...steps, buildAnswerStep(quote, today)] : steps;
}
