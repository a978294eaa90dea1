export const aliases = {
  'getInvoiceUbl.{id}': 'sentInvoice',
  'checkInvoiceUbl.{id}': 'sentInvoice',
};
