import { createDeal, updateDeal, type Deal } from '../../api/deals';
import { UserFacingError } from '../../api/errors';
import type { Stage } from '../../api/pipelineSettings';
import { useDeviceServices } from '../../context/deviceServices';
import { useSession } from '../../context/session';
import { useForm, type Form } from '../../hooks/useForm';
import { useSaveChange } from '../../hooks/useSaveChange';
import type { Reference } from '../forms/RecordField';
import {
  createDealFormSchema,
  getDealFormValues,
  type DealFormValues,
  type ParsedDealForm,
} from './dealForm';

export interface DealFormProps {
  /** The deal to edit; without it the form creates one from the other props. */
  row?: Deal;
  account?: Reference & { currency: string };
  stageId?: string;
  isLead?: boolean;
  onClose(): void;
}

export function useDealForm(props: DealFormProps, stages: Stage[]): Form<DealFormValues> {
  const { row, onClose } = props;
  const { member, workspace } = useSession();
  const { createUuid } = useDeviceServices();
  const saveChange = useSaveChange();

  function getStageFields(stageId: string): Pick<Deal, 'stageName' | 'pipelineId'> {
    const stage = stages.find(({ id }) => id === stageId);
    if (!stage) {
      throw new UserFacingError('That stage has been deleted. Choose another one.');
    }
    return { stageName: stage.name, pipelineId: stage.pipelineId };
  }

  function saveNewDeal({ account, owner, ...fields }: ParsedDealForm): Promise<void> {
    const change = createDeal({
      ...fields,
      ...getStageFields(fields.stageId),
      id: createUuid(),
      accountId: account.id,
      accountName: account.name,
      ownerId: owner.id,
      ownerName: owner.name,
    });
    return saveChange(change, fields.isLead ? 'Lead added' : 'Deal added');
  }

  function saveEdit(
    deal: Deal,
    { rateToBase }: ParsedDealForm,
    { account, owner, ...fields }: Partial<ParsedDealForm>,
  ): Promise<void> {
    const changes = {
      ...fields,
      ...(fields.currency && { rateToBase }),
      ...(account && { accountId: account.id }),
      ...(owner && { ownerId: owner.id }),
    };
    const displayFields = {
      ...(fields.stageId && getStageFields(fields.stageId)),
      ...(account && { accountName: account.name }),
      ...(owner && { ownerName: owner.name }),
    };
    return saveChange(updateDeal(deal, changes, displayFields), 'Deal saved');
  }

  const newDealValues: DealFormValues = {
    title: '',
    account: props.account ? { id: props.account.id, name: props.account.name } : null,
    owner: { id: member.id, name: member.name },
    stageId: props.stageId ?? stages[0]?.id ?? null,
    value: '',
    currency: props.account?.currency ?? workspace.baseCurrency,
    rateToBase: '',
    expectedClose: null,
    isLead: props.isLead ?? false,
    note: '',
  };

  return useForm({
    initialValues: row ? getDealFormValues(row) : newDealValues,
    schema: createDealFormSchema(workspace.baseCurrency),
    async onSubmit(values, changes) {
      await (row ? saveEdit(row, values, changes) : saveNewDeal(values));
      onClose();
    },
  });
}
