import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getCurrentStepStart } from '../../../server/src/domain/processes.ts';
import { finishCurrentStep, type ProcessRun } from '../../api/processes';
import { Button } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { useTheme } from '../../context/theme';
import { useSendRequest } from '../../hooks/useSendRequest';
import { formatInstant } from '../../utils/dates';
import { joinParts } from '../../utils/text';
import { formatElapsedTime } from './processLabels';

interface RunStepProps {
  run: ProcessRun;
  step: ProcessRun['steps'][number];
  index: number;
}

export function RunStep({ run, step, index }: RunStepProps): ReactElement {
  const { name, finishedAt, finishedByName, durationMinutes } = step;
  const { tw } = useTheme();
  const sendRequest = useSendRequest();
  const isFinished = finishedAt !== null;
  const isCurrent = run.status === 'running' && index === run.stepIndex;
  const caption = joinParts([
    isCurrent && `Open since ${formatInstant(getCurrentStepStart(run))}`,
    finishedByName,
    finishedAt && formatInstant(finishedAt),
  ]);

  return (
    <View style={tw`min-h-11 flex-row gap-3`}>
      <View style={tw`items-center`}>
        <View
          style={tw.style(
            'min-h-7 min-w-7 items-center justify-center rounded-full border border-border-strong',
            isFinished && 'border-success-tint bg-success-tint',
            isCurrent && 'border-accent bg-accent-tint',
          )}
        >
          {isFinished ? (
            <Icon icon={Check} color="success" size={15} />
          ) : (
            <Text variant="label" color={isCurrent ? 'accent' : 'secondary'}>
              {index + 1}
            </Text>
          )}
        </View>
        {index < run.steps.length - 1 && <View style={tw`my-0.5 w-0.5 flex-1 bg-border`} />}
      </View>
      <View style={tw`flex-1 pb-3 pt-1`}>
        <Text variant="strong" color={isFinished || isCurrent ? 'primary' : 'secondary'}>
          {name}
        </Text>
        {caption ? <Text variant="caption">{caption}</Text> : null}
      </View>
      {durationMinutes !== null && (
        <Text color="secondary" style={tw`pt-1`}>
          {formatElapsedTime(durationMinutes)}
        </Text>
      )}
      {isCurrent && (
        <Button
          label="Finish step"
          variant="tinted"
          onPress={() => sendRequest(finishCurrentStep(run))}
          style={tw`self-start`}
        />
      )}
    </View>
  );
}
