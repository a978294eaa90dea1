import { formatQuantity } from '../domain/quantity.ts';
import {
  calculateDocumentTotals,
  calculateLineAmounts,
  VAT_EXEMPTION_REASONS,
  type VatExemptionReason,
} from '../domain/totals.ts';
import { formatCountry, formatMoney, formatPercent } from './formatting.ts';
import { html, type Html } from './html.ts';
import type { DocumentField, DocumentLine, DocumentParty, SalesDocument } from './salesDocument.ts';

const EXEMPTION_TEXTS: Record<VatExemptionReason, { label: string; statement: string }> = {
  reverse_charge: {
    label: 'Reverse charge',
    statement: 'Reverse charge: the customer accounts for the VAT on the marked lines.',
  },
  exempt: { label: 'Exempt from VAT', statement: 'The lines marked as exempt carry no VAT.' },
};

export function renderUserText(text: string): Html {
  return html`<p class="user-text">${text}</p>`;
}

export function renderFields(fields: DocumentField[]): Html[] {
  return fields
    .filter(field => field.value)
    .map(
      field =>
        html`<div>
          <dt>${field.label}</dt>
          <dd>${field.value}</dd>
        </div>`,
    );
}

export function renderParty(heading: string, party: DocumentParty): Html {
  const detailLines = [
    party.street,
    [party.postalCode, party.city].filter(Boolean).join(' '),
    party.country && formatCountry(party.country),
    party.vatId && `VAT ID ${party.vatId}`,
    party.email,
  ];
  return html`<section>
    <h2>${heading}</h2>
    <p><strong>${party.name}</strong></p>
    ${renderUserText(detailLines.filter(Boolean).join('\n'))}
  </section>`;
}

function renderLine(line: DocumentLine, currency: string): Html {
  const exemption = line.vatExemptionReason && EXEMPTION_TEXTS[line.vatExemptionReason];
  return html`<tr>
    <td>
      ${renderUserText(line.description)}
      ${exemption && html`<p class="secondary">${exemption.label}</p>`}
    </td>
    <td>${formatQuantity(line)}</td>
    <td>${formatMoney(line.unitPrice, currency)}</td>
    <td>${formatPercent(line.vatPct)}</td>
    <td>${formatMoney(calculateLineAmounts(line, currency).net, currency)}</td>
  </tr>`;
}

export function renderLines({ lines, currency }: SalesDocument): Html {
  return html`<table class="lines">
    <thead>
      <tr>
        <th scope="col">Description</th>
        <th scope="col">Qty</th>
        <th scope="col">Price</th>
        <th scope="col">VAT</th>
        <th scope="col">Net</th>
      </tr>
    </thead>
    <tbody>
      ${lines.map(line => renderLine(line, currency))}
    </tbody>
  </table>`;
}

export function renderSummary({ lines, currency, settlementFields = [] }: SalesDocument): Html {
  const totals = calculateDocumentTotals(lines, currency);
  const vatFields = totals.vatSubtotals
    .toSorted((first, second) => Number(second.vatPct) - Number(first.vatPct))
    .map(subtotal => ({
      label: `VAT ${formatPercent(subtotal.vatPct)} of ${formatMoney(subtotal.net, currency)}`,
      value: formatMoney(subtotal.vat, currency),
    }));
  const exemptionReasons = VAT_EXEMPTION_REASONS.filter(reason =>
    lines.some(line => line.vatExemptionReason === reason),
  );
  return html`<section class="summary">
    <div class="exemptions secondary">
      ${exemptionReasons.map(reason => html`<p>${EXEMPTION_TEXTS[reason].statement}</p>`)}
    </div>
    <div class="totals">
      <dl class="fields">
        ${renderFields([{ label: 'Net', value: formatMoney(totals.net, currency) }, ...vatFields])}
      </dl>
      <p class="total">Total ${currency} <strong>${formatMoney(totals.total, currency)}</strong></p>
      <dl class="fields">${renderFields(settlementFields)}</dl>
    </div>
  </section>`;
}
