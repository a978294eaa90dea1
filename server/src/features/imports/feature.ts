import type { Feature } from '../../feature.ts';
import { importRoute } from './routes.ts';

export const importsFeature: Feature = { routes: [importRoute] };
