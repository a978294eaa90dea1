import type { ReactElement } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { getChannelQuery, type Channel } from '../../api/chat';
import { QueryView } from '../../components/states/QueryView';
import { Card } from '../../components/ui/Card';
import { useTheme } from '../../context/theme';
import { useRecordQuery } from '../../hooks/useRecordQuery';
import { Composer } from './Composer';
import { MessageList } from './MessageList';

interface ConversationCardProps {
  channelId: string;
  renderHeader?: (channel: Channel) => ReactElement;
}

/** A conversation within a page. It shrinks to keep its composer above the keyboard. */
export function ConversationCard({ channelId, renderHeader }: ConversationCardProps): ReactElement {
  const { tw } = useTheme();
  const query = useRecordQuery(getChannelQuery(channelId));
  return (
    <KeyboardAvoidingView automaticOffset behavior="padding" style={tw`flex-1`}>
      <Card style={tw`flex-1`}>
        <QueryView query={query} subject="this channel">
          {channel => (
            <>
              {renderHeader?.(channel)}
              <MessageList channel={channel} />
              <View style={tw`border-t border-border p-3`}>
                <Composer channel={channel} />
              </View>
            </>
          )}
        </QueryView>
      </Card>
    </KeyboardAvoidingView>
  );
}
