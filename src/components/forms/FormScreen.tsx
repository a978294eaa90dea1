import { usePreventRemove } from '@react-navigation/native';
import { FormikProvider, useFormikContext, type FormikValues } from 'formik';
import type { LucideIcon } from 'lucide-react-native';
import { useRef, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useTheme } from '../../context/theme';
import { useDiscardConfirmation, type Form } from '../../hooks/useForm';
import { useLayout } from '../../hooks/useLayout';
import { useNavigator } from '../../hooks/useNavigator';
import { BottomFade } from '../layout/BottomFade';
import { Screen } from '../layout/Screen';
import type { OptionalActions } from '../ui/ActionMenu';
import { Button } from '../ui/Button';
import { FormError } from './FormError';
import { InvalidFieldsContext, useInvalidFieldScroll } from './useInvalidFieldScroll';

// The footer is attached above the keyboard, so the focused field must clear both.
const FOOTER_CLEARANCE = 130;
const SIDE_PANEL_WIDTH = 256;

interface SubmitButtonProps {
  label: string;
  icon?: LucideIcon;
  disabledReason?: string;
  style?: StyleProp<ViewStyle>;
}

/** Submits the surrounding form. */
export function SubmitButton(props: SubmitButtonProps): ReactElement {
  const { isSubmitting, submitForm } = useFormikContext();
  return <Button variant="primary" isBusy={isSubmitting} onPress={submitForm} {...props} />;
}

interface FormScreenProps<Values> extends PropsWithChildren {
  form: Form<Values>;
  title: string;
  subtitle?: string;
  submitLabel?: string;
  submitDisabledReason?: string;
  /** Shown in the footer before the submit button: a total or a second button. */
  footerContent?: ReactNode;
  /** Stays beside the fields and replaces the footer, so it needs a `FormError` and a `SubmitButton`. */
  sidePanel?: ReactNode;
  menuActions?: OptionalActions;
}

/** A long form with a fixed footer. Leaving with unsaved input asks first, except during submit. */
export function FormScreen<Values extends FormikValues>(
  props: FormScreenProps<Values>,
): ReactElement {
  const {
    form,
    submitLabel = 'Save',
    submitDisabledReason,
    footerContent,
    sidePanel,
    children,
    ...screenProps
  } = props;
  const { tw } = useTheme();
  const { isCompact, pagePadding, gap } = useLayout();
  const navigator = useNavigator();
  const confirmDiscard = useDiscardConfirmation();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { invalidFields, contentRef } = useInvalidFieldScroll(scrollViewRef, form.isSubmitting);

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
        <SubmitButton
          label={submitLabel}
          disabledReason={submitDisabledReason}
          style={isCompact ? tw`shrink grow` : tw`min-w-36`}
        />
      </View>
    </>
  );

  return (
    <FormikProvider value={form}>
      <Screen {...screenProps} footer={!sidePanel && footer}>
        <View style={tw`flex-1 flex-row`}>
          <KeyboardAwareScrollView
            ref={scrollViewRef}
            bottomOffset={FOOTER_CLEARANCE}
            keyboardShouldPersistTaps="handled"
            style={tw`flex-1`}
          >
            <View
              ref={contentRef}
              collapsable={false}
              style={{ padding: pagePadding, paddingRight: sidePanel ? gap : pagePadding, gap }}
            >
              <InvalidFieldsContext value={invalidFields}>{children}</InvalidFieldsContext>
            </View>
          </KeyboardAwareScrollView>
          {sidePanel ? (
            <View style={{ width: SIDE_PANEL_WIDTH + pagePadding }}>
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={{ padding: pagePadding, paddingLeft: 0, gap }}
              >
                {sidePanel}
              </ScrollView>
            </View>
          ) : null}
          {sidePanel ? <BottomFade /> : null}
        </View>
      </Screen>
    </FormikProvider>
  );
}
