import type { IntegrationCategory } from '../../domain/integrations.ts';
import type { BodyFormat, Integration } from './schemas.ts';

export type CatalogEntry = Pick<Integration, 'name' | 'category' | 'reach' | 'format'>;

/** Apps that accept the request at an incoming webhook of their own. */
function defineDirectApps(
  category: IntegrationCategory,
  format: BodyFormat,
  names: string[],
): CatalogEntry[] {
  return names.map(name => ({ name, category, reach: 'direct', format }));
}

/** Apps whose destination is a workflow in an automation service, which then calls the app. */
function defineAutomatedApps(category: IntegrationCategory, names: string[]): CatalogEntry[] {
  return names.map(name => ({ name, category, reach: 'automation', format: 'event' }));
}

/** Copied into each new workspace. A migration adds a later entry to existing workspaces. */
export const CATALOG: CatalogEntry[] = [
  ...defineDirectApps('chat', 'text', [
    'Google Chat',
    'Mattermost',
    'Rocket.Chat',
    'Slack',
    'Zulip',
  ]),
  ...defineDirectApps('chat', 'discord', ['Discord']),
  ...defineDirectApps('chat', 'adaptiveCard', ['Microsoft Teams']),
  ...defineDirectApps('automation', 'event', [
    'IFTTT',
    'Make',
    'n8n',
    'Pipedream',
    'Power Automate',
    'Workato',
    'Zapier',
    'Zoho Flow',
  ]),
  ...defineDirectApps('accounting', 'event', ['Odoo']),
  ...defineAutomatedApps('accounting', [
    'FreeAgent',
    'FreshBooks',
    'QuickBooks Online',
    'Sage Accounting',
    'Wave',
    'Xero',
    'Zoho Books',
  ]),
  ...defineAutomatedApps('payments', ['GoCardless', 'PayPal', 'Shopify', 'Stripe', 'WooCommerce']),
  ...defineAutomatedApps('marketing', [
    'ActiveCampaign',
    'Brevo',
    'HubSpot',
    'Mailchimp',
    'Pipedrive',
    'Salesforce',
    'Typeform',
  ]),
  ...defineAutomatedApps('support', ['Freshdesk', 'Help Scout', 'Intercom', 'Zendesk']),
  ...defineAutomatedApps('projects', [
    'Asana',
    'ClickUp',
    'GitHub',
    'GitLab',
    'Jira',
    'monday.com',
    'Trello',
  ]),
  ...defineAutomatedApps('documents', [
    'Box',
    'DocuSign',
    'Dropbox',
    'Google Drive',
    'Notion',
    'OneDrive',
  ]),
  ...defineAutomatedApps('calendar', [
    'Calendly',
    'Gmail',
    'Google Calendar',
    'Microsoft Outlook',
    'Zoom',
  ]),
  ...defineDirectApps('data', 'event', ['Airtable', 'Budibase', 'NocoDB', 'Retool']),
  ...defineAutomatedApps('data', ['Google Sheets', 'Microsoft Excel']),
];
