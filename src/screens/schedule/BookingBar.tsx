import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { Booking } from '../../api/schedule';
import { formatPeriod } from '../../components/time/timeOffText';
import { Touchable } from '../../components/ui/Touchable';
import { useSession } from '../../context/session';
import { useTheme } from '../../context/theme';
import type { Tone } from '../../theme/palette';
import { Bar } from './Bar';
import type { Chart } from './chart';
import { getBarFrame, getDragMode, LANE_HEIGHT } from './geometry';
import type { BookingDrag } from './useBookingDrag';

const LONG_PRESS_MS = 300;
// Without `danger`, which marks over-allocation.
const TONES: Tone[] = ['accent', 'success', 'info'];
const HASH_MULTIPLIER = 11;
const HASH_MODULUS = 65_521;

function getProjectTone(projectName: string): Tone {
  const hash = [...projectName].reduce(
    (value, character) => (value * HASH_MULTIPLIER + character.charCodeAt(0)) % HASH_MODULUS,
    0,
  );
  return TONES[hash % TONES.length] ?? 'accent';
}

interface BookingBarProps {
  booking: Booking;
  label: string;
  top: number;
  chart: Chart;
  drag: BookingDrag;
  onPress(): unknown;
}

export function BookingBar(props: BookingBarProps): ReactElement {
  const { booking, label, top, chart, drag, onPress } = props;
  const { tw } = useTheme();
  const { can } = useSession();
  const isTask = booking.kind === 'task';
  const isEditable = isTask || can('allocations:edit');
  const isDragged = drag.draft?.id === booking.id;
  const frame = getBarFrame(booking, chart.timeline);
  const periodText = formatPeriod(booking, chart.today);

  // The bar snaps to days and the row recomputes its load, so the callbacks run in React.
  const gesture = Gesture.Pan()
    .enabled(isEditable)
    .activateAfterLongPress(LONG_PRESS_MS)
    .runOnJS(true)
    .onStart(({ x, absoluteX }) => drag.startDrag(booking, getDragMode(frame, x), absoluteX))
    .onUpdate(({ absoluteX }) => drag.updateDrag(absoluteX))
    .onEnd((_event, isSuccess) => void drag.finishDrag(isSuccess));

  return (
    <GestureDetector gesture={gesture} touchAction="manipulation">
      <View
        collapsable={false}
        testID={isDragged ? 'dragged-card' : undefined}
        style={[
          tw.style('absolute', isDragged && 'z-10'),
          { top, left: frame.left, width: frame.width, height: LANE_HEIGHT },
        ]}
      >
        <Touchable
          label={`${label}, ${periodText}`}
          disabled={!isEditable}
          onPress={onPress}
          style={tw`flex-1`}
        >
          <Bar
            label={isDragged ? `${periodText} · ${label}` : label}
            tone={getProjectTone(booking.projectName)}
            frame={frame}
            scrollX={chart.scrollX}
            icon={isTask ? SquareCheck : undefined}
            isOutlined={isTask}
            hasHandles={isEditable}
            isActive={isDragged}
          />
        </Touchable>
      </View>
    </GestureDetector>
  );
}
