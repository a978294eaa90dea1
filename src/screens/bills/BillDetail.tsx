import { useState, type ReactElement } from 'react';
import { getBillQuery } from '../../api/bills';
import { BillFormDialog } from '../../components/bills/BillFormDialog';
import { ScrollPage } from '../../components/layout/Page';
import { QueryView } from '../../components/states/QueryView';
import { useRecordQuery } from '../../hooks/useRecordQuery';
import { BillSummaryCard } from './BillSummaryCard';
import { ReceiptCard } from './ReceiptCard';
import { SplitsCard } from './SplitsCard';

interface BillDetailProps {
  billId: string;
  onEditorOpened?(): void;
  onDeleted(): void;
}

export function BillDetail({ billId, onEditorOpened, onDeleted }: BillDetailProps): ReactElement {
  const query = useRecordQuery(getBillQuery(billId));
  const [isEditing, setIsEditing] = useState(false);

  function openEditor(): void {
    onEditorOpened?.();
    setIsEditing(true);
  }

  return (
    <QueryView query={query} subject="this bill">
      {bill => (
        <ScrollPage isPane>
          <BillSummaryCard bill={bill} onEdit={openEditor} onDeleted={onDeleted} />
          <SplitsCard bill={bill} />
          <ReceiptCard bill={bill} onEdit={openEditor} />
          {isEditing && <BillFormDialog row={bill} onClose={() => setIsEditing(false)} />}
        </ScrollPage>
      )}
    </QueryView>
  );
}
