/** Replaces the default sales stages. Returns the new ones. */
export async function replaceSalesStages(manager, stages) {
  const { items } = await manager.get('/pipelines?kind=sales');
  return (await manager.patch(`/pipelines/${items[0].id}`, { stages })).stages;
}

/** Creates one deal per title in `stageId`, by default the first sales stage. */
export async function createDeals(user, titles, fields = {}) {
  const account = await user.post('/accounts', { name: 'Kivi Lifts' });
  const { items } = await user.get('/pipelines?kind=sales');
  const defaults = { accountId: account.id, stageId: items[0].stages[0].id, value: '1000' };
  const deals = [];
  for (const title of titles) {
    deals.push(await user.post('/deals', { ...defaults, title, ...fields }));
  }
  return deals;
}

export function getColumn(page, name) {
  return page.getByRole('group', { name, exact: true });
}

export function getDealCard(scope, title) {
  return scope.getByRole('button', { name: new RegExp(`^${title}, `) });
}
