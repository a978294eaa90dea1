import { array, mixed, object, type InferType } from 'yup';
import type { BillingType } from '../../../server/src/domain/projects.ts';
import type { Account } from '../../api/accounts';
import type { Project, ProjectChanges } from '../../api/projects';
import {
  createReference,
  createReferenceRule,
  type Reference,
} from '../../components/forms/RecordField';
import { createEndDateRule } from '../../components/projects/endDateRule';
import { createHoursRule } from '../../components/projects/hours';
import { createRateRule } from '../../components/rates/rateRules';
import type { Session } from '../../context/session';
import { formatDecimalInput } from '../../utils/numbers';
import {
  createChoiceRule,
  createDecimalRule,
  createNoteRule,
  createTextRule,
} from '../../utils/validation';

export interface ProjectFormValues {
  name: string;
  billingType: BillingType;
  account: Reference | null;
  requirements: string;
  team: Reference[];
  start: string | null;
  end: string | null;
  budgetHours: string;
  budgetCost: string;
  billRate: string;
  fixedPrice: string;
  currency: string;
  rateToBase: string;
  /** The first work date of the uninvoiced time that takes a changed rate. */
  repriceFrom: string | null;
}

// A rule that depends on billingType strips its field while the form hides it.
export const projectFormSchema = object({
  name: createTextRule().required('Enter the project’s name.'),
  billingType: createChoiceRule<BillingType>().required(),
  account: createReferenceRule().when('billingType', ([billingType], rule) =>
    billingType === 'internal' ? rule.transform(() => null) : rule.required('Choose an account.'),
  ),
  requirements: createNoteRule(),
  team: array(mixed<Reference>().required()).required(),
  start: createChoiceRule(),
  end: createEndDateRule(),
  budgetHours: createHoursRule(),
  budgetCost: createDecimalRule(),
  billRate: createDecimalRule().when('billingType', ([billingType], rule) =>
    billingType === 'internal' ? rule.optional().strip() : rule,
  ),
  fixedPrice: createDecimalRule().when('billingType', ([billingType], rule) =>
    billingType === 'fixed' ? rule.required('Enter the agreed price.') : rule.optional().strip(),
  ),
  currency: createChoiceRule().required(),
  rateToBase: createRateRule().required('Enter the exchange rate.'),
  repriceFrom: createChoiceRule(),
});

type ParsedProjectForm = InferType<typeof projectFormSchema>;

export function getNewProjectValues(
  { workspace }: Session,
  account: Account | undefined,
  today: string,
): ProjectFormValues {
  const currency = account?.currency ?? workspace.baseCurrency;
  return {
    name: '',
    billingType: 'hourly',
    account: createReference(account?.id, account?.name),
    requirements: '',
    team: [],
    start: today,
    end: null,
    budgetHours: '',
    budgetCost: '',
    billRate: '',
    fixedPrice: '',
    currency,
    rateToBase: currency === workspace.baseCurrency ? '1' : '',
    repriceFrom: null,
  };
}

export function getStoredProjectValues(project: Project): ProjectFormValues {
  return {
    name: project.name,
    billingType: project.billingType,
    account: createReference(project.accountId, project.accountName),
    requirements: project.requirements,
    team: project.team,
    start: project.start,
    end: project.end,
    budgetHours: formatDecimalInput(project.budgetHours),
    budgetCost: formatDecimalInput(project.budgetCost),
    billRate: formatDecimalInput(project.billRate),
    fixedPrice: formatDecimalInput(project.fixedPrice),
    currency: project.currency,
    rateToBase: formatDecimalInput(project.rateToBase),
    repriceFrom: null,
  };
}

export function buildProjectBody({
  account,
  team,
  ...fields
}: Partial<Omit<ParsedProjectForm, 'repriceFrom'>>): ProjectChanges {
  return {
    ...fields,
    accountId: account && account.id,
    memberIds: team?.map(member => member.id),
  };
}
