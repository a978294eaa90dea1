import type { Feature } from '../../feature.ts';
import { columnRoutes } from './columnRoutes.ts';
import { listBoardLinksByIds } from './linkQueries.ts';
import { linkRoutes } from './linkRoutes.ts';
import { boardLinkMailJob } from './mailJob.ts';
import { pageRoutes } from './pageRoutes.ts';
import { boardLinkSchema } from './schemas.ts';

export const boardsFeature: Feature = {
  routes: [...columnRoutes, ...linkRoutes, ...pageRoutes],
  syncSources: [
    {
      table: 'board_links',
      permission: 'workspace:use',
      schema: boardLinkSchema,
      listByIds: listBoardLinksByIds,
    },
  ],
  jobs: [boardLinkMailJob],
};
