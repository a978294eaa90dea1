import { boolean, object, type InferType, type ObjectSchema } from 'yup';
import type { Deal } from '../../api/deals';
import { formatDecimalInput } from '../../utils/numbers';
import {
  createChoiceRule,
  createDecimalRule,
  createNoteRule,
  createTextRule,
} from '../../utils/validation';
import { createReference, createReferenceRule, type Reference } from '../forms/RecordField';
import { createRateToBaseRule } from '../rates/rateRules';

export interface DealFormValues {
  title: string;
  account: Reference | null;
  owner: Reference | null;
  stageId: string | null;
  value: string;
  currency: string;
  rateToBase: string;
  expectedClose: string | null;
  isLead: boolean;
  note: string;
}

const fixedRulesSchema = object({
  title: createTextRule().required('Enter a title.'),
  account: createReferenceRule().required('Choose an account.'),
  owner: createReferenceRule().required('Choose an owner.'),
  stageId: createChoiceRule().required('Choose a stage.'),
  value: createDecimalRule()
    .transform((value: string | null) => value ?? '0')
    .required(),
  currency: createChoiceRule().required('Choose a currency.'),
  expectedClose: createChoiceRule(),
  isLead: boolean().defined(),
  note: createNoteRule(),
});

export type ParsedDealForm = InferType<typeof fixedRulesSchema> & { rateToBase: string };

export function createDealFormSchema(baseCurrency: string): ObjectSchema<ParsedDealForm> {
  return fixedRulesSchema.shape({ rateToBase: createRateToBaseRule(baseCurrency) });
}

export function getDealFormValues(deal: Deal): DealFormValues {
  return {
    title: deal.title,
    account: createReference(deal.accountId, deal.accountName),
    owner: createReference(deal.ownerId, deal.ownerName),
    stageId: deal.stageId,
    value: formatDecimalInput(deal.value),
    currency: deal.currency,
    rateToBase: formatDecimalInput(deal.rateToBase),
    expectedClose: deal.expectedClose,
    isLead: deal.isLead,
    note: deal.note,
  };
}
