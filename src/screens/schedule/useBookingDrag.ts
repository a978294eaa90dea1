import { useRef, useState } from 'react';
import { describeError } from '../../api/errorMessages';
import { updateBookingDates, type Booking } from '../../api/schedule';
import { useFeedback } from '../../context/feedback';
import { useSendRequest } from '../../hooks/useSendRequest';
import { shiftPeriod, type DragMode } from './geometry';

export interface BookingDrag {
  /** The booking with its dragged dates, until the server has stored or refused them. */
  draft: Booking | undefined;
  startDrag(booking: Booking, mode: DragMode): void;
  /** `dayOffset` counts working days from where the drag started. */
  updateDrag(dayOffset: number): void;
  finishDrag(isDropped: boolean): Promise<void>;
}

interface ActiveDrag {
  origin: Booking;
  mode: DragMode;
  dayOffset: number;
}

function applyDrag({ origin, mode, dayOffset }: ActiveDrag): Booking {
  return { ...origin, ...shiftPeriod(origin, mode, dayOffset) };
}

/** Each row owns this state, so a drag re-renders only that row, once per day that it crosses. */
export function useBookingDrag(): BookingDrag {
  const sendRequest = useSendRequest();
  const { showToast } = useFeedback();
  const [draft, setDraft] = useState<Booking>();
  const activeDrag = useRef<ActiveDrag | null>(null);

  return {
    draft,
    startDrag(origin, mode) {
      activeDrag.current = { origin, mode, dayOffset: 0 };
      setDraft(origin);
    },
    updateDrag(dayOffset) {
      if (activeDrag.current && activeDrag.current.dayOffset !== dayOffset) {
        activeDrag.current = { ...activeDrag.current, dayOffset };
        setDraft(applyDrag(activeDrag.current));
      }
    },
    async finishDrag(isDropped) {
      const drag = activeDrag.current;
      activeDrag.current = null;
      if (drag && isDropped && drag.dayOffset !== 0) {
        await sendRequest(updateBookingDates(applyDrag(drag))).catch(error =>
          showToast(describeError(error), 'error'),
        );
      }
      // Another drag may have started while the request was pending.
      if (!activeDrag.current) {
        setDraft(undefined);
      }
    },
  };
}
