import type { ReactElement } from 'react';
import { object } from 'yup';
import { FieldRow } from '../../components/forms/Field';
import { FormDialog } from '../../components/forms/FormDialog';
import { SelectField } from '../../components/forms/SelectField';
import { EmailField, TextField } from '../../components/forms/TextField';
import { useSession } from '../../context/session';
import { useForm } from '../../hooks/useForm';
import { COUNTRY_OPTIONS } from '../../utils/regions';
import { createChoiceRule, createEmailRule, createTextRule } from '../../utils/validation';
import { useSaveWorkspace } from './useSaveWorkspace';

const companyFormSchema = object({
  name: createTextRule().required('Enter the workspace’s name.'),
  legalName: createTextRule(),
  street: createTextRule(),
  postalCode: createTextRule(),
  city: createTextRule(),
  country: createChoiceRule(),
  vatId: createTextRule(),
  billingEmail: createEmailRule(),
});

export function CompanyFormDialog({ onClose }: { onClose(): void }): ReactElement {
  const { workspace } = useSession();
  const saveWorkspace = useSaveWorkspace();
  const form = useForm({
    initialValues: {
      name: workspace.name,
      legalName: workspace.legalName ?? '',
      street: workspace.street ?? '',
      postalCode: workspace.postalCode ?? '',
      city: workspace.city ?? '',
      country: workspace.country,
      vatId: workspace.vatId ?? '',
      billingEmail: workspace.billingEmail ?? '',
    },
    schema: companyFormSchema,
    onSubmit: (_values, changes) => saveWorkspace(changes).then(onClose),
  });
  return (
    <FormDialog form={form} title="Company details" onClose={onClose}>
      <FieldRow minWidth={200}>
        <TextField name="name" label="Workspace name" autoCapitalize="words" />
        <TextField name="legalName" label="Legal name" autoCapitalize="words" />
      </FieldRow>
      <TextField name="street" label="Street address" autoCapitalize="words" />
      <FieldRow>
        <TextField name="postalCode" label="Postal code" autoCapitalize="characters" />
        <TextField name="city" label="City" autoCapitalize="words" />
      </FieldRow>
      <FieldRow>
        <SelectField name="country" label="Country" options={COUNTRY_OPTIONS} noneLabel="Not set" />
        <TextField name="vatId" label="VAT ID" autoCapitalize="characters" autoCorrect={false} />
      </FieldRow>
      <EmailField
        name="billingEmail"
        label="Billing e-mail"
        hint="Where customers’ replies to invoices go."
      />
    </FormDialog>
  );
}
