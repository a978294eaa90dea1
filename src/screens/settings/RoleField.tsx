import type { ReactElement } from 'react';
import { ROLES, type Role } from '../../../server/src/domain/permissions.ts';
import { ROLE_LABELS } from '../../../server/src/domain/roleLabels.ts';
import { useFieldState } from '../../components/forms/Field';
import { SelectField } from '../../components/forms/SelectField';
import { createChoiceRule } from '../../utils/validation';

const ROLE_DESCRIPTIONS: Record<Role, string> = {
  manager: 'Everything, including settings and approvals',
  sales: 'Accounts, deals, quotes and projects',
  member: 'Tasks and their own time; sees no rates',
  finance: 'Invoices, bills, costs and reports',
};

const ROLE_OPTIONS = ROLES.map(role => ({
  value: role,
  label: ROLE_LABELS[role],
  description: ROLE_DESCRIPTIONS[role],
}));

export const roleRule = createChoiceRule<Role>().required('Choose a role.');

export function RoleField(): ReactElement {
  const { value } = useFieldState<Role>('role');
  return (
    <SelectField name="role" label="Role" hint={ROLE_DESCRIPTIONS[value]} options={ROLE_OPTIONS} />
  );
}
