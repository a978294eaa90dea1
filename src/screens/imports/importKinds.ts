import type { LucideIcon } from 'lucide-react-native';
import Building from 'lucide-react-native/icons/building';
import Coins from 'lucide-react-native/icons/coins';
import FolderKanban from 'lucide-react-native/icons/folder-kanban';
import Handshake from 'lucide-react-native/icons/handshake';
import Package from 'lucide-react-native/icons/package';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Timer from 'lucide-react-native/icons/timer';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ImportKind } from '../../../server/src/domain/imports.ts';
import type { ParameterlessRouteName } from '../../types/navigation';
import { formatCount } from '../../utils/numbers';

interface KindDescription {
  label: string;
  singular: string;
  icon: LucideIcon;
  sources: string;
  /** The list that shows the imported records. */
  route: ParameterlessRouteName;
}

export const KIND_DESCRIPTIONS: Record<ImportKind, KindDescription> = {
  accounts: {
    label: 'Accounts',
    singular: 'account',
    icon: Building,
    sources: 'From Salesforce, HubSpot, Pipedrive or a spreadsheet',
    route: 'Accounts',
  },
  contacts: {
    label: 'Contacts',
    singular: 'contact',
    icon: UserRound,
    sources: 'From Google Contacts, your CRM or a spreadsheet',
    route: 'Accounts',
  },
  deals: {
    label: 'Deals',
    singular: 'deal',
    icon: Handshake,
    sources: 'From Salesforce, HubSpot, Pipedrive or a spreadsheet',
    route: 'Pipelines',
  },
  products: {
    label: 'Products',
    singular: 'product',
    icon: Package,
    sources: 'A price list, with stock if you follow it',
    route: 'Products',
  },
  projects: {
    label: 'Projects',
    singular: 'project',
    icon: FolderKanban,
    sources: 'With their accounts, rates, budgets and dates',
    route: 'Projects',
  },
  timeEntries: {
    label: 'Time entries',
    singular: 'time entry',
    icon: Timer,
    sources: 'A detailed report from Toggl, Clockify or Harvest',
    route: 'Time',
  },
  invoices: {
    label: 'Earlier invoices',
    singular: 'earlier invoice',
    icon: ReceiptText,
    sources: 'With their own numbers, dates and paid amounts',
    route: 'Invoices',
  },
  rates: {
    label: 'Exchange rates',
    singular: 'exchange rate',
    icon: Coins,
    sources: 'The European Central Bank’s files or your own list',
    route: 'ExchangeRates',
  },
};

export function getPluralName(kind: ImportKind): string {
  return KIND_DESCRIPTIONS[kind].label.toLowerCase();
}

export function formatRecordCount(kind: ImportKind, count: number): string {
  return formatCount(count, KIND_DESCRIPTIONS[kind].singular, getPluralName(kind));
}
