import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/theme';
import { useLayout } from '../../hooks/useLayout';
import { Text } from '../ui/Text';

const MAX_INLINE_NAME_LENGTH = 24;

interface RecordHeaderProps {
  name: string;
  caption?: string;
  leading: ReactNode;
  badges: ReactNode;
  controls: ReactNode;
}

/** A record's name between its picture and its controls. On a phone a long name goes below them. */
export function RecordHeader(props: RecordHeaderProps): ReactElement {
  const { name, caption, leading, badges, controls } = props;
  const { tw } = useTheme();
  const isStacked = useLayout().isCompact && name.length > MAX_INLINE_NAME_LENGTH;
  const title = (
    <View>
      <View style={tw`flex-row flex-wrap items-center gap-x-2.5 gap-y-1`}>
        <Text variant="title" role="heading" style={tw`shrink`}>
          {name}
        </Text>
        {badges}
      </View>
      {caption ? (
        <Text variant="caption" selectable>
          {caption}
        </Text>
      ) : null}
    </View>
  );
  return (
    <View style={tw`gap-2.5`}>
      <View style={tw`flex-row items-center gap-2.5`}>
        {leading}
        <View style={tw`flex-1`}>{!isStacked && title}</View>
        {controls}
      </View>
      {isStacked && title}
    </View>
  );
}
