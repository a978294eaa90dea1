import type { Feature } from '../../feature.ts';
import { mailPasswordResetJob, removeStoredFilesJob } from './jobs.ts';
import { createPublicAuthRoutes } from './publicRoutes.ts';
import { authRoutes } from './routes.ts';

/** `features` supply the default rows of a new workspace. */
export function createAuthFeature(features: Feature[]): Feature {
  return {
    routes: [...createPublicAuthRoutes(features), ...authRoutes],
    jobs: [mailPasswordResetJob, removeStoredFilesJob],
  };
}
