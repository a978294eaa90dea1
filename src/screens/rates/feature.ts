import Coins from 'lucide-react-native/icons/coins';
import { getDailyRatesQuery } from '../../api/rates';
import type { AppFeature } from '../../types/feature';
import { getDateInTimeZone } from '../../utils/dates';
import { CurrencySettingsPage } from './CurrencySettingsPage';
import { ExchangeRatesScreen } from './ExchangeRatesScreen';

const permission = 'exchangeRates:edit';

export const ratesFeature: AppFeature = {
  screens: [
    { name: 'ExchangeRates', component: ExchangeRatesScreen, path: 'exchange-rates', permission },
  ],
  settingsItems: [
    {
      key: 'currency',
      group: 'Workspace',
      label: 'Currency',
      description: 'Base currency and exchange rates',
      icon: Coins,
      component: CurrencySettingsPage,
      permission,
      order: 7,
    },
  ],
  getPrefetchQueries: ({ workspace }) => [
    getDailyRatesQuery(getDateInTimeZone(new Date(), workspace.timeZone)),
  ],
};
