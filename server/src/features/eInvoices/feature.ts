import type { Feature } from '../../feature.ts';
import { eInvoiceRoutes } from './routes.ts';

export const eInvoicesFeature: Feature = { routes: eInvoiceRoutes };
