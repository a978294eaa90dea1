import type { ReactElement } from 'react';
import { useSession } from '../../context/session';
import { useNavigator } from '../../hooks/useNavigator';
import { formatWholeMoney } from '../../utils/numbers';
import type { CardProps } from './cardProps';
import { TopProjectsCard } from './TopProjectsCard';

export function ReadyToInvoiceCard({ dashboard, currency }: CardProps): ReactElement | null {
  const navigator = useNavigator();
  const { can } = useSession();
  if (!dashboard.readyToInvoice) {
    return null;
  }
  const { topProjects, projectCount } = dashboard.readyToInvoice;

  function openProjectWork(projectId: string): void {
    if (can('invoices:edit')) {
      navigator.navigate('InvoiceCreator', { projectId });
    } else {
      navigator.navigate('Time', { projectId, billable: 'true', uninvoiced: 'true' });
    }
  }

  return (
    <TopProjectsCard
      title="Uninvoiced time"
      subtitle="By project, before VAT"
      projectCount={projectCount}
      emptyMessage="Billable hours show here until they are on an invoice."
      rows={topProjects.map(({ id, name, net }) => ({
        key: id,
        label: name,
        value: Number(net),
        valueText: formatWholeMoney(net, currency),
        onPress: () => openProjectWork(id),
      }))}
    />
  );
}
