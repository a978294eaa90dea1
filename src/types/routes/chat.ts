export interface ChatRoutes {
  Chat: undefined;
  Channel: { channelId: string };
}
