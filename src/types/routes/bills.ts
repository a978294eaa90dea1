export interface BillRoutes {
  Bills: undefined;
}
