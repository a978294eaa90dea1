import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { object } from 'yup';
import { MAX_PAGE_SIZE } from '../../../server/src/domain/limits.ts';
import { sumAmounts } from '../../../server/src/domain/money.ts';
import type { TimeGrouping } from '../../../server/src/domain/timeLines.ts';
import { createInvoiceBatch, getReadyAccountsQuery, type ReadyAccount } from '../../api/invoices';
import { DateField } from '../../components/forms/DateField';
import { FieldRow } from '../../components/forms/Field';
import { FormScreen } from '../../components/forms/FormScreen';
import { SelectField } from '../../components/forms/SelectField';
import { QueryView } from '../../components/states/QueryView';
import { StateMessage } from '../../components/states/StateMessage';
import { Button } from '../../components/ui/Button';
import { Card, CardHeader } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import { useFeedback } from '../../context/feedback';
import { useSession } from '../../context/session';
import { useTheme } from '../../context/theme';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useForm } from '../../hooks/useForm';
import { useLayout } from '../../hooks/useLayout';
import { useSendRequest } from '../../hooks/useSendRequest';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../types/navigation';
import { formatDate } from '../../utils/dates';
import { formatCount, formatMoney } from '../../utils/numbers';
import { createChoiceRule } from '../../utils/validation';
import { GROUPING_OPTIONS } from './groupingOptions';
import { IncrementalList } from './IncrementalList';
import { ReadyAccountRow } from './ReadyAccountRow';

const BATCH_SCHEMA = object({
  until: createChoiceRule().required(),
  groupBy: createChoiceRule<TimeGrouping>().required(),
});

function getRowKey({ accountId, currency }: ReadyAccount): string {
  return `${accountId}/${currency}`;
}

function describeSelection(accounts: ReadyAccount[], baseCurrency: string): string {
  const sum = sumAmounts(accounts.map(account => account.baseNet)).toFixed();
  return accounts.length > 0 ? `${formatMoney(sum, baseCurrency)} before VAT` : 'None selected';
}

export function ReadyToInvoiceScreen({
  navigation,
  route,
}: ScreenProps<'ReadyToInvoice'>): ReactElement {
  const { tw } = useTheme();
  const { isWide, gap } = useLayout();
  const { baseCurrency } = useSession().workspace;
  const { showToast } = useFeedback();
  const sendRequest = useSendRequest();
  const today = useToday();
  const [excludedKeys, setExcludedKeys] = useState<string[]>([]);
  const form = useForm({
    initialValues: { until: route.params?.until ?? today, groupBy: 'project' },
    schema: BATCH_SCHEMA,
    onSubmit: ({ until, groupBy }) => createDrafts(until, groupBy),
  });
  const query = useApiQuery(getReadyAccountsQuery(form.values.until));
  const includedAccounts = (query.data?.items ?? []).filter(
    account => !excludedKeys.includes(getRowKey(account)),
  );

  const emptyReason = query.data?.items.length
    ? 'Select at least one account.'
    : 'There is nothing to invoice.';

  async function createDrafts(until: string, groupBy: TimeGrouping): Promise<void> {
    const targets = includedAccounts.map(({ accountId, currency }) => ({ accountId, currency }));
    let draftCount = 0;
    for (let offset = 0; offset < targets.length; offset += MAX_PAGE_SIZE) {
      const batch = { targets: targets.slice(offset, offset + MAX_PAGE_SIZE), until, groupBy };
      draftCount += (await sendRequest(createInvoiceBatch(batch))).items.length;
    }
    showToast(`${formatCount(draftCount, 'draft')} created`);
    navigation.popTo('Invoices', { status: 'draft' });
  }

  function renderAccount(account: ReadyAccount): ReactElement {
    const key = getRowKey(account);
    const otherKeys = excludedKeys.filter(excludedKey => excludedKey !== key);
    return (
      <ReadyAccountRow
        key={key}
        account={account}
        isIncluded={!excludedKeys.includes(key)}
        onChange={isIncluded => setExcludedKeys(isIncluded ? otherKeys : [...otherKeys, key])}
      />
    );
  }

  function renderAccounts(accounts: ReadyAccount[]): ReactElement {
    if (accounts.length === 0) {
      const message = `No billable time or costs are waiting up to ${formatDate(form.values.until)}.`;
      return (
        <StateMessage
          icon={CircleCheck}
          tone="success"
          title="Everything is invoiced"
          message={message}
        />
      );
    }
    const areAllIncluded = includedAccounts.length === accounts.length;
    return (
      <>
        <CardHeader
          title="Accounts"
          subtitle={describeSelection(includedAccounts, baseCurrency)}
          trailing={
            <Button
              label={areAllIncluded ? 'Select none' : 'Select all'}
              variant="link"
              onPress={() => setExcludedKeys(areAllIncluded ? accounts.map(getRowKey) : [])}
            />
          }
        />
        <IncrementalList items={accounts} renderItem={renderAccount} />
      </>
    );
  }

  return (
    <FormScreen
      form={form}
      title="Ready to invoice"
      subtitle="Uninvoiced time, bills and expenses"
      submitDisabledReason={includedAccounts.length === 0 ? emptyReason : undefined}
      submitLabel={
        includedAccounts.length > 0
          ? `Create ${formatCount(includedAccounts.length, 'draft')}`
          : 'Create drafts'
      }
    >
      <View style={[tw.style(isWide && 'flex-row items-start'), { gap }]}>
        <Card style={tw.style('gap-3.5 p-4', isWide && 'w-85')}>
          <FieldRow minWidth={130}>
            <DateField name="until" label="Work up to" />
            <SelectField name="groupBy" label="One line per" options={GROUPING_OPTIONS} />
          </FieldRow>
          <Text variant="caption">
            Each account gets a draft to review. Open an account to choose its rows or to add an
            instalment.
          </Text>
        </Card>
        <Card style={tw.style(isWide && 'flex-1')}>
          <QueryView query={query} subject="the uninvoiced work">
            {({ items }) => renderAccounts(items)}
          </QueryView>
        </Card>
      </View>
    </FormScreen>
  );
}
