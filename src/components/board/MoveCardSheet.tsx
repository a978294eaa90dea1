import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import type { ReactElement } from 'react';
import { useFeedback } from '../../context/feedback';
import { ActionSheet } from '../ui/ActionMenu';
import { getInsertPosition } from './geometry';
import type { BoardColumn, BoardItem, BoardProps } from './types';

interface MoveCardSheetProps<Item extends BoardItem> {
  board: BoardProps<Item>;
  /** The column that holds `item`, and its cards. */
  column: BoardColumn;
  items: Item[];
  item: Item;
  onClose(): void;
}

/** The alternative to dragging. */
export function MoveCardSheet<Item extends BoardItem>(
  props: MoveCardSheetProps<Item>,
): ReactElement {
  const { board, column, items, item, onClose } = props;
  const { showToast } = useFeedback();
  const columnIndex = board.columns.findIndex(({ id }) => id === column.id);

  async function appendToColumn(target: BoardColumn): Promise<void> {
    await board.onMoveCard?.(item, { column: target, ...getInsertPosition([], 0) });
    showToast(`Moved to ${target.title}`);
  }

  const columnActions = board.columns.map(
    (target, index) =>
      index !== columnIndex && {
        label: target.title,
        icon: index < columnIndex ? ArrowLeft : ArrowRight,
        onPress: () => appendToColumn(target),
      },
  );
  const topAction = items[0]?.id !== item.id && {
    label: `Top of ${column.title}`,
    icon: ArrowUpToLine,
    onPress: () => board.onMoveCard?.(item, { column, ...getInsertPosition(items, 0) }),
  };
  return (
    <ActionSheet
      title={`Move ${board.getCardTitle(item)} to…`}
      actions={[...columnActions, topAction]}
      onClose={onClose}
    />
  );
}
