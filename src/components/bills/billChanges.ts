import { calculateNetAmount } from '../../../server/src/domain/splits.ts';
import { createBill, updateBill, type Bill, type BillFields, type Split } from '../../api/bills';
import type { Change } from '../../api/changes';
import type { Session } from '../../context/session';
import { getPickedFile, PLAIN_FIELDS, type BillValues } from './billForm';
import { buildSplits, rescaleSplits } from './splitRows';

/** The row that a new bill's form starts from. */
export function createBlankBill(
  { member, workspace }: Pick<Session, 'member' | 'workspace'>,
  fields: Pick<Bill, 'id' | 'kind' | 'date'>,
): Bill {
  return {
    ...fields,
    submitterId: member.id,
    submitterName: member.name,
    supplier: '',
    description: '',
    dueDate: null,
    paidDate: null,
    currency: workspace.baseCurrency,
    rateToBase: '1',
    amount: '',
    vatPct: workspace.defaultVatPct,
    net: '',
    receiptFileId: null,
    receiptName: null,
    receiptContentType: null,
    receiptUrl: null,
    splits: [],
  };
}

function buildProjectSplits(values: BillValues): Split[] {
  const { project, accountName, billable, amount } = values;
  if (!project) {
    return [];
  }
  return buildSplits(values, [
    { projectId: project.id, projectName: project.name, accountName, billable, amount },
  ]);
}

/** The values that are fields of the API. Absent ones stay absent. */
function pickBillFields(values: Partial<BillValues>): BillFields {
  const entries = PLAIN_FIELDS.filter(field => field in values).map(field => [
    field,
    values[field],
  ]);
  const fields: BillFields = Object.fromEntries(entries);
  return values.submitter ? { ...fields, submitterId: values.submitter.id } : fields;
}

function getDerivedFields(values: BillValues): Partial<Bill> {
  return {
    net: calculateNetAmount(values.amount, values.vatPct, values.currency),
    submitterName: values.submitter.name,
    receiptName: values.receipt?.name ?? null,
  };
}

export function buildCreation(blankBill: Bill, values: BillValues): Change {
  const fields = { ...pickBillFields(values), splits: buildProjectSplits(values) };
  const bill = { ...blankBill, ...fields, ...getDerivedFields(values) };
  return createBill(bill, { fields, receipt: getPickedFile(values.receipt) });
}

export function buildUpdate(bill: Bill, values: BillValues, changes: Partial<BillValues>): Change {
  const fields = pickBillFields(changes);
  if ('project' in changes || 'billable' in changes) {
    fields.splits = buildProjectSplits(values);
  } else if (changes.amount ?? changes.currency) {
    fields.splits = rescaleSplits(values, bill.splits);
  }
  if (changes.currency) {
    fields.rateToBase = values.rateToBase;
  }
  if ('receipt' in changes) {
    fields.receiptFileId = null;
  }
  const receipt = getPickedFile(changes.receipt);
  return updateBill(bill, { fields, derivedFields: getDerivedFields(values), receipt });
}
