import { useFormikContext } from 'formik';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { getDailyRatesQuery, type DailyRates } from '../../api/rates';
import { useSession } from '../../context/session';
import { useApiQuery, type DataState } from '../../hooks/useApiQuery';
import { useToday } from '../../hooks/useToday';
import { formatDate } from '../../utils/dates';
import { formatDecimalInput } from '../../utils/numbers';
import { CURRENCY_OPTIONS } from '../../utils/regions';
import { FieldRow } from '../forms/Field';
import { SelectField } from '../forms/SelectField';
import { DecimalField } from '../forms/TextField';

interface CurrencyValues {
  currency: string;
  /** Typed text; see `createRateToBaseRule`. */
  rateToBase: string;
}

interface CurrencyFieldsProps {
  /** The day whose rate applies; by default today. */
  date?: string | null;
  /** A field that shares the row, such as the amount. */
  children?: ReactNode;
}

function describeRateSource(query: DataState<DailyRates>, currency: string): string {
  if (query.data) {
    const tableRate = query.data.rates[currency];
    const day = formatDate(query.data.date);
    return tableRate
      ? `Your rate table has ${formatDecimalInput(tableRate)} for ${day}.`
      : `There is no ${currency} rate for ${day}. Enter one by hand.`;
  }
  return query.error || query.isPaused
    ? 'Rates aren’t available right now. Enter one by hand.'
    : 'Looking up the rate…';
}

/**
 * The form's `currency` and, for a foreign one, its `rateToBase`.
 * The rate follows the table until the user types one; a stored rate stays until the currency changes.
 */
export function CurrencyFields({ date, children }: CurrencyFieldsProps): ReactElement {
  const { baseCurrency } = useSession().workspace;
  const today = useToday();
  const { values, setFieldValue } = useFormikContext<CurrencyValues>();
  const { currency, rateToBase } = values;
  const isForeign = currency !== baseCurrency;
  const dailyRates = useApiQuery(getDailyRatesQuery(date ?? today), { enabled: isForeign });
  const suggestedRate = isForeign ? formatDecimalInput(dailyRates.data?.rates[currency]) : '1';
  const previous = useRef({ currency, suggestedRate: '' });

  useEffect(() => {
    const hasOtherCurrency = currency !== previous.current.currency;
    const hasOtherSuggestion = isForeign && suggestedRate !== previous.current.suggestedRate;
    const isUntouched = rateToBase === previous.current.suggestedRate;
    if (hasOtherCurrency || (hasOtherSuggestion && isUntouched)) {
      void setFieldValue('rateToBase', suggestedRate);
    }
    previous.current = { currency, suggestedRate };
  }, [currency, isForeign, rateToBase, suggestedRate, setFieldValue]);

  return (
    <>
      <FieldRow minWidth={120}>
        {children}
        <SelectField name="currency" label="Currency" options={CURRENCY_OPTIONS} />
      </FieldRow>
      {isForeign && (
        <DecimalField
          name="rateToBase"
          label={`Exchange rate (${baseCurrency} for 1 ${currency})`}
          hint={describeRateSource(dailyRates, currency)}
        />
      )}
    </>
  );
}
