interface OrderedQuantity {
  qty: number;
  stock: number;
}

/** The goods of a draft order whose confirmation would take stock below zero. */
export function findShortages<Goods extends OrderedQuantity>(goods: readonly Goods[]): Goods[] {
  return goods.filter(({ qty, stock }) => qty > 0 && qty > stock);
}
