import { renderSalesDocument } from '../../documents/documentTemplate.ts';
import { html, type Html } from '../../documents/html.ts';
import { MAX_NAME_LENGTH } from '../../domain/limits.ts';
import { describeQuoteState } from './quoteContent.ts';
import type { ResponseForm } from './schemas.ts';
import type { LoadedQuote } from './service.ts';

const MAX_COMMENT_LENGTH = 2000;

// The disabled first button is the form's default, so that Enter in the name field accepts nothing.
function renderResponseForm(refusedForm: ResponseForm | undefined): Html {
  return html`<form method="post">
    <button disabled hidden></button>
    <h2>Your answer</h2>
    <label>
      Your name
      <input
        name="name"
        autocomplete="name"
        maxlength="${MAX_NAME_LENGTH}"
        required
        ${refusedForm && html`autofocus`}
      />
    </label>
    ${refusedForm && html`<p class="error" role="alert">Enter your name.</p>`}
    <label>
      Comment (optional)
      <textarea name="comment" rows="3" maxlength="${MAX_COMMENT_LENGTH}">
${refusedForm?.comment}</textarea>
    </label>
    <div class="actions">
      <button class="button primary" name="response" value="accepted">Accept quote</button>
      <button class="button" name="response" value="declined">Decline</button>
    </div>
  </form>`;
}

/** The customer's page. `refusedForm` is a submission that lacked the name. */
export function renderQuotePage(
  { quote, state, document }: LoadedQuote,
  pdfUrl: string | null,
  refusedForm?: ResponseForm,
): string {
  return renderSalesDocument(document, {
    banner: { ...describeQuoteState(quote, state), pdfUrl },
    responseForm: state === 'sent' ? renderResponseForm(refusedForm) : undefined,
  });
}
