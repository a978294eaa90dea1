export function buildLine(fields = {}) {
  return {
    description: 'Design',
    qty: '1',
    unit: 'piece',
    unitPrice: '100',
    vatPct: '0',
    vatExemptionReason: null,
    ...fields,
  };
}

export function buildParty(fields = {}) {
  return {
    name: 'Halden Foods',
    street: 'Storgata 1',
    postalCode: '0155',
    city: 'Oslo',
    country: 'NO',
    vatId: null,
    ...fields,
  };
}

export function buildSalesDocument(fields = {}) {
  return {
    title: 'Invoice',
    number: 'INV-0001',
    currency: 'EUR',
    logoDataUri: null,
    seller: buildParty({ name: 'Test Studio' }),
    buyer: buildParty(),
    fields: [],
    lines: [buildLine()],
    ...fields,
  };
}

/** The text of a page's body, with tags removed and white space collapsed. */
export function getPageText(page) {
  return page
    .slice(page.indexOf('<body>'))
    .replace(/<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ');
}
