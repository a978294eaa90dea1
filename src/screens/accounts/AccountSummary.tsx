import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import type { Account } from '../../api/accounts';
import { VAT_EXEMPTION_LABELS } from '../../components/accounts/accountForm';
import { AccountFormDialog } from '../../components/accounts/AccountFormDialog';
import { RecordHeader } from '../../components/records/RecordHeader';
import { ActionMenu } from '../../components/ui/ActionMenu';
import { Avatar } from '../../components/ui/Avatar';
import { Badge, PendingBadge } from '../../components/ui/Badge';
import { IconButton } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Facts, type Fact } from '../../components/ui/Facts';
import { useSession } from '../../context/session';
import { useTheme } from '../../context/theme';
import type { LocalRow, Schemas } from '../../types/api';
import { formatCount, formatNumber } from '../../utils/numbers';
import { getCountryName } from '../../utils/regions';
import { joinParts } from '../../utils/text';
import { useAccountActions } from './useAccountActions';

function getAccountFacts(account: Account, workspace: Schemas['Workspace']): Fact[] {
  const { street, postalCode, city, country, vatExemptionReason } = account;
  const addressLines = [
    street,
    joinParts([postalCode, city], ' '),
    country && getCountryName(country),
  ];
  const vatRate = `${formatNumber(account.defaultVatPct ?? workspace.defaultVatPct)}%`;
  return [
    { label: 'Billing address', value: joinParts(addressLines, '\n') },
    { label: 'Billing e-mail', value: account.billingEmail },
    { label: 'VAT ID', value: account.vatId },
    {
      label: 'Payment terms',
      value: formatCount(account.paymentTermDays ?? workspace.paymentTermDays, 'day'),
    },
    {
      label: 'VAT rate',
      value: joinParts([vatRate, vatExemptionReason && VAT_EXEMPTION_LABELS[vatExemptionReason]]),
    },
    { label: 'Currency', value: account.currency },
    { label: 'Buyer reference', value: account.buyerReference },
  ];
}

export function AccountSummary({
  account,
  onDeleted,
}: {
  account: LocalRow<Account>;
  onDeleted(): void;
}): ReactElement {
  const { tw } = useTheme();
  const { can, workspace } = useSession();
  const actions = useAccountActions(account, onDeleted);
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Card style={tw`gap-4 p-4`}>
      <RecordHeader
        name={account.name}
        leading={<Avatar name={account.name} size={44} />}
        badges={
          <>
            {account.archived && <Badge label="Archived" />}
            {account.isPending && <PendingBadge />}
          </>
        }
        controls={
          can('accounts:edit') && (
            <>
              <IconButton icon={Pencil} label="Edit account" onPress={() => setIsEditing(true)} />
              <ActionMenu title={account.name} label="Account actions" actions={actions} />
            </>
          )
        }
      />
      <Facts facts={getAccountFacts(account, workspace)} />
      {isEditing && <AccountFormDialog row={account} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}
