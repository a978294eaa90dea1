import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/theme';
import { joinParts } from '../../utils/text';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import type { BoardItem, BoardProps } from './types';

export const CARD_GAP = 10;

interface CardProps<Item extends BoardItem> {
  board: BoardProps<Item>;
  item: Item;
}

export function CardContent<Item extends BoardItem>(props: CardProps<Item>): ReactElement {
  const { board, item } = props;
  const { tw } = useTheme();
  const subtitle = board.getCardSubtitle?.(item);
  return (
    <View style={tw`gap-2 p-3`}>
      <View style={tw`pr-7`}>
        <Text variant="strong" numberOfLines={3}>
          {board.getCardTitle(item)}
        </Text>
        {subtitle ? (
          <Text variant="caption" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {board.renderCardBody(item)}
    </View>
  );
}

export function BoardCard<Item extends BoardItem>(
  props: CardProps<Item> & { onRequestMove(): void },
): ReactElement {
  const { board, item, onRequestMove } = props;
  const { tw } = useTheme();
  const title = board.getCardTitle(item);
  return (
    <Card style={{ marginBottom: CARD_GAP }}>
      <Touchable
        label={joinParts([title, board.getCardSubtitle?.(item)], ', ')}
        onPress={() => board.onOpenCard(item)}
      >
        <CardContent board={board} item={item} />
      </Touchable>
      {board.onMoveCard && (
        <Touchable
          label={`Move ${title} to…`}
          onPress={onRequestMove}
          style={tw`absolute right-0 top-0 h-11 w-11 items-center justify-center`}
        >
          <Icon icon={ArrowRightLeft} size={14} />
        </Touchable>
      )}
    </Card>
  );
}
