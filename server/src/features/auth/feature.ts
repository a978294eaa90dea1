import type { Feature } from '../../feature.ts';
import { createAuthRoutes } from './routes.ts';

/** `features` supply the default rows of a new workspace. */
export function createAuthFeature(features: Feature[]): Feature {
  return { routes: createAuthRoutes(features) };
}
