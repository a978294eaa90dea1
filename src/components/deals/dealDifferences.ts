import type { Deal } from '../../api/deals';
import { formatDate } from '../../utils/dates';
import { formatMoney, formatNumber } from '../../utils/numbers';

const STATUS_LABELS = { open: 'Open', won: 'Won', lost: 'Lost' };

/** One line for each thing that a member can change. */
function describeFields(deal: Deal): string[] {
  return [
    `Title: ${deal.title}`,
    `Account: ${deal.accountName}`,
    `Value: ${formatMoney(deal.value, deal.currency)}`,
    `Exchange rate: ${formatNumber(deal.rateToBase, 6)}`,
    `Stage: ${deal.stageName}`,
    `Owner: ${deal.ownerName}`,
    `Expected close: ${deal.expectedClose ? formatDate(deal.expectedClose) : 'none'}`,
    `Qualified: ${deal.isLead ? 'no' : 'yes'}`,
    `Status: ${STATUS_LABELS[deal.status]}`,
    `Notes: ${deal.note || 'none'}`,
  ];
}

/** The new values of the fields in which `current` differs from `previous`. */
export function describeDifferences(previous: Deal, current: Deal): string[] {
  const previousLines = describeFields(previous);
  return describeFields(current).filter(line => !previousLines.includes(line));
}
