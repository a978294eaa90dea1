import type { TimeGrouping } from '../../../server/src/domain/timeLines.ts';
import type { Option } from '../../components/forms/SelectField';

export const GROUPING_OPTIONS: Option<TimeGrouping>[] = [
  { value: 'project', label: 'Project' },
  { value: 'task', label: 'Task' },
  { value: 'member', label: 'Person' },
  { value: 'entry', label: 'Time entry' },
];
