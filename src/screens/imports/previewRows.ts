import { formatMinutes } from '../../../server/src/domain/duration.ts';
import type { ImportKind } from '../../../server/src/domain/imports.ts';
import type { ImportPreview } from '../../api/imports';
import { formatDate } from '../../utils/dates';
import { formatMoney, formatNumber, formatUnitPrice } from '../../utils/numbers';
import { joinParts } from '../../utils/text';

type Values = ImportPreview['rows'][number]['values'];

export interface RowSummary {
  title: string;
  subtitle: string;
  figure?: string;
}

const RATE_FRACTION_DIGITS = 6;
const DEAL_OUTCOMES: Record<string, string> = { won: 'Won', lost: 'Lost' };

/** How the preview shows a record of `kind` as the server read it. */
export function summarizeRow(kind: ImportKind, values: Values, baseCurrency: string): RowSummary {
  const getText = (key: string): string => String(values[key] ?? '');
  const getDate = (key: string): string => getText(key) && formatDate(getText(key));
  const getMoney = (key: string): string =>
    getText(key) && formatMoney(getText(key), getText('currency') || baseCurrency);
  const joinTexts = (...keys: string[]): string => joinParts(keys.map(getText));

  switch (kind) {
    case 'accounts':
      return { title: getText('name'), subtitle: joinTexts('city', 'vatId', 'billingEmail') };
    case 'contacts':
      return { title: getText('name'), subtitle: joinTexts('account', 'email', 'phone') };
    case 'deals':
      return {
        title: getText('title'),
        subtitle: joinParts([
          getText('account'),
          DEAL_OUTCOMES[getText('status')] ?? getText('stage'),
          getDate('closedDate') || getDate('expectedClose'),
        ]),
        figure: getMoney('value'),
      };
    case 'products':
      return {
        title: getText('name'),
        subtitle: joinParts([
          getText('sku'),
          values.stock === null ? 'Service' : `${getText('stock')} in stock`,
        ]),
        figure: formatUnitPrice(getText('price'), baseCurrency),
      };
    case 'projects':
      return {
        title: getText('name'),
        subtitle: joinParts([getText('account') || 'Internal', getDate('start')]),
        figure: getMoney('fixedPrice'),
      };
    case 'timeEntries':
      return {
        title: joinTexts('account', 'project'),
        subtitle: joinParts([
          getDate('workDate'),
          joinTexts('person', 'note'),
          values.invoiced === true && 'Invoiced',
        ]),
        figure: formatMinutes(Number(values.minutes)),
      };
    case 'invoices':
      return {
        title: joinTexts('number', 'account'),
        subtitle: joinParts([
          getDate('issueDate'),
          values.isVoid ? 'Void' : `${getMoney('paidAmount')} paid`,
        ]),
        figure: getMoney('total'),
      };
    case 'rates':
      return {
        title: `1 ${getText('currency')}`,
        subtitle: getDate('date'),
        figure: `${formatNumber(getText('rateToBase'), RATE_FRACTION_DIGITS)} ${baseCurrency}`,
      };
  }
}
