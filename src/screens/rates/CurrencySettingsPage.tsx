import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { ScrollPage } from '../../components/layout/Page';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Text } from '../../components/ui/Text';
import { useSession } from '../../context/session';
import { useNavigator } from '../../hooks/useNavigator';
import { CurrentRatesCard } from './CurrentRatesCard';
import { ExchangeRateFormDialog } from './ExchangeRateFormDialog';

export function CurrencySettingsPage(): ReactElement {
  const { workspace, can } = useSession();
  const navigator = useNavigator();
  const [isAdding, setIsAdding] = useState(false);
  const canEditCompany = can('settings:edit');

  return (
    <ScrollPage isPane>
      <Card>
        <ListRow
          isFirst
          title="Base currency"
          subtitle="Totals, goals and reports use it. It is fixed once amounts are entered."
          trailing={<Text variant="heading">{workspace.baseCurrency}</Text>}
          hasChevron={canEditCompany}
          onPress={
            canEditCompany ? () => navigator.navigate('Settings', { page: 'company' }) : undefined
          }
        />
        <ListRow
          title="Exchange rates"
          subtitle="Every rate by date. Saved records keep the rate that they were entered with."
          hasChevron
          onPress={() => navigator.navigate('ExchangeRates')}
        />
      </Card>
      <CurrentRatesCard>
        <Button label="Add rate" icon={Plus} variant="link" onPress={() => setIsAdding(true)} />
      </CurrentRatesCard>
      {isAdding && <ExchangeRateFormDialog onClose={() => setIsAdding(false)} />}
    </ScrollPage>
  );
}
