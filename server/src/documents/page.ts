import type { Response } from 'express';
import { html, Html } from './html.ts';

const BASE_STYLE = new Html(`
  * { box-sizing: border-box; }
  body { margin: 0; background: #F6F2EA; color: #221C13; overflow-wrap: anywhere;
    font: 15px/1.5 -apple-system, Roboto, 'Noto Sans', 'Segoe UI', sans-serif; }
  h1 { margin: 0 0 8px; font-size: 24px; line-height: 1.25; }
  a { color: #8A531B; }
  .narrow { max-width: 520px; margin: 0 auto; padding: 48px 16px; }
  .card { padding: 24px; border: 1px solid #EAE4D9; border-radius: 16px; background: #FFFFFF; }
  .secondary { color: #6B6254; }
  .button { display: inline-block; min-height: 44px; padding: 10px 20px; border: 1px solid #D8D0C2;
    border-radius: 13px; background: #FFFFFF; color: #221C13; font: inherit; font-weight: 600;
    text-decoration: none; cursor: pointer; }
  .button.primary { border-color: transparent; color: #FFFFFF;
    background: linear-gradient(135deg, #6F431D, #A5661A) border-box; }
  input, textarea, select { width: 100%; min-height: 46px; padding: 10px 14px; font: inherit;
    font-size: 16px; border: 1px solid #D8D0C2; border-radius: 13px; background: #FFFFFF; }
`);

const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "style-src 'unsafe-inline'",
  'img-src data:',
  "form-action 'self'",
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

/** A complete HTML document in the product's style. `style` is additional CSS. */
export function renderPage(title: string, body: Html, style = new Html('')): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>${title}</title>
        ${new Html(`<style>${BASE_STYLE.markup}${style.markup}</style>`)}
      </head>
      <body>
        ${body}
      </body>
    </html>`.markup;
}

/** A page with one card, for an expired link and similar outcomes. */
export function renderNoticePage(title: string, message: string): string {
  return renderPage(
    title,
    html`<main class="narrow">
      <div class="card">
        <h1>${title}</h1>
        <p class="secondary">${message}</p>
      </div>
    </main>`,
  );
}

/** Sends a page that can run no script and load no resource. */
export function sendPage(response: Response, page: string): void {
  response.set('Content-Security-Policy', CONTENT_SECURITY_POLICY).type('html').send(page);
}
