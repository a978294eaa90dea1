import sql from 'sql-template-tag';
import { combineConditions, createSearchPattern } from '../../database/fragments.ts';
import { createPage, type Page, type PageRequest, type Sortable } from '../../database/paging.ts';
import type { Transaction } from '../../database/transaction.ts';
import { requireRow } from '../../errors.ts';
import type { LineTable } from '../lines/queries.ts';
import type { QuoteTemplate } from './schemas.ts';

export const TEMPLATE_LINES: LineTable = {
  table: 'quote_template_lines',
  parentColumn: 'template_id',
};

type TemplateFields = Omit<QuoteTemplate, 'defaultLines'>;

// Decimals are cast to text, because JSON numbers would be parsed as floating point.
const SELECT_TEMPLATES = sql`
  SELECT id, name, cover_letter, validity_days, lower(name) AS sort_key,
    (SELECT coalesce(jsonb_agg(jsonb_build_object(
        'id', id,
        'productId', product_id,
        'description', description,
        'qty', qty::text,
        'unit', unit,
        'unitPrice', unit_price::text,
        'vatPct', vat_pct::text,
        'vatExemptionReason', vat_exemption_reason) ORDER BY position), '[]')
      FROM quote_template_lines
      WHERE template_id = quote_templates.id) AS default_lines
  FROM quote_templates`;

export async function listQuoteTemplates(
  transaction: Transaction,
  { search, cursor, limit }: PageRequest & { search?: string },
): Promise<Page<QuoteTemplate>> {
  const rows = await transaction.queryRows<Sortable<QuoteTemplate>>(sql`
    ${SELECT_TEMPLATES}
    WHERE ${combineConditions([
      search && sql`name ILIKE ${createSearchPattern(search)}`,
      cursor && sql`(lower(name), id) > (${cursor.sortKey}, ${cursor.id})`,
    ])}
    ORDER BY lower(name), id
    LIMIT ${limit + 1}`);
  return createPage(rows, limit);
}

export function listQuoteTemplatesByIds(
  transaction: Transaction,
  ids: string[],
): Promise<QuoteTemplate[]> {
  return transaction.queryRows(sql`${SELECT_TEMPLATES} WHERE id = ANY(${ids})`);
}

export async function getQuoteTemplate(
  transaction: Transaction,
  templateId: string,
): Promise<QuoteTemplate> {
  const [template] = await listQuoteTemplatesByIds(transaction, [templateId]);
  return requireRow(template, 'Quote template', templateId);
}

export async function insertQuoteTemplate(
  transaction: Transaction,
  { id, name, coverLetter, validityDays }: TemplateFields,
): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO quote_templates (id, name, cover_letter, validity_days)
    VALUES (${id}, ${name}, ${coverLetter}, ${validityDays})`);
}

export async function updateQuoteTemplate(
  transaction: Transaction,
  { id, name, coverLetter, validityDays }: TemplateFields,
): Promise<void> {
  await transaction.execute(sql`
    UPDATE quote_templates
    SET name = ${name}, cover_letter = ${coverLetter}, validity_days = ${validityDays}
    WHERE id = ${id}`);
}

export async function deleteQuoteTemplate(
  transaction: Transaction,
  templateId: string,
): Promise<void> {
  await getQuoteTemplate(transaction, templateId);
  await transaction.execute(sql`DELETE FROM quote_templates WHERE id = ${templateId}`);
}
