export interface SearchRoutes {
  Search: undefined;
}
