import { FormikProvider } from 'formik';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { object, string } from 'yup';
import { exportAccounting } from '../../api/exports';
import { DateField } from '../../components/forms/DateField';
import { FieldRow } from '../../components/forms/Field';
import { FormError } from '../../components/forms/FormError';
import { Button } from '../../components/ui/Button';
import { Card, CardHeader } from '../../components/ui/Card';
import { ChipGroup } from '../../components/ui/Chip';
import { useTheme } from '../../context/theme';
import { useFileActions } from '../../hooks/useFiles';
import { useForm } from '../../hooks/useForm';
import { useLayout } from '../../hooks/useLayout';
import { useToday } from '../../hooks/useToday';
import { getPeriod, getPeriodName, PERIOD_OPTIONS } from './accountingPeriods';

const PERIOD_SCHEMA = object({
  from: string().required(),
  to: string()
    .required()
    .test('order', 'Choose a day on or after the first.', (to, { parent }) => to >= parent.from),
});

export function AccountingCard(): ReactElement {
  const { tw } = useTheme();
  const { isCompact } = useLayout();
  const { shareDownload } = useFileActions();
  const today = useToday();
  const form = useForm({
    initialValues: getPeriod('lastMonth', today),
    schema: PERIOD_SCHEMA,
    onSubmit: period =>
      shareDownload(exportAccounting(period), `accounting-${period.from}-to-${period.to}.zip`),
  });

  return (
    <Card>
      <CardHeader
        title="For your accountant"
        subtitle="Invoices, credit notes, VAT by rate, payments and bills of one period"
      />
      <FormikProvider value={form}>
        <View style={tw`gap-3 px-4 pb-4`}>
          <ChipGroup
            label="Period"
            options={PERIOD_OPTIONS}
            value={getPeriodName(form.values, today)}
            onChange={name => name !== 'custom' && void form.setValues(getPeriod(name, today))}
          />
          <FieldRow>
            <DateField name="from" label="First day" />
            <DateField name="to" label="Last day" minDate={form.values.from} />
          </FieldRow>
          <FormError />
          <Button
            label="Export period"
            icon={Download}
            variant="primary"
            isBusy={form.isSubmitting}
            onPress={form.submitForm}
            style={tw.style(!isCompact && 'self-start')}
          />
        </View>
      </FormikProvider>
    </Card>
  );
}
