import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { MAX_BOARD_COLUMN_COUNT } from '../../../server/src/domain/boards.ts';
import { updateBoardColumn, type BoardColumn } from '../../api/boards';
import { Button, IconButton } from '../../components/ui/Button';
import { Dialog } from '../../components/ui/Dialog';
import { IconTile } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { useSendRequest } from '../../hooks/useSendRequest';
import { ColumnFormDialog } from './ColumnFormDialog';

interface ColumnsDialogProps {
  projectId: string;
  columns: BoardColumn[];
  onClose(): void;
}

export function ColumnsDialog({ projectId, columns, onClose }: ColumnsDialogProps): ReactElement {
  const sendRequest = useSendRequest();
  const [openForm, setOpenForm] = useState<{ column?: BoardColumn } | null>(null);
  const isFull = columns.length >= MAX_BOARD_COLUMN_COUNT;
  const addButton = (
    <Button
      label="Add column"
      icon={Plus}
      disabledReason={isFull ? `A board has at most ${MAX_BOARD_COLUMN_COUNT} columns.` : undefined}
      onPress={() => setOpenForm({})}
    />
  );

  return (
    <Dialog title="Columns" width={460} footer={addButton} onClose={onClose} isBare>
      <ScrollView>
        {columns.map((column, index) => (
          <ListRow
            key={column.id}
            isFirst={index === 0}
            leading={<IconTile icon={Pencil} tone="neutral" />}
            title={column.name}
            subtitle={column.marksDone ? 'Cards here are done' : null}
            onPress={() => setOpenForm({ column })}
            trailingControl={
              <>
                <IconButton
                  icon={ArrowUp}
                  label={`Move ${column.name} earlier`}
                  variant="plain"
                  disabledReason={index === 0 ? 'This is the first column.' : undefined}
                  onPress={() => sendRequest(updateBoardColumn(column.id, { order: index - 1 }))}
                />
                <IconButton
                  icon={ArrowDown}
                  label={`Move ${column.name} later`}
                  variant="plain"
                  disabledReason={
                    index === columns.length - 1 ? 'This is the last column.' : undefined
                  }
                  onPress={() => sendRequest(updateBoardColumn(column.id, { order: index + 1 }))}
                />
              </>
            }
          />
        ))}
      </ScrollView>
      {openForm && (
        <ColumnFormDialog
          projectId={projectId}
          column={openForm.column}
          otherColumns={columns.filter(({ id }) => id !== openForm.column?.id)}
          onClose={() => setOpenForm(null)}
        />
      )}
    </Dialog>
  );
}
