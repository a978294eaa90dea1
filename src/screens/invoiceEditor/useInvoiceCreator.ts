import { object } from 'yup';
import { MAX_LINE_COUNT } from '../../../server/src/domain/limits.ts';
import type { PricedLine } from '../../../server/src/domain/totals.ts';
import { UserFacingError } from '../../api/errors';
import { createInvoice, getUninvoicedWorkQuery, type UninvoicedWork } from '../../api/invoices';
import { createReferenceRule, type Reference } from '../../components/forms/RecordField';
import { createRateRule } from '../../components/rates/rateRules';
import { useFeedback } from '../../context/feedback';
import { useApiQuery, type DataState } from '../../hooks/useApiQuery';
import { useForm, type Form } from '../../hooks/useForm';
import { useNavigator } from '../../hooks/useNavigator';
import { useSendRequest } from '../../hooks/useSendRequest';
import { useToday } from '../../hooks/useToday';
import { formatNumber } from '../../utils/numbers';
import type { CreatorValues } from './creatorValues';
import { buildInstalments, buildSelectedLines, describeInstalmentProblem } from './selectedWork';

const CREATOR_SCHEMA = object({
  account: createReferenceRule().required('Choose an account.'),
  rateToBase: createRateRule(),
});

interface InvoiceCreator {
  form: Form<CreatorValues>;
  workQuery: DataState<UninvoicedWork>;
  /** The lines that the invoice would get. */
  lines: PricedLine[];
}

export function useInvoiceCreator(
  initialAccount: Reference | null,
  initialProject: Reference | null,
): InvoiceCreator {
  const today = useToday();
  const navigator = useNavigator();
  const sendRequest = useSendRequest();
  const { showToast } = useFeedback();
  const initialValues: CreatorValues = {
    account: initialAccount,
    project: initialProject,
    content: 'work',
    until: today,
    groupBy: 'project',
    currency: null,
    rateToBase: '',
    excludedTimeEntryIds: [],
    excludedSplitIds: [],
    amountsByProjectId: {},
  };
  const form = useForm({
    initialValues,
    schema: CREATOR_SCHEMA,
    onSubmit: ({ account, rateToBase }) => createDraft(account.id, rateToBase ?? undefined),
  });

  const { account, project, content, until, groupBy, excludedTimeEntryIds, excludedSplitIds } =
    form.values;
  const scope = { projectId: project?.id, currency: form.values.currency ?? undefined };
  const workQuery = useApiQuery(
    getUninvoicedWorkQuery({ ...scope, accountId: account?.id, until }),
    { enabled: account !== null },
  );
  const work = workQuery.data;
  const lines = work && content === 'work' ? buildSelectedLines(work, form.values) : [];

  async function createDraft(accountId: string, rateToBase: string | undefined): Promise<void> {
    if (content === 'work' && !work) {
      throw new UserFacingError('The uninvoiced work hasn’t loaded yet.');
    }
    if (
      content === 'work' &&
      work?.fixedPrices.some(price => describeInstalmentProblem(price, form.values))
    ) {
      throw new UserFacingError('Check the amount of the instalment.');
    }
    if (lines.length > MAX_LINE_COUNT) {
      throw new UserFacingError(
        `An invoice can have at most ${formatNumber(MAX_LINE_COUNT)} lines. Choose a wider grouping or an earlier date.`,
      );
    }

    const draft = { ...scope, accountId, rateToBase };
    if (!work || lines.length === 0) {
      const invoice = await sendRequest(createInvoice(draft));
      navigator.replace('InvoiceEditor', { invoiceId: invoice.id, origin: 'creator' });
      return;
    }
    const invoice = await sendRequest(
      createInvoice({
        ...draft,
        includeUninvoiced: true,
        until,
        groupBy,
        excludedTimeEntryIds,
        excludedSplitIds,
        instalments: buildInstalments(work, form.values),
      }),
    );
    showToast('Draft created');
    navigator.replace('InvoiceDetail', { invoiceId: invoice.id });
  }

  return { form, workQuery, lines };
}
