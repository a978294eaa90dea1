import type { Feature } from '../../feature.ts';
import { documentDetailRoutes } from './routes.ts';

export const documentDetailsFeature: Feature = { routes: documentDetailRoutes };
