import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/theme';
import { joinParts } from '../../utils/text';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  leading?: ReactNode;
  /** Amounts and badges, inside the pressable area. */
  trailing?: ReactNode;
  /** Controls of their own, outside the pressable area. */
  leadingControl?: ReactNode;
  trailingControl?: ReactNode;
  onPress?: () => unknown;
  isSelected?: boolean;
  hasChevron?: boolean;
  /** Omits the line above the row, for the first row of a card. */
  isFirst?: boolean;
}

export function ListRow(props: ListRowProps): ReactElement {
  const { title, subtitle, leadingControl, trailingControl, onPress } = props;
  const { tw } = useTheme();
  const contentStyle = tw.style(
    'min-h-15 flex-1 flex-row items-center gap-3 py-2.5',
    leadingControl ? 'pl-0' : 'pl-4',
    trailingControl ? 'pr-2' : 'pr-4',
  );
  const content = (
    <>
      {props.leading}
      <View style={tw`flex-1`}>
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {props.trailing}
      {props.hasChevron && <Icon icon={ChevronRight} size={16} />}
    </>
  );

  return (
    <View
      style={tw.style(
        'flex-row items-center border-border',
        !props.isFirst && 'border-t',
        Boolean(props.isSelected) && 'bg-accent-tint',
      )}
    >
      {leadingControl ? <View style={tw`px-1`}>{leadingControl}</View> : null}
      {onPress ? (
        <Touchable
          label={joinParts([title, subtitle], ', ')}
          onPress={onPress}
          style={contentStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {trailingControl ? (
        <View style={tw`flex-row items-center gap-1 pr-2`}>{trailingControl}</View>
      ) : null}
    </View>
  );
}
