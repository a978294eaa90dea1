import { getBody } from '../support/clients.ts';

export function getReport(client, name, query = {}) {
  return getBody(client.get(`/reports/${name}?${new URLSearchParams(query)}`));
}

export function listCells(report) {
  return report.rows.map(row => row.cells);
}

export function listBarValues(report) {
  return report.chart.bars.map(bar => bar.values);
}

export function createFixedCost(client, fields = {}) {
  return getBody(client.post('/fixed-costs', { name: 'Rent', amount: '1000', ...fields }));
}

export function setOpeningBalance(client, date, amount) {
  return getBody(client.post('/opening-balance', { date, amount }));
}
