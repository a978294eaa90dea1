import type { Integration } from '../../../server/src/features/integrations/schemas.ts';
import type { DemoContext } from './context.ts';

const ENABLED_APP_NAMES = ['Slack', 'Xero', 'Zapier'];

/** Sets no destination, so that a development server sends nothing. */
export async function seedIntegrations({ clients }: DemoContext): Promise<void> {
  const { items } = await clients.aino.get<{ items: Integration[] }>('/integrations');
  for (const { id } of items.filter(({ name }) => ENABLED_APP_NAMES.includes(name))) {
    await clients.aino.patch(`/integrations/${id}`, { enabled: true });
  }
}
