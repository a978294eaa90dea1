import type { Feature } from '../../feature.ts';
import { listContactsByIds } from './queries.ts';
import { contactRoutes } from './routes.ts';
import { contactSchema } from './schemas.ts';

export const contactsFeature: Feature = {
  routes: contactRoutes,
  syncSources: [
    {
      table: 'contacts',
      permission: 'workspace:use',
      schema: contactSchema,
      listByIds: listContactsByIds,
    },
  ],
};
