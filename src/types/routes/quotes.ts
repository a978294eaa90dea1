export type QuoteView =
  'all' | 'pending' | 'draft' | 'rejected' | 'approved' | 'sent' | 'open' | 'accepted';

export interface QuoteRoutes {
  /** `quoteId` is the selection beside the list. */
  Quotes: { view?: QuoteView; quoteId?: string } | undefined;
  QuoteDetail: { quoteId: string };
  /** Edits `quoteId`, or starts a new quote for `dealId`. */
  QuoteEditor: { quoteId: string; dealId?: never } | { dealId: string; quoteId?: never };
  /** Without `templateId` it starts a new template. */
  QuoteTemplateEditor: { templateId?: string } | undefined;
}
