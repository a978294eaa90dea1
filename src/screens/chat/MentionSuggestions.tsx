import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { getMemberListQuery } from '../../api/members';
import { Avatar } from '../../components/ui/Avatar';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useSession } from '../../context/session';
import { useTheme } from '../../context/theme';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { completeMention, getMentionSearch, isMentionPrefix } from './mentionInput';

const MAX_SUGGESTION_COUNT = 12;

interface MentionSuggestionsProps {
  text: string;
  onComplete(completedText: string): void;
}

/** One row, so that it fits between the keyboard and the messages on a phone. */
export function MentionSuggestions(props: MentionSuggestionsProps): ReactElement | null {
  const { text, onComplete } = props;
  const { tw } = useTheme();
  const { member } = useSession();
  const memberQuery = getMemberListQuery({ active: 'true', search: getMentionSearch(text) });
  const { data: members = [] } = usePagedQuery(memberQuery, { keepsPreviousData: true });
  const suggestions = members
    .filter(({ id, name }) => id !== member.id && isMentionPrefix(text, name))
    .slice(0, MAX_SUGGESTION_COUNT);

  if (suggestions.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={tw`grow-0`}
      contentContainerStyle={tw`gap-2`}
    >
      {suggestions.map(({ id, name }) => (
        <Touchable
          key={id}
          label={`Mention ${name}`}
          onPress={() => onComplete(completeMention(text, name))}
          style={tw`min-h-11 flex-row items-center gap-2 rounded-full border border-border pl-1.5 pr-3.5`}
        >
          <Avatar name={name} size={30} />
          <Text variant="strong">{name}</Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}
