import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../components/ui/Avatar';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useSession } from '../../context/session';
import { useTheme } from '../../context/theme';
import { useLayout } from '../../hooks/useLayout';

interface RowNameProps {
  name: string;
  description: string;
  hasAvatar: boolean;
  onAllocate(): void;
}

export function RowName({ name, description, hasAvatar, onAllocate }: RowNameProps): ReactElement {
  const { tw } = useTheme();
  const { isCompact } = useLayout();
  const canAllocate = useSession().can('allocations:edit');
  const style = tw`flex-1 flex-row items-start gap-2.5 py-2.5 pl-3 pr-2`;
  const content = (
    <>
      {hasAvatar && !isCompact && <Avatar name={name} />}
      <View style={tw`flex-1`}>
        <Text variant="strong" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" numberOfLines={2}>
          {description}
        </Text>
      </View>
    </>
  );
  return canAllocate ? (
    <Touchable label={`New allocation for ${name}`} onPress={onAllocate} style={style}>
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
}
