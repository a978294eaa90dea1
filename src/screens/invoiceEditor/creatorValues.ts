import type { TimeGrouping } from '../../../server/src/domain/timeLines.ts';
import type { Reference } from '../../components/forms/RecordField';

export interface CreatorValues {
  account: Reference | null;
  project: Reference | null;
  content: 'work' | 'empty';
  until: string;
  groupBy: TimeGrouping;
  /** Null takes the project's, else the account's. */
  currency: string | null;
  rateToBase: string;
  excludedTimeEntryIds: string[];
  excludedSplitIds: string[];
  /** The typed amounts of instalments. */
  amountsByProjectId: Record<string, string>;
}
