import type { Feature } from '../../feature.ts';
import { mailInvitationJob } from '../invitations/jobs.ts';
import { listInvitationsByIds } from '../invitations/queries.ts';
import { invitationRoutes } from '../invitations/routes.ts';
import { invitationSchema } from '../invitations/schemas.ts';
import { listMembersByIds } from './queries.ts';
import { memberRoutes } from './routes.ts';
import { memberSchema } from './schemas.ts';

export const membersFeature: Feature = {
  routes: [...memberRoutes, ...invitationRoutes],
  jobs: [mailInvitationJob],
  syncSources: [
    {
      table: 'members',
      permission: 'workspace:use',
      schema: memberSchema,
      listByIds: listMembersByIds,
    },
    {
      table: 'invitations',
      permission: 'settings:edit',
      schema: invitationSchema,
      listByIds: listInvitationsByIds,
    },
  ],
};
