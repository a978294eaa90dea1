import { Html } from './html.ts';

const LAYOUT_STYLE = `
  .document { max-width: 860px; margin: 0 auto; padding: 32px 16px 48px; font-size: 14px;
    font-variant-numeric: tabular-nums; }
  .document p, .document dl, .document dd, .document h2 { margin: 0; }
  .sheet { position: relative; padding: 48px; border: 1px solid #EAE4D9; border-radius: 16px;
    background: #FFFFFF; }
  .sheet > * + *, .closing > * + * { margin-top: 28px; }
  .sheet h2, .lines th { color: #6B6254; font-size: 11px; font-weight: 700;
    letter-spacing: 0.06em; text-transform: uppercase; }
  .sheet h2 { margin-bottom: 6px; }
  .user-text { white-space: pre-line; unicode-bidi: plaintext; }

  .banner { display: flex; flex-wrap: wrap; gap: 12px 24px; align-items: center;
    justify-content: space-between; margin-bottom: 16px; }
  .banner strong { display: block; font-size: 22px; font-weight: 800; line-height: 1.3; }
  .banner.success strong { color: #2F6F43; }
  .banner.danger strong { color: #B03A20; }
  .response-form { margin-top: 16px; }
  .response-form form { display: grid; gap: 14px; }
  .response-form label { display: grid; gap: 6px; font-weight: 600; }
  .response-form input, .response-form textarea { font-weight: 400; }
  .response-form .error { color: #B03A20; }
  .response-form .actions { display: flex; flex-wrap: wrap; gap: 12px; }

  .masthead { display: flex; gap: 24px; align-items: center; justify-content: space-between;
    padding-bottom: 24px; border-bottom: 2px solid #A5661A; }
  .masthead img { max-width: min(220px, 45%); max-height: 64px; object-fit: contain; }
  .masthead .seller-name { font-size: 20px; font-weight: 800; line-height: 1.25; }
  .masthead h1 { flex-shrink: 0; max-width: 55%; margin: 0; font-size: 28px; font-weight: 800;
    text-align: right; }
  .masthead h1 span { display: block; color: #8A531B; font-size: 16px; font-weight: 600; }

  .parties { display: grid; grid-template-columns: 1fr 1fr 1.25fr; gap: 20px 28px; }
  .fields div { display: flex; gap: 16px; justify-content: space-between; padding: 1px 0; }
  .fields dt { flex-shrink: 0; color: #6B6254; }
  .fields dd { font-weight: 600; text-align: right; }

  .lines { width: 100%; border-collapse: collapse; }
  .lines th, .lines td { padding: 10px 12px; text-align: right; vertical-align: top;
    white-space: nowrap; }
  .lines th { background: #F9F6F0; }
  .lines td { border-bottom: 1px solid #EAE4D9; }
  .lines tr > :first-child { width: 100%; text-align: left; white-space: normal; }
  .lines td:last-child { font-weight: 600; }
  .lines .secondary { font-size: 12px; }

  .summary { display: grid; grid-template-columns: 1fr minmax(300px, auto); gap: 20px 32px; }
  .exemptions { font-size: 12px; }
  .totals { padding-right: 12px; }
  .totals .fields div { padding: 3px 0; }
  .totals dd { white-space: nowrap; }
  .total { display: flex; gap: 16px; align-items: baseline; justify-content: space-between; }
  .totals .total { margin: 8px 0 4px; padding-top: 10px; border-top: 1px solid #221C13;
    font-size: 16px; font-weight: 700; white-space: nowrap; }
  .total strong { font-size: 22px; font-weight: 800; }

  .payment { padding: 16px 20px; border-radius: 12px; background: #F8EEDA; }
  .payment h2 { color: #8A531B; }
  .payment dl { display: flex; flex-wrap: wrap; gap: 8px 32px; }
  .payment dt { color: #6B6254; font-size: 12px; }
  .payment dd { font-weight: 600; }

  .sheet .watermark { position: absolute; top: 260px; right: 0; left: 0; overflow: hidden;
    margin: 0; color: rgba(176, 58, 32, 0.12); font-size: min(150px, 22vw); font-weight: 800;
    line-height: 2.5; text-align: center; text-transform: uppercase; white-space: nowrap;
    pointer-events: none; }
  .watermark span { display: block; transform: rotate(-20deg); }
`;

const PHONE_STYLE = `
  @media screen and (max-width: 640px) {
    .document { padding: 16px 12px 32px; }
    .sheet, .document .card { padding: 20px; }
    .banner .button, .response-form .button { width: 100%; text-align: center; }
    .masthead h1 { font-size: 22px; }
    .masthead .seller-name { font-size: 17px; }
    .parties { grid-template-columns: 1fr; }
    .lines, .lines tbody { display: block; }
    .lines thead { display: none; }
    .lines tbody { border-top: 1px solid #EAE4D9; }
    .lines tr { display: flex; flex-wrap: wrap; gap: 2px 5px; padding: 12px 0;
      border-bottom: 1px solid #EAE4D9; }
    .lines td { padding: 0; border: 0; color: #6B6254; }
    .lines td:first-child, .lines td:last-child { color: #221C13; font-weight: 600; }
    .lines .secondary { font-weight: 400; }
    .lines td:nth-child(3)::before { content: '× '; }
    .lines td:nth-child(4)::before { content: '· VAT '; }
    .lines td:last-child { margin-left: auto; }
    .summary { display: flex; flex-direction: column-reverse; }
    .exemptions:not(:has(p)) { display: none; }
    .totals { padding: 0; }
  }
`;

const PRINT_STYLE = `
  @media print {
    * { -webkit-print-color-adjust: exact; print-color-adjust: exact; }
    body { background: #FFFFFF; }
    .document { max-width: none; padding: 0; font-size: 12.5px; }
    .sheet { padding: 0; border: 0; }
    .sheet > * + *, .closing > * + * { margin-top: 24px; }
    .banner, .response-form { display: none; }
    .lines th, .lines td { padding: 7px 10px; }
    .totals { padding-right: 10px; }
    .lines tr, .parties, .closing, .summary, .payment { break-inside: avoid; }
    .sheet .watermark { position: fixed; top: 30%; }
  }
`;

/** Escapes every code point, so that `text` can end neither the string nor the style element. */
function createCssString(text: string): string {
  const escapes = Array.from(text, character => `\\${character.codePointAt(0)?.toString(16)} `);
  return `"${escapes.join('')}"`;
}

/** `footerText` is printed at the bottom of every page, beside the page number. */
export function createDocumentStyle(footerText: string): Html {
  const footerFont = `color: #6B6254; font: 10px -apple-system, Roboto, 'Noto Sans', sans-serif;`;
  const pageStyle = `
    @page { size: A4; margin: 16mm 16mm 20mm;
      @bottom-left { content: ${createCssString(footerText)}; ${footerFont} }
      @bottom-right { content: 'Page ' counter(page) ' of ' counter(pages); ${footerFont}
        white-space: nowrap; } }`;
  return new Html(LAYOUT_STYLE + PHONE_STYLE + PRINT_STYLE + pageStyle);
}
