import { expect, test } from 'vitest';
import { getPageText } from '../../factories/documents.ts';
import { listNotifications } from '../../factories/notifications.ts';
import { createQuotePagePath, createSentQuote, getQuote } from '../../factories/quotes.ts';
import { anonymous, createWorkspace, getBody } from '../../support/clients.ts';
import { setClock } from '../../support/testServer.ts';

async function createLinkedQuote(fields) {
  const manager = await createWorkspace({ timeZone: 'Europe/Helsinki' });
  const quote = await createSentQuote(manager, fields);
  return { manager, quote, pagePath: await createQuotePagePath(manager, quote) };
}

function postResponse(pagePath, fields = {}) {
  return anonymous
    .post(pagePath)
    .type('form')
    .send({ response: 'accepted', name: 'Ingrid Berg', ...fields });
}

test('the page shows the cover letter as text', async () => {
  const { pagePath } = await createLinkedQuote({ coverLetter: '<b>Hello</b>' });

  const response = await anonymous.get(pagePath);

  expect(response.text).toContain('&lt;b&gt;Hello&lt;/b&gt;');
});

test.each(['accepted', 'declined'])('"%s" is stored apart from the status', async response => {
  const { manager, quote, pagePath } = await createLinkedQuote();

  await postResponse(pagePath, { response });

  expect(await getQuote(manager, quote)).toMatchObject({
    status: 'sent',
    customerResponse: response,
    responderName: 'Ingrid Berg',
  });
});

test("a response notifies the deal's owner", async () => {
  const { manager, quote, pagePath } = await createLinkedQuote();

  await postResponse(pagePath);

  expect(await listNotifications(manager)).toMatchObject([
    { kind: 'customerResponse', targetId: quote.id },
  ]);
});

test('a second response does not replace the first', async () => {
  const { manager, quote, pagePath } = await createLinkedQuote();
  await postResponse(pagePath);

  await postResponse(pagePath, { response: 'declined' });

  expect((await getQuote(manager, quote)).customerResponse).toBe('accepted');
});

test('a blank name returns the form with the typed comment', async () => {
  const { pagePath } = await createLinkedQuote();

  const response = await postResponse(pagePath, { name: ' ', comment: 'Start in May' });

  expect(response.status).toBe(400);
  expect(getPageText(response.text)).toMatch(/Enter your name.*Start in May/);
});

test.each([
  ['2027-01-12T21:59:00.000Z', 'accepted'],
  ['2027-01-12T22:01:00.000Z', null],
])(
  'a Helsinki quote valid until 12 January, accepted at %s, has response %s',
  async (instant, expectedResponse) => {
    const { manager, quote, pagePath } = await createLinkedQuote({ validUntil: '2027-01-12' });
    setClock(instant);

    await postResponse(pagePath);

    expect((await getQuote(manager, quote)).customerResponse).toBe(expectedResponse);
  },
);

test('a withdrawn quote cannot be accepted', async () => {
  const { manager, quote, pagePath } = await createLinkedQuote();
  await getBody(manager.post(`/quotes/${quote.id}/withdraw`));

  await postResponse(pagePath);

  expect((await getQuote(manager, quote)).customerResponse).toBeNull();
});

test('the PDF link downloads the quote under its number', async () => {
  const { pagePath } = await createLinkedQuote();

  const response = await anonymous.get(`${pagePath}/pdf`);

  expect(response.headers['content-disposition']).toContain('Q-0001.pdf');
});

test('an unknown token shows a page that says so', async () => {
  const response = await anonymous.get('/quote-links/unknown');

  expect(response.status).toBe(404);
  expect(response.text).toContain('This link does not work');
});

test('a response that a member records names that member', async () => {
  const { manager, quote } = await createLinkedQuote();

  const response = await manager.post(`/quotes/${quote.id}/record-response`, {
    response: 'accepted',
    name: 'Ingrid Berg',
  });

  expect(response.body).toMatchObject({
    customerResponse: 'accepted',
    responseRecorderId: manager.member.id,
  });
});

test("a member cannot replace the customer's own response", async () => {
  const { manager, quote, pagePath } = await createLinkedQuote();
  await postResponse(pagePath, { response: 'declined' });

  const response = await manager.post(`/quotes/${quote.id}/record-response`, {
    response: 'accepted',
    name: 'Ingrid Berg',
  });

  expect(response.body.code).toBe('invalid_status');
});
