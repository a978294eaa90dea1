import { useNavigation } from '@react-navigation/native';
import { FormikProvider, type FormikValues } from 'formik';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { useTheme } from '../../context/theme';
import type { Form } from '../../hooks/useForm';
import { BrandBanner, BrandPanel } from './BrandPanel';

const MIN_SPLIT_WINDOW_WIDTH = 960;

interface AuthFormProps<Values> extends PropsWithChildren {
  form: Form<Values>;
  title: string;
  subtitle: string;
  submitLabel: string;
  hasBackButton?: boolean;
  /** Below the submit button. */
  footer?: ReactNode;
}

/** The frame of every signed-out screen. */
export function AuthForm<Values extends FormikValues>(props: AuthFormProps<Values>): ReactElement {
  const { form, title, subtitle, submitLabel, hasBackButton = true, footer, children } = props;
  const { tw } = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isSplit = useWindowDimensions().width >= MIN_SPLIT_WINDOW_WIDTH;

  return (
    <FormikProvider value={form}>
      <View style={tw`flex-1 flex-row bg-background`}>
        {isSplit && <BrandPanel />}
        <KeyboardAwareScrollView
          bottomOffset={96}
          keyboardShouldPersistTaps="handled"
          style={tw`flex-1`}
          contentContainerStyle={[
            tw`grow justify-center p-4`,
            { paddingTop: insets.top + 16, paddingBottom: insets.bottom + 16 },
          ]}
        >
          <View style={tw`w-full max-w-100 gap-3.5 self-center`}>
            {!isSplit && <BrandBanner />}
            {hasBackButton && (
              <Button
                label="Back to sign-in"
                icon={ArrowLeft}
                variant="link"
                onPress={navigation.goBack}
                style={tw`-mb-2 self-start px-0`}
              />
            )}
            <View style={tw.style('gap-0.5', !hasBackButton && 'pt-3')}>
              <Text variant="metric" role="heading">
                {title}
              </Text>
              <Text color="secondary">{subtitle}</Text>
            </View>
            {children}
            {form.status ? <Notice title={form.status} /> : null}
            <Button
              label={submitLabel}
              variant="primary"
              isBusy={form.isSubmitting}
              onPress={form.submitForm}
            />
            {footer}
          </View>
        </KeyboardAwareScrollView>
      </View>
    </FormikProvider>
  );
}
