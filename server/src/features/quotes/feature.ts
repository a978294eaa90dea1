import type { Feature } from '../../feature.ts';
import { quoteMailJob } from '../quoteDocuments/mailJob.ts';
import { quoteDocumentRoutes } from '../quoteDocuments/routes.ts';
import { listQuoteTemplatesByIds } from '../quoteTemplates/queries.ts';
import { quoteTemplateRoutes } from '../quoteTemplates/routes.ts';
import { quoteTemplateSchema } from '../quoteTemplates/schemas.ts';
import { createDefaultQuoteTemplate } from '../quoteTemplates/service.ts';
import { listQuotesByIds } from './listQueries.ts';
import { quoteRoutes } from './routes.ts';
import { quoteListItemSchema } from './schemas.ts';

export const quotesFeature: Feature = {
  routes: [...quoteRoutes, ...quoteDocumentRoutes, ...quoteTemplateRoutes],
  syncSources: [
    {
      table: 'quotes',
      permission: 'sales:read',
      schema: quoteListItemSchema,
      listByIds: listQuotesByIds,
    },
    {
      table: 'quote_templates',
      permission: 'sales:read',
      schema: quoteTemplateSchema,
      listByIds: listQuoteTemplatesByIds,
    },
  ],
  jobs: [quoteMailJob],
  createDefaults: createDefaultQuoteTemplate,
};
