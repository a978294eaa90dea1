export interface ChatRoutes {
  Chat: undefined;
}
