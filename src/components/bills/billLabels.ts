import Receipt from 'lucide-react-native/icons/receipt';
import Lock from 'lucide-react-native/icons/lock';
import Wallet from 'lucide-react-native/icons/wallet';
import { isBillOverdue } from '../../../server/src/domain/bills.ts';
import type { Bill, Split } from '../../api/bills';
import type { BadgeProps } from '../ui/Badge';

export const OVERHEAD_LABEL = 'Company overhead';

export const BILL_KIND_APPEARANCES = {
  bill: { label: 'Bill', paidLabel: 'Paid', icon: Receipt, tone: 'accent' },
  expense: { label: 'Expense', paidLabel: 'Reimbursed', icon: Wallet, tone: 'info' },
} as const;

export function getBillBadge(bill: Bill, today: string): BadgeProps {
  if (bill.paidDate) {
    return { label: BILL_KIND_APPEARANCES[bill.kind].paidLabel, tone: 'success' };
  }
  if (isBillOverdue(bill, today)) {
    return { label: 'Overdue', tone: 'danger' };
  }
  return { label: bill.kind === 'bill' ? 'To pay' : 'To reimburse', tone: 'warning' };
}

export function getSplitBadge({ invoiceId, billable }: Split): BadgeProps {
  if (invoiceId) {
    return { label: 'Invoiced', icon: Lock };
  }
  return billable ? { label: 'Billable', tone: 'accent' } : { label: 'Not billable' };
}

/** `Webshop relaunch` or `2 projects`; undefined when no split has a project. */
export function describeProjects({ splits }: Bill): string | undefined {
  const projectNames = [...new Set(splits.flatMap(split => split.projectName ?? []))];
  return projectNames.length > 1 ? `${projectNames.length} projects` : projectNames[0];
}
