import { useField, useFormikContext } from 'formik';
import {
  Children,
  useContext,
  useEffect,
  useRef,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/theme';
import { Text } from '../ui/Text';
import { InvalidFieldsContext } from './useInvalidFieldScroll';

export interface FieldProps {
  /** The field's path in the form's values. */
  name: string;
  label: string;
  hint?: string;
}

interface FieldState<Value> {
  value: Value;
  /** Set once the user has tried to submit. */
  error: string | undefined;
  setValue(value: Value): void;
}

export function useFieldState<Value>(name: string): FieldState<Value> {
  const [{ value }, { error }, { setValue }] = useField<Value>(name);
  const { submitCount } = useFormikContext();
  return {
    value,
    error: submitCount > 0 && typeof error === 'string' ? error : undefined,
    setValue: newValue => void setValue(newValue),
  };
}

interface FieldFrameProps extends PropsWithChildren {
  label: string;
  hint?: string;
  error?: string;
}

/** The label above a control, and the error or hint below it. */
export function FieldFrame({ label, hint, error, children }: FieldFrameProps): ReactElement {
  const { tw } = useTheme();
  const invalidFields = useContext(InvalidFieldsContext);
  const frameRef = useRef<View>(null);

  useEffect(() => {
    const frame = frameRef.current;
    if (!error || !frame) {
      return undefined;
    }
    invalidFields?.add(frame);
    return () => void invalidFields?.delete(frame);
  }, [error, invalidFields]);

  return (
    <View ref={frameRef} collapsable={false} style={tw`gap-1.5`}>
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Text variant="caption" color="danger" role="alert">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

/** Fields side by side, wrapping when one would be narrower than `minWidth`. */
export function FieldRow({
  minWidth = 150,
  children,
}: PropsWithChildren<{ minWidth?: number }>): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row flex-wrap gap-x-3 gap-y-3.5`}>
      {Children.map(
        children,
        field =>
          field && <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: minWidth }}>{field}</View>,
      )}
    </View>
  );
}
