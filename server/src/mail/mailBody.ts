import { html } from '../documents/html.ts';

interface MailContent {
  heading: string;
  paragraphs: string[];
  link?: { label: string; url: string };
}

const CARD_STYLE =
  'max-width:520px;margin:0 auto;padding:28px;border-radius:16px;background:#FFFFFF;color:#221C13;font:15px/1.5 -apple-system,Roboto,sans-serif';
const BUTTON_STYLE =
  'display:inline-block;padding:11px 20px;border-radius:13px;background:#8A531B;color:#FFFFFF;font-weight:600;text-decoration:none';

/** The plain-text and HTML parts of a mail. */
export function renderMailBody(content: MailContent): { text: string; html: string } {
  const { heading, paragraphs, link } = content;
  const linkLines = link ? [`${link.label}: ${link.url}`] : [];
  return {
    text: [heading, ...paragraphs, ...linkLines].join('\n\n'),
    html: html`<div style="padding:24px 12px;background:#F6F2EA">
      <div style="${CARD_STYLE}">
        <h1 style="margin:0 0 12px;font-size:20px">${heading}</h1>
        ${paragraphs.map(paragraph => html`<p style="white-space:pre-line">${paragraph}</p>`)}
        ${link && html`<a href="${link.url}" style="${BUTTON_STYLE}">${link.label}</a>`}
      </div>
    </div>`.markup,
  };
}
