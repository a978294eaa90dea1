import { getBody } from '../support/clients.ts';

export function buildBill(fields = {}) {
  return { kind: 'bill', supplier: 'Cloudyard', date: '2027-01-11', amount: '300.00', ...fields };
}

export function createBill(client, fields = {}) {
  return getBody(client.post('/bills', buildBill(fields)));
}

export function createExpense(client, fields = {}) {
  return createBill(client, { kind: 'expense', supplier: 'City Taxi', amount: '45.00', ...fields });
}

/** A bill whose whole `amount` is one split on `project`. */
export function createProjectBill(client, project, { amount = '300.00', ...fields } = {}) {
  return createBill(client, { amount, splits: [{ projectId: project.id, amount }], ...fields });
}
