import Square from 'lucide-react-native/icons/square';
import TimerIcon from 'lucide-react-native/icons/timer';
import { useState, type ReactElement } from 'react';
import type { TimeEntry } from '../../api/timeEntries';
import { useFeedback } from '../../context/feedback';
import { useTheme } from '../../context/theme';
import { useTimer } from '../../hooks/useTimer';
import { useTimerActions } from '../../hooks/useTimerActions';
import { getEntryTitle } from '../time/entryText';
import { IconButton } from '../ui/Button';
import { Touchable } from '../ui/Touchable';
import { ElapsedTime } from './ElapsedTime';
import { TimerPicker } from './TimerPicker';

/** The timer's compact form, for screens whose footer takes the bar's position. */
export function HeaderTimer(): ReactElement {
  const { tw, colors } = useTheme();
  const { showToast } = useFeedback();
  const { runningEntry, lastEntry } = useTimer();
  const { startTracking, stopTracking } = useTimerActions();
  const [isPicking, setIsPicking] = useState(false);

  // The button has no room for the entry's title, so a toast names it.
  async function continueEntry(entry: TimeEntry): Promise<void> {
    await startTracking(entry);
    showToast(`Tracking ${getEntryTitle(entry)}`);
  }

  return (
    <>
      {runningEntry ? (
        <Touchable
          label="Stop timer"
          onPress={stopTracking}
          style={tw`min-h-11 flex-row items-center gap-2 rounded-control bg-floating px-3`}
        >
          <ElapsedTime key={runningEntry.id} start={runningEntry.start} variant="strong" />
          <Square size={12} color={colors['floating-accent']} fill={colors['floating-accent']} />
        </Touchable>
      ) : (
        <IconButton
          icon={TimerIcon}
          label={lastEntry ? `Continue ${getEntryTitle(lastEntry)}` : 'Start timer'}
          onPress={() => (lastEntry ? continueEntry(lastEntry) : setIsPicking(true))}
        />
      )}
      {isPicking && <TimerPicker onClose={() => setIsPicking(false)} />}
    </>
  );
}
