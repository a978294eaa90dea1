import type { PropsWithChildren, ReactElement } from 'react';
import { MAX_RATE_AGE_DAYS } from '../../../server/src/domain/rates.ts';
import { getDailyRatesQuery } from '../../api/rates';
import { QueryView } from '../../components/states/QueryView';
import { Card, CardHeader } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import { useTheme } from '../../context/theme';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useToday } from '../../hooks/useToday';
import { RateRow } from './RateRow';

/** The rates that forms offer today. `children` go in the card's header. */
export function CurrentRatesCard({ children }: PropsWithChildren): ReactElement {
  const { tw } = useTheme();
  const dailyRates = useApiQuery(getDailyRatesQuery(useToday()));
  return (
    <Card>
      <CardHeader
        title="Today’s rates"
        subtitle={`A rate applies for ${MAX_RATE_AGE_DAYS} days`}
        trailing={children}
      />
      <QueryView query={dailyRates} subject="today’s rates" skeletonRowCount={2}>
        {({ rates }) =>
          Object.keys(rates).length > 0 ? (
            Object.entries(rates).map(([currency, rateToBase]) => (
              <RateRow key={currency} currency={currency} rateToBase={rateToBase} />
            ))
          ) : (
            <Text color="secondary" style={tw`px-4 pb-4`}>
              No rate applies today, so forms ask for one by hand.
            </Text>
          )
        }
      </QueryView>
    </Card>
  );
}
