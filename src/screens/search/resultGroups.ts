import type { LucideIcon } from 'lucide-react-native';
import Building from 'lucide-react-native/icons/building-complex';
import FolderKanban from 'lucide-react-native/icons/folder-kanban';
import Handshake from 'lucide-react-native/icons/handshake';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import UserRound from 'lucide-react-native/icons/user-round';
import type { SearchResults } from '../../api/search';
import type { BadgeProps } from '../../components/ui/Badge';
import type { Tone } from '../../theme/palette';
import { formatMoney } from '../../utils/numbers';
import { joinParts } from '../../utils/text';

export interface Result {
  id: string;
  title: string;
  subtitle: string | null;
  badge?: BadgeProps;
  /** The id of the record that opens, when it is not the result's own. */
  targetId?: string;
}

export interface ResultGroup {
  title: string;
  icon: LucideIcon;
  tone: Tone;
  targetType: 'account' | 'deal' | 'project' | 'task' | 'invoice';
  results: Result[];
}

/** A record in its ordinary state (open, active, sent) has no badge. */
const BADGES_BY_STATUS: Partial<Record<string, BadgeProps>> = {
  archived: { label: 'Archived' },
  done: { label: 'Done', tone: 'success' },
  won: { label: 'Won', tone: 'success' },
  lost: { label: 'Lost', tone: 'danger' },
  scheduled: { label: 'Scheduled', tone: 'accent' },
  paid: { label: 'Paid', tone: 'success' },
  void: { label: 'Void' },
};

/** The groups that have results, in display order. */
export function buildResultGroups(results: SearchResults): ResultGroup[] {
  const groups: ResultGroup[] = [
    {
      title: 'Accounts',
      icon: Building,
      tone: 'accent',
      targetType: 'account',
      results: results.accounts.map(({ id, name, city, archived }) => ({
        id,
        title: name,
        subtitle: city,
        badge: archived ? BADGES_BY_STATUS.archived : undefined,
      })),
    },
    {
      title: 'Contacts',
      icon: UserRound,
      tone: 'accent',
      targetType: 'account',
      results: results.contacts.map(({ id, name, email, accountId, accountName }) => ({
        id,
        title: name,
        subtitle: joinParts([accountName, email]),
        targetId: accountId,
      })),
    },
    {
      title: 'Deals',
      icon: Handshake,
      tone: 'success',
      targetType: 'deal',
      results: results.deals.map(({ id, title, accountName, value, currency, status }) => ({
        id,
        title,
        subtitle: joinParts([accountName, formatMoney(value, currency)]),
        badge: BADGES_BY_STATUS[status],
      })),
    },
    {
      title: 'Projects',
      icon: FolderKanban,
      tone: 'info',
      targetType: 'project',
      results: results.projects.map(({ id, name, accountName, status }) => ({
        id,
        title: name,
        subtitle: accountName ?? 'Internal',
        badge: BADGES_BY_STATUS[status],
      })),
    },
    {
      title: 'Tasks',
      icon: ListChecks,
      tone: 'info',
      targetType: 'task',
      results: results.tasks.map(({ id, title, projectName, done }) => ({
        id,
        title,
        subtitle: projectName,
        badge: done ? BADGES_BY_STATUS.done : undefined,
      })),
    },
    {
      title: 'Invoices',
      icon: ReceiptText,
      tone: 'neutral',
      targetType: 'invoice',
      results: results.invoices.map(({ id, number, accountName, total, currency, status }) => ({
        id,
        title: number ?? 'Draft invoice',
        subtitle: joinParts([accountName, formatMoney(total, currency)]),
        badge: BADGES_BY_STATUS[status],
      })),
    },
  ];
  return groups.filter(group => group.results.length > 0);
}
