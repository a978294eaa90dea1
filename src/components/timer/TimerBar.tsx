import List from 'lucide-react-native/icons/list';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import TimerIcon from 'lucide-react-native/icons/timer';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { TimeEntry } from '../../api/timeEntries';
import { useTheme } from '../../context/theme';
import { useLayout } from '../../hooks/useLayout';
import { useTimer } from '../../hooks/useTimer';
import { useTimerActions } from '../../hooks/useTimerActions';
import { SHADOWS } from '../../theme/theme';
import { joinParts } from '../../utils/text';
import { getEntryContext, getEntryTitle } from '../time/entryText';
import { TimeEntryFormDialog } from '../time/TimeEntryFormDialog';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { ElapsedTime } from './ElapsedTime';
import { TimerPicker } from './TimerPicker';

interface ToggleProps {
  label: string;
  isRunning: boolean;
  onPress(): unknown;
}

function TimerToggle({ label, isRunning, onPress }: ToggleProps): ReactElement {
  const { tw, colors } = useTheme();
  const Glyph = isRunning ? Square : Play;
  const color = colors['on-floating-accent'];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={tw`h-11 w-11 items-center justify-center rounded-control bg-floating-accent`}
    >
      <Glyph size={isRunning ? 14 : 17} color={color} fill={color} />
    </Touchable>
  );
}

function TimerCaption({ entry }: { entry: TimeEntry | undefined }): ReactElement {
  const { tw } = useTheme();
  const context = entry ? getEntryContext(entry) : 'Choose a project or task';
  return (
    <View style={tw`shrink grow`}>
      <Text variant="strong" color="on-floating" numberOfLines={1}>
        {entry ? getEntryTitle(entry) : 'Track time'}
      </Text>
      {context ? (
        <Text variant="caption" color="on-floating-secondary" numberOfLines={1}>
          {context}
        </Text>
      ) : null}
    </View>
  );
}

/** Running, it shows the entry and stops it. Idle, it offers the last project or task. */
export function TimerBar(): ReactElement {
  const { tw } = useTheme();
  const { isCompact } = useLayout();
  const { runningEntry, lastEntry } = useTimer();
  const { startTracking, stopTracking } = useTimerActions();
  const [isPicking, setIsPicking] = useState(false);
  const [editedEntry, setEditedEntry] = useState<TimeEntry>();
  const captionStyle = tw`min-h-11 flex-1 flex-row items-center gap-3 pl-3.5 pr-2`;

  return (
    <View
      role="group"
      aria-label="Timer"
      style={[
        tw.style('flex-row items-center rounded-[18px] bg-floating p-1.5', !isCompact && 'w-96'),
        SHADOWS.floating,
      ]}
    >
      {runningEntry ? (
        <>
          <Touchable
            label={joinParts(['Edit running timer', getEntryTitle(runningEntry)], ': ')}
            onPress={() => setEditedEntry(runningEntry)}
            style={captionStyle}
          >
            <View style={tw`h-2 w-2 rounded-full bg-floating-success`} />
            <TimerCaption entry={runningEntry} />
            <ElapsedTime key={runningEntry.id} start={runningEntry.start} variant="heading" />
          </Touchable>
          <TimerToggle label="Stop timer" isRunning onPress={stopTracking} />
        </>
      ) : (
        <>
          <Touchable
            label="Choose what to track"
            onPress={() => setIsPicking(true)}
            style={captionStyle}
          >
            <Icon icon={TimerIcon} color="on-floating-secondary" />
            <TimerCaption entry={lastEntry} />
            {lastEntry && <Icon icon={List} color="on-floating-secondary" />}
          </Touchable>
          <TimerToggle
            label={lastEntry ? `Continue ${getEntryTitle(lastEntry)}` : 'Start timer'}
            isRunning={false}
            onPress={() => (lastEntry ? startTracking(lastEntry) : setIsPicking(true))}
          />
        </>
      )}
      {isPicking && <TimerPicker onClose={() => setIsPicking(false)} />}
      {editedEntry && (
        <TimeEntryFormDialog row={editedEntry} onClose={() => setEditedEntry(undefined)} />
      )}
    </View>
  );
}
