export interface ImportRoutes {
  Import: { kind?: string } | undefined;
}
