import Big from 'big.js';

/** In the project's currency, before VAT. */
export interface OpenFixedPrice {
  projectId: string;
  projectName: string;
  currency: string;
  fixedPrice: string;
  /** The part of `fixedPrice` that is on no invoice or draft. */
  remainder: string;
}

export function describeInstalment(price: OpenFixedPrice, amount: string): string {
  const { projectName, fixedPrice, remainder } = price;
  if (new Big(amount).eq(fixedPrice)) {
    return projectName;
  }
  const label = new Big(amount).eq(remainder) ? 'Final instalment' : 'Instalment';
  const sharePct = new Big(amount).times(100).div(fixedPrice).round(1).toFixed();
  return `${projectName} · ${label}, ${sharePct}%`;
}
