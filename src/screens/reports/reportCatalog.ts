import type { LucideIcon } from 'lucide-react-native';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Banknote from 'lucide-react-native/icons/banknote';
import Building from 'lucide-react-native/icons/building-complex';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Gauge from 'lucide-react-native/icons/gauge';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReportName } from '../../../server/src/domain/reports.ts';
import type { Tone } from '../../theme/palette';

export const REPORT_GROUPS = ['Looking ahead', 'Invoices', 'Projects and people'] as const;

export interface ReportDescription {
  title: string;
  group: (typeof REPORT_GROUPS)[number];
  summary: string;
  /** How to read the figures; shown with the chart. */
  basis: string;
  emptyMessage: string;
  icon: LucideIcon;
  tone: Tone;
  /** The report shows the state on the period's last day. */
  isSnapshot?: boolean;
}

export const REPORT_CATALOG: Record<ReportName, ReportDescription> = {
  forecast: {
    title: 'Invoicing forecast',
    group: 'Looking ahead',
    summary: 'What you can expect to invoice in the coming months',
    basis: 'Before VAT. Uninvoiced work is spread evenly until each project ends.',
    emptyMessage: 'Scheduled and recurring invoices and uninvoiced project work show here.',
    icon: CalendarClock,
    tone: 'accent',
  },
  'cash-flow': {
    title: 'Cash flow',
    group: 'Looking ahead',
    summary: 'Money in and out, and the balance that it leaves',
    basis: 'With VAT. Anything overdue is expected today.',
    emptyMessage: 'Payments, open invoices, bills and fixed costs show here.',
    icon: ArrowDownUp,
    tone: 'success',
  },
  receivables: {
    title: 'Receivables by age',
    group: 'Invoices',
    summary: 'Who owes you, and for how long',
    basis: 'Open balances with VAT, after payments and credit notes.',
    emptyMessage: 'No invoice was waiting for payment on this day.',
    icon: Hourglass,
    tone: 'danger',
    isSnapshot: true,
  },
  'income-by-month': {
    title: 'Income by month',
    group: 'Invoices',
    summary: 'What you invoiced and what was paid',
    basis: 'Before VAT, less credit notes. An invoice counts as paid once it is paid in full.',
    emptyMessage: 'Invoices show here once they are sent.',
    icon: ChartColumn,
    tone: 'accent',
  },
  'income-by-account': {
    title: 'Income by account',
    group: 'Invoices',
    summary: 'Invoiced and paid, customer by customer',
    basis: 'Before VAT, less credit notes.',
    emptyMessage: 'Accounts show here once you have invoiced them.',
    icon: Building,
    tone: 'info',
  },
  profitability: {
    title: 'Project profitability',
    group: 'Projects and people',
    summary: 'Income against cost, project by project',
    basis: 'Before VAT. Whole-project figures of the projects that ran in this period.',
    emptyMessage: 'Customer projects that ran in this period show here.',
    icon: TrendingUp,
    tone: 'success',
  },
  utilization: {
    title: 'Utilization',
    group: 'Projects and people',
    summary: 'How much of the team’s time goes to customers',
    basis: 'Hours on customer projects against capacity, up to today.',
    emptyMessage: 'Nobody worked here in this period.',
    icon: Gauge,
    tone: 'info',
  },
  payroll: {
    title: 'Payroll hours',
    group: 'Projects and people',
    summary: 'Hours, time off and expenses to reimburse',
    basis: 'Tracked hours. Days off leave out weekends and holidays.',
    emptyMessage: 'Nobody worked here in this period.',
    icon: Banknote,
    tone: 'warning',
  },
};
