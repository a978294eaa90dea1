import {
  renderFields,
  renderLines,
  renderParty,
  renderSummary,
  renderUserText,
} from './documentSections.ts';
import { createDocumentStyle } from './documentStyle.ts';
import { html, type Html } from './html.ts';
import { renderPage } from './page.ts';
import { getDocumentName, type SalesDocument } from './salesDocument.ts';

/** The state of a document, above it on the customer's page. */
export interface DocumentBanner {
  tone: 'neutral' | 'success' | 'danger';
  heading: string;
  message: string;
  pdfUrl: string | null;
}

/** Parts of the customer's page. They are not printed. */
export interface DocumentSlots {
  banner?: DocumentBanner;
  responseForm?: Html;
}

function renderBanner({ tone, heading, message, pdfUrl }: DocumentBanner): Html {
  return html`<aside class="card banner ${tone}">
    <p><strong>${heading}</strong> <span class="secondary">${message}</span></p>
    ${pdfUrl && html`<a class="button primary" href="${pdfUrl}">Download PDF</a>`}
  </aside>`;
}

function renderMasthead({ title, number, seller, logoDataUri }: SalesDocument): Html {
  const brand = logoDataUri
    ? html`<img src="${logoDataUri}" alt="${seller.name}" />`
    : html`<p class="seller-name">${seller.name}</p>`;
  return html`<header class="masthead">
    ${brand}
    <h1>${title} ${number && html`<span>${number}</span>`}</h1>
  </header>`;
}

function renderPayment({ paymentFields }: SalesDocument): Html | undefined {
  return (
    paymentFields &&
    html`<section class="payment">
      <h2>Pay by bank transfer</h2>
      <dl>${renderFields(paymentFields)}</dl>
    </section>`
  );
}

/** The one template of quotes, invoices and credit notes, for screens and for A4 paper. */
export function renderSalesDocument(document: SalesDocument, slots: DocumentSlots = {}): string {
  const { seller, buyer, coverLetter, note, watermark } = document;
  const { banner, responseForm } = slots;
  const pageTitle = `${getDocumentName(document)} · ${seller.name}`;
  const body = html`<main class="document">
    ${banner && renderBanner(banner)}
    <article class="sheet">
      ${renderMasthead(document)}
      ${watermark && html`<p class="watermark"><span>${watermark}</span></p>`}
      <div class="parties">
        ${renderParty('From', seller)} ${renderParty('To', buyer)}
        <dl class="fields">${renderFields(document.fields)}</dl>
      </div>
      ${coverLetter && html`<section>${renderUserText(coverLetter)}</section>`}
      ${renderLines(document)}
      <div class="closing">
        ${renderSummary(document)} ${renderPayment(document)}
        ${note && html`<section>${renderUserText(note)}</section>`}
      </div>
    </article>
    ${responseForm && html`<section class="card response-form">${responseForm}</section>`}
  </main>`;
  return renderPage(pageTitle, body, createDocumentStyle(pageTitle));
}
