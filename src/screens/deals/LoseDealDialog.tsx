import type { ReactElement } from 'react';
import { View } from 'react-native';
import { object } from 'yup';
import { loseDeal, type Deal } from '../../api/deals';
import { FormDialog } from '../../components/forms/FormDialog';
import { TextField } from '../../components/forms/TextField';
import { Chip } from '../../components/ui/Chip';
import { useTheme } from '../../context/theme';
import { useForm } from '../../hooks/useForm';
import { useSaveChange } from '../../hooks/useSaveChange';
import { useToday } from '../../hooks/useToday';
import { createNoteRule } from '../../utils/validation';

const COMMON_REASONS = ['Price too high', 'Chose a competitor', 'No budget', 'No response'];

const lossSchema = object({ lostReason: createNoteRule().required('Say why the deal was lost.') });

export function LoseDealDialog({ deal, onClose }: { deal: Deal; onClose(): void }): ReactElement {
  const { tw } = useTheme();
  const today = useToday();
  const saveChange = useSaveChange();
  const form = useForm({
    initialValues: { lostReason: '' },
    schema: lossSchema,
    async onSubmit({ lostReason }) {
      await saveChange(loseDeal(deal, lostReason, today), 'Marked as lost');
      onClose();
    },
  });

  return (
    <FormDialog
      form={form}
      title="Mark as lost"
      subtitle={deal.title}
      submitLabel="Mark lost"
      onClose={onClose}
    >
      <View style={tw`flex-row flex-wrap gap-x-2`}>
        {COMMON_REASONS.map(reason => (
          <Chip
            key={reason}
            label={reason}
            isSelected={form.values.lostReason === reason}
            onPress={() => form.setFieldValue('lostReason', reason)}
          />
        ))}
      </View>
      <TextField name="lostReason" label="Reason" multiline />
    </FormDialog>
  );
}
