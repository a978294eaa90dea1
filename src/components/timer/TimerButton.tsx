import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/theme';
import { useTimer } from '../../hooks/useTimer';
import { useTimerActions } from '../../hooks/useTimerActions';
import { Touchable } from '../ui/Touchable';
import { IconTile } from '../ui/Icon';
import { createTimerTarget, type TimerProject, type TimerTask } from './timerTarget';

const TILE_SIZE = 34;

interface TimerTileProps {
  /** Completes "Start timer on …". */
  name: string;
  isRunning?: boolean;
  onPress(): unknown;
}

/** The start or stop control of a list row. */
export function TimerTile({ name, isRunning, onPress }: TimerTileProps): ReactElement {
  const { tw, colors } = useTheme();
  return (
    <Touchable
      label={`${isRunning ? 'Stop' : 'Start'} timer on ${name}`}
      onPress={onPress}
      style={tw`h-11 w-11 items-center justify-center`}
    >
      {isRunning ? (
        <View style={tw`h-8.5 w-8.5 items-center justify-center rounded-[11px] bg-floating-accent`}>
          <Square
            size={13}
            color={colors['on-floating-accent']}
            fill={colors['on-floating-accent']}
          />
        </View>
      ) : (
        <IconTile icon={Play} size={TILE_SIZE} />
      )}
    </Touchable>
  );
}

interface TimerButtonProps {
  project: TimerProject;
  task?: TimerTask;
}

/** Starts the timer on a project or task in one tap, or stops it while it runs there. */
export function TimerButton({ project, task }: TimerButtonProps): ReactElement {
  const { runningEntry } = useTimer();
  const { startTracking, stopTracking } = useTimerActions();
  const isRunning = task
    ? runningEntry?.taskId === task.id
    : runningEntry?.projectId === project.id;
  return (
    <TimerTile
      name={task?.title ?? project.name}
      isRunning={isRunning}
      onPress={isRunning ? stopTracking : () => startTracking(createTimerTarget(project, task))}
    />
  );
}
