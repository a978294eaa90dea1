import { FieldArray, type ArrayHelpers } from 'formik';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { MAX_PROCESS_STEP_COUNT } from '../../../server/src/domain/processes.ts';
import type { ProcessTemplate } from '../../api/processes';
import { FieldFrame, useFieldState } from '../../components/forms/Field';
import { Button, IconButton } from '../../components/ui/Button';
import { Input } from '../../components/ui/Input';
import { Text } from '../../components/ui/Text';
import { useDeviceServices } from '../../context/deviceServices';
import { useTheme } from '../../context/theme';

interface StepInputProps {
  index: number;
  stepCount: number;
  autoFocus: boolean;
  helpers: ArrayHelpers;
}

function StepInput({ index, stepCount, autoFocus, helpers }: StepInputProps): ReactElement {
  const { tw } = useTheme();
  const { value, error, setValue } = useFieldState<string>(`steps.${index}.name`);
  const position = index + 1;
  return (
    <View style={tw`gap-1`}>
      <View style={tw`flex-row items-center`}>
        <View style={tw`flex-1`}>
          <Input
            label={`Step ${position}`}
            placeholder={`Step ${position}`}
            value={value}
            onChangeText={setValue}
            hasError={Boolean(error)}
            autoFocus={autoFocus}
          />
        </View>
        <IconButton
          icon={ArrowUp}
          label={`Move step ${position} up`}
          variant="plain"
          disabledReason={index === 0 ? 'This is the first step.' : undefined}
          onPress={() => helpers.swap(index, index - 1)}
        />
        <IconButton
          icon={ArrowDown}
          label={`Move step ${position} down`}
          variant="plain"
          disabledReason={position === stepCount ? 'This is the last step.' : undefined}
          onPress={() => helpers.swap(index, index + 1)}
        />
        <IconButton
          icon={X}
          label={`Remove step ${position}`}
          variant="plain"
          disabledReason={stepCount === 1 ? 'A process needs at least one step.' : undefined}
          onPress={() => helpers.remove(index)}
        />
      </View>
      {error ? (
        <Text variant="caption" color="danger" role="alert">
          {error}
        </Text>
      ) : null}
    </View>
  );
}

/** Edits the `steps` of the surrounding form. */
export function StepsField(): ReactElement {
  const { tw } = useTheme();
  const { createUuid } = useDeviceServices();
  const { value: steps } = useFieldState<ProcessTemplate['steps']>('steps');
  const [addedStepId, setAddedStepId] = useState<string>();

  function addStep(helpers: ArrayHelpers): void {
    const id = createUuid();
    setAddedStepId(id);
    helpers.push({ id, name: '' });
  }

  return (
    <FieldArray name="steps">
      {helpers => (
        <FieldFrame label="Steps, in order">
          {steps.map((step, index) => (
            <StepInput
              key={step.id}
              index={index}
              stepCount={steps.length}
              autoFocus={step.id === addedStepId}
              helpers={helpers}
            />
          ))}
          {steps.length < MAX_PROCESS_STEP_COUNT && (
            <Button
              label="Add step"
              icon={Plus}
              variant="link"
              onPress={() => addStep(helpers)}
              style={tw`self-start`}
            />
          )}
        </FieldFrame>
      )}
    </FieldArray>
  );
}
