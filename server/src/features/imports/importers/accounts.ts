import type { ImportField } from '../../../domain/imports.ts';
import { MAX_PAYMENT_TERM_DAYS } from '../../../domain/limits.ts';
import { parseCountry } from '../parsing/regions.ts';
import type { RowReader } from '../parsing/rowReader.ts';
import { loadAccountResolver } from '../plan/accounts.ts';
import type { ImportValues } from '../schemas.ts';
import type { Importer } from './importer.ts';

type Reader = RowReader<ImportField<'accounts'>>;
type AccountValues = ImportValues & { name: string; currency: string };

function readCountry(reader: Reader): string | null {
  const text = reader.readScalar('country');
  return (
    text &&
    (parseCountry(text) ??
      reader.refuseField('invalid_value', 'country', 'a country name or ISO 3166 code'))
  );
}

export const accountImporter: Importer<AccountValues> = {
  readRow: (reader: Reader) => ({
    name: reader.readRequiredText('name'),
    vatId: reader.readText('vatId'),
    street: reader.readText('street'),
    postalCode: reader.readText('postalCode'),
    city: reader.readText('city'),
    country: readCountry(reader),
    billingEmail: reader.readEmail('billingEmail'),
    buyerReference: reader.readText('buyerReference'),
    currency: reader.readCurrency('currency') ?? reader.format.baseCurrency,
    paymentTermDays: reader.readInteger('paymentTermDays', { max: MAX_PAYMENT_TERM_DAYS }),
  }),

  async loadPlanner(plan) {
    const { findAccount, resolveAccount } = await loadAccountResolver(plan);
    return {
      planRecord(account) {
        if (findAccount(account.name)) {
          return 'duplicate';
        }
        resolveAccount(account.name, account);
        return 'new';
      },
    };
  },
};
