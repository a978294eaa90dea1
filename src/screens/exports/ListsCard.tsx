import type { LucideIcon } from 'lucide-react-native';
import Building from 'lucide-react-native/icons/building-complex';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import FileText from 'lucide-react-native/icons/file-text';
import FolderKanban from 'lucide-react-native/icons/folder-kanban';
import Handshake from 'lucide-react-native/icons/handshake';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Package from 'lucide-react-native/icons/package';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import Timer from 'lucide-react-native/icons/timer';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import type { Permission } from '../../../server/src/domain/permissions.ts';
import type { ExportedList } from '../../api/exports';
import { IconButton } from '../../components/ui/Button';
import { Card, CardHeader } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { useSession } from '../../context/session';
import { useListExportAction } from '../../hooks/useExportAction';

interface ListOption {
  list: ExportedList;
  label: string;
  icon: LucideIcon;
  permission?: Permission;
}

const LIST_OPTIONS: ListOption[] = [
  { list: 'accounts', label: 'Active accounts', icon: Building },
  { list: 'contacts', label: 'Contacts', icon: Users },
  { list: 'deals', label: 'Deals', icon: Handshake, permission: 'sales:read' },
  { list: 'activities', label: 'Activities', icon: CalendarCheck },
  { list: 'quotes', label: 'Quotes', icon: FileText, permission: 'sales:read' },
  { list: 'products', label: 'Active products', icon: Package, permission: 'products:read' },
  { list: 'orders', label: 'Orders', icon: ShoppingCart, permission: 'sales:read' },
  { list: 'projects', label: 'Projects', icon: FolderKanban },
  { list: 'tasks', label: 'Tasks', icon: ListChecks },
  { list: 'time-entries', label: 'Time entries', icon: Timer },
  { list: 'invoices', label: 'Invoices', icon: ReceiptText, permission: 'invoices:read' },
  { list: 'bills', label: 'Bills and expenses', icon: Wallet },
];

function ListExportRow({ list, label, icon }: ListOption): ReactElement {
  const exportAction = useListExportAction(list);
  return (
    <ListRow
      leading={<IconTile icon={icon} tone="neutral" />}
      title={label}
      trailingControl={
        <IconButton {...exportAction} label={`Export ${label.toLowerCase()}`} variant="plain" />
      }
    />
  );
}

export function ListsCard(): ReactElement {
  const { can } = useSession();
  const options = LIST_OPTIONS.filter(({ permission }) => !permission || can(permission));
  return (
    <Card>
      <CardHeader
        title="Lists"
        subtitle="CSV files for a spreadsheet. For part of a list, filter it on its own screen and choose Export CSV there."
      />
      {options.map(option => (
        <ListExportRow key={option.list} {...option} />
      ))}
    </Card>
  );
}
