import { FormikProvider, type FormikValues } from 'formik';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/theme';
import { useDiscardConfirmation, type Form } from '../../hooks/useForm';
import { useLayout } from '../../hooks/useLayout';
import { Button, IconButton } from '../ui/Button';
import { Dialog, type DialogProps } from '../ui/Dialog';
import { FormError } from './FormError';

interface FormDialogProps<Values> extends Omit<DialogProps, 'footer' | 'isBare'> {
  form: Form<Values>;
  submitLabel?: string;
  isDestructive?: boolean;
  onDelete?: () => unknown;
}

/** A short form. Closing it with unsaved input asks first; the form's `onSubmit` closes it. */
export function FormDialog<Values extends FormikValues>(
  props: FormDialogProps<Values>,
): ReactElement {
  const { form, submitLabel = 'Save', isDestructive, onDelete, onClose, ...dialogProps } = props;
  const { tw } = useTheme();
  const { isCompact } = useLayout();
  const confirmDiscard = useDiscardConfirmation();

  async function requestClose(): Promise<void> {
    if (!form.dirty || (await confirmDiscard())) {
      onClose();
    }
  }

  const footer = (
    <>
      <FormError />
      <View style={tw`flex-row justify-end gap-3`}>
        {onDelete && (
          <IconButton
            icon={Trash}
            label="Delete"
            variant="danger"
            onPress={onDelete}
            style={tw`mr-auto`}
          />
        )}
        {!isCompact && <Button label="Cancel" onPress={() => void requestClose()} />}
        <Button
          label={submitLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isBusy={form.isSubmitting}
          onPress={form.submitForm}
          style={isCompact ? tw`flex-1` : tw`min-w-28`}
        />
      </View>
    </>
  );

  return (
    <FormikProvider value={form}>
      <Dialog {...dialogProps} footer={footer} onClose={() => void requestClose()} />
    </FormikProvider>
  );
}
