import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Project } from '../../api/projects';
import { Avatar } from '../../components/ui/Avatar';
import { Text } from '../../components/ui/Text';
import { useTheme } from '../../context/theme';

const MAX_AVATAR_COUNT = 3;

export function TeamAvatars({ team }: Pick<Project, 'team'>): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row items-center gap-0.5`}>
      {team.slice(0, MAX_AVATAR_COUNT).map(member => (
        <Avatar key={member.id} name={member.name} size={26} />
      ))}
      {team.length > MAX_AVATAR_COUNT && (
        <Text variant="label" style={tw`ml-0.5`}>
          +{team.length - MAX_AVATAR_COUNT}
        </Text>
      )}
    </View>
  );
}
