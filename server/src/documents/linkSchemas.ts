import { z } from 'zod';

export const linkParamsSchema = z.object({ token: z.string() });

export const documentLinkSchema = z
  .object({ url: z.string().describe('Opens the document without a session.') })
  .meta({ id: 'DocumentLink' });
