import sql from 'sql-template-tag';
import type { Transaction } from '../database/transaction.ts';
import { requireRow } from '../errors.ts';
import type { Buyer, Seller } from './partySchemas.ts';

/** Needs `workspaces` in the FROM list. */
export const CURRENT_SELLER = sql`jsonb_build_object(
  'name', coalesce(nullif(workspaces.legal_name, ''), workspaces.name),
  'street', workspaces.street,
  'postalCode', workspaces.postal_code,
  'city', workspaces.city,
  'country', workspaces.country,
  'vatId', workspaces.vat_id,
  'billingEmail', workspaces.billing_email,
  'iban', workspaces.iban,
  'bic', workspaces.bic,
  'logoFileId', workspaces.logo_file_id)`;

/** Needs `accounts` in the FROM list. */
export const CURRENT_BUYER = sql`jsonb_build_object(
  'name', accounts.name,
  'street', accounts.street,
  'postalCode', accounts.postal_code,
  'city', accounts.city,
  'country', accounts.country,
  'vatId', accounts.vat_id,
  'billingEmail', accounts.billing_email,
  'buyerReference', accounts.buyer_reference)`;

export interface Parties {
  seller: Seller;
  buyer: Buyer;
}

export async function loadCurrentParties(
  transaction: Transaction,
  accountId: string,
): Promise<Parties> {
  const parties = await transaction.queryOptionalRow<Parties>(sql`
    SELECT ${CURRENT_SELLER} AS seller, ${CURRENT_BUYER} AS buyer
    FROM accounts
    JOIN workspaces ON workspaces.id = accounts.workspace_id
    WHERE accounts.id = ${accountId}`);
  return requireRow(parties, 'Account', accountId);
}
