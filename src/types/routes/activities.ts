export interface ActivityRoutes {
  Activities: undefined;
}
