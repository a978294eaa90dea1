export interface QuoteRoutes {
  Quotes: undefined;
  QuoteDetail: { quoteId: string };
}
