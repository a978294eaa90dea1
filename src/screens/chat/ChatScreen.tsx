import type { ReactElement } from 'react';
import { ChannelBrowser } from './ChannelBrowser';

export function ChatScreen(): ReactElement {
  return <ChannelBrowser />;
}
