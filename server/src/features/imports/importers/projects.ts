import type { ImportField } from '../../../domain/imports.ts';
import {
  isValidDateRange,
  type BillingType,
  type ProjectStatus,
} from '../../../domain/projects.ts';
import { EXCHANGE_RATE_RANGE, type RowReader } from '../parsing/rowReader.ts';
import { loadProjectResolver } from '../plan/projects.ts';
import type { Importer } from './importer.ts';

type ProjectValues = {
  name: string;
  account: string | null;
  billingType: BillingType | null;
  billRate: string | null;
  fixedPrice: string | null;
  currency: string | null;
  rateToBase: string | null;
  budgetHours: string | null;
  start: string | null;
  end: string | null;
  stage: string | null;
  status: ProjectStatus;
  requirements: string;
};

const BILLING_KEYWORDS = {
  hourly: ['timeandmaterials', 'timematerials', 'tm'],
  fixed: ['fixedfee', 'fixedprice'],
  retainer: ['recurring'],
  internal: ['nonbillable'],
};
const STATUS_KEYWORDS = {
  active: ['open', 'inprogress', 'ongoing'],
  done: ['completed', 'complete', 'closed', 'finished'],
  archived: ['inactive', 'canceled', 'cancelled'],
};

export const projectImporter: Importer<ProjectValues> = {
  readRow(reader: RowReader<ImportField<'projects'>>) {
    const name = reader.readRequiredText('name');
    const fixedPrice = reader.readDecimal('fixedPrice');
    const billingType =
      reader.readChoice('billingType', BILLING_KEYWORDS) ??
      (Number(fixedPrice) > 0 ? 'fixed' : null);
    const account = billingType === 'internal' ? null : reader.readText('account');
    if (!account && billingType && billingType !== 'internal') {
      reader.refuseEmptyField('account');
    }
    const start = reader.readDate('start');
    const end = reader.readDate('end');
    if (!isValidDateRange(start, end)) {
      reader.refuseField('ends_before_start', 'end', `a date on or after ${start}`);
    }
    return {
      name,
      account,
      billingType,
      billRate: reader.readDecimal('billRate'),
      fixedPrice,
      currency: reader.readCurrency('currency', ['billRate', 'fixedPrice']),
      rateToBase: reader.readDecimal('rateToBase', EXCHANGE_RATE_RANGE),
      budgetHours: reader.readDecimal('budgetHours'),
      start,
      end,
      stage: reader.readText('stage'),
      status: reader.readChoice('status', STATUS_KEYWORDS) ?? 'active',
      requirements: reader.readNote('requirements'),
    };
  },

  async loadPlanner(plan) {
    const { findProject, planProject } = await loadProjectResolver(plan);
    return {
      planRecord(values) {
        if (findProject(values.name, values.account)) {
          return 'duplicate';
        }
        const { billRate, fixedPrice, budgetHours, requirements, start, end } = values;
        planProject(values, {
          billRate,
          fixedPrice,
          budgetHours,
          requirements,
          startDate: start,
          endDate: end,
        });
        return 'new';
      },
    };
  },
};
