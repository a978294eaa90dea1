import type { Feature } from '../../feature.ts';
import { listChannelsByIds } from './channelQueries.ts';
import { channelRoutes } from './channelRoutes.ts';
import { createNewsChannel } from './channelService.ts';
import { listMessagesByIds, SELECT_ATTACHED_FILE_IDS } from './messageQueries.ts';
import { messageRoutes } from './messageRoutes.ts';
import { channelSchema, channelStateSchema, messageSchema } from './schemas.ts';
import { listChannelStatesByIds } from './stateQueries.ts';

export const chatFeature: Feature = {
  routes: [...channelRoutes, ...messageRoutes],
  syncSources: [
    {
      table: 'channels',
      permission: 'workspace:use',
      schema: channelSchema,
      listByIds: listChannelsByIds,
    },
    {
      table: 'channel_states',
      permission: 'workspace:use',
      schema: channelStateSchema,
      listByIds: listChannelStatesByIds,
    },
    {
      table: 'messages',
      permission: 'workspace:use',
      schema: messageSchema,
      listByIds: listMessagesByIds,
    },
  ],
  fileOwners: [{ selectReadableFileIds: () => SELECT_ATTACHED_FILE_IDS }],
  createDefaults: createNewsChannel,
};
