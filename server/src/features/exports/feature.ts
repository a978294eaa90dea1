import type { Feature } from '../../feature.ts';
import { archiveRoutes } from './archiveRoutes.ts';
import { listExportRoutes } from './listRoutes.ts';

export const exportsFeature: Feature = { routes: [...listExportRoutes, ...archiveRoutes] };
