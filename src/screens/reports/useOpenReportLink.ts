import type { DateRange } from '../../../server/src/domain/periods.ts';
import type { ReportLink } from '../../api/reports';
import { useNavigator } from '../../hooks/useNavigator';

/** A member's link opens their time in the report's period. */
export function useOpenReportLink({ from, to }: DateRange): (link: ReportLink) => void {
  const navigator = useNavigator();
  return ({ type, id }) => {
    switch (type) {
      case 'account':
        return navigator.navigate('AccountDetail', { accountId: id });
      case 'bill':
        return navigator.navigate('BillDetail', { billId: id });
      case 'invoice':
        return navigator.navigate('InvoiceDetail', { invoiceId: id });
      case 'member':
        return navigator.navigate('Time', { memberId: id, from, to });
      case 'project':
        return navigator.navigate('ProjectDetail', { projectId: id, tab: 'Finances' });
    }
  };
}
