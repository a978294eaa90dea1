import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import { IconButton } from '../ui/Button';
import { Input, type InputProps } from '../ui/Input';
import { FieldFrame, useFieldState, type FieldProps } from './Field';

type TextFieldProps = FieldProps & InputProps;

export function TextField({ name, hint, ...props }: TextFieldProps): ReactElement {
  const { value, error, setValue } = useFieldState<string>(name);
  return (
    <FieldFrame label={props.label} hint={hint} error={error}>
      <Input value={value} onChangeText={setValue} hasError={Boolean(error)} {...props} />
    </FieldFrame>
  );
}

export function EmailField(props: TextFieldProps): ReactElement {
  return <TextField inputMode="email" autoCapitalize="none" autoCorrect={false} {...props} />;
}

/** Pair it with `createDecimalRule`. */
export function DecimalField({
  allowsNegative,
  ...props
}: TextFieldProps & { allowsNegative?: boolean }): ReactElement {
  // The decimal pad of iOS has no minus sign.
  const keyboardType = allowsNegative ? 'numbers-and-punctuation' : 'decimal-pad';
  return <TextField keyboardType={keyboardType} selectTextOnFocus {...props} />;
}

export function PasswordField(props: TextFieldProps): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          label={isVisible ? 'Hide characters' : 'Show characters'}
          variant="plain"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
