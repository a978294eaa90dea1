import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FileText from 'lucide-react-native/icons/file-text';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import type { Bill } from '../../api/bills';
import { createDownloadRequest } from '../../api/files';
import { Button } from '../../components/ui/Button';
import { Card, CardHeader } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { useTheme } from '../../context/theme';
import { useFileActions, useImageUri } from '../../hooks/useFiles';
import { useEditRestriction } from './useBillActions';

function StoredReceipt({ bill, fileId }: { bill: Bill; fileId: string }): ReactElement {
  const { tw } = useTheme();
  const { shareDownload } = useFileActions();
  const imageUri = useImageUri(bill.receiptContentType?.startsWith('image/') ? fileId : null);
  const name = bill.receiptName ?? 'receipt';
  return (
    <>
      <ListRow
        leading={<IconTile icon={FileText} tone="neutral" size={36} />}
        title={name}
        trailingControl={
          <Button
            label="Open"
            icon={Share}
            variant="link"
            onPress={() => shareDownload(createDownloadRequest(fileId), name)}
          />
        }
      />
      {imageUri ? (
        <View style={tw`border-t border-border bg-surface-muted p-4`}>
          <Image
            source={{ uri: imageUri }}
            alt={`Receipt from ${bill.supplier}`}
            resizeMode="contain"
            style={tw`h-96 w-full`}
          />
        </View>
      ) : null}
    </>
  );
}

export function ReceiptCard({ bill, onEdit }: { bill: Bill; onEdit(): void }): ReactElement {
  const { receiptFileId, receiptName } = bill;
  const editRestriction = useEditRestriction(bill);
  return (
    <Card>
      <CardHeader
        title="Receipt"
        subtitle={receiptName ? undefined : 'None attached'}
        trailing={
          !receiptName && (
            <Button
              label="Add receipt"
              icon={Paperclip}
              variant="link"
              disabledReason={editRestriction}
              onPress={onEdit}
            />
          )
        }
      />
      {receiptFileId ? <StoredReceipt bill={bill} fileId={receiptFileId} /> : null}
      {receiptName && !receiptFileId ? (
        <ListRow
          leading={<IconTile icon={CloudUpload} tone="warning" size={36} />}
          title={receiptName}
          subtitle="Kept on this device until it is uploaded"
        />
      ) : null}
    </Card>
  );
}
