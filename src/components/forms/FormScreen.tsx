import { usePreventRemove } from '@react-navigation/native';
import { FormikProvider, type FormikValues } from 'formik';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useTheme } from '../../context/theme';
import { useDiscardConfirmation, type Form } from '../../hooks/useForm';
import { useLayout } from '../../hooks/useLayout';
import { useNavigator } from '../../hooks/useNavigator';
import { Screen } from '../layout/Screen';
import type { OptionalActions } from '../ui/ActionMenu';
import { Button } from '../ui/Button';
import { FormError } from './FormError';

// The footer rides on the keyboard, so the focused field must clear both.
const FOOTER_CLEARANCE = 130;

interface FormScreenProps<Values> extends PropsWithChildren {
  form: Form<Values>;
  title: string;
  subtitle?: string;
  submitLabel?: string;
  /** Shown in the footer before the submit button: a total or a second button. */
  footerContent?: ReactNode;
  menuActions?: OptionalActions;
}

/** A long form with a fixed footer. Leaving with unsaved input asks first, except during submit. */
export function FormScreen<Values extends FormikValues>(
  props: FormScreenProps<Values>,
): ReactElement {
  const { form, submitLabel = 'Save', footerContent, children, ...screenProps } = props;
  const { tw } = useTheme();
  const { isCompact, pagePadding, gap } = useLayout();
  const navigator = useNavigator();
  const confirmDiscard = useDiscardConfirmation();

  usePreventRemove(form.dirty, async ({ data }) => {
    if (form.isSubmitting || (await confirmDiscard())) {
      navigator.dispatch(data.action);
    }
  });

  const footer = (
    <>
      <FormError />
      <View style={tw`flex-row items-center justify-end gap-3`}>
        {footerContent}
        <Button
          label={submitLabel}
          variant="primary"
          isBusy={form.isSubmitting}
          onPress={form.submitForm}
          style={isCompact ? tw`shrink grow` : tw`min-w-36`}
        />
      </View>
    </>
  );

  return (
    <FormikProvider value={form}>
      <Screen {...screenProps} footer={footer}>
        <KeyboardAwareScrollView
          bottomOffset={FOOTER_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ padding: pagePadding, gap }}
        >
          {children}
        </KeyboardAwareScrollView>
      </Screen>
    </FormikProvider>
  );
}
