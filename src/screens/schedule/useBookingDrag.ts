import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { describeError } from '../../api/errorMessages';
import { updateBookingDates, type Booking } from '../../api/schedule';
import { useFeedback } from '../../context/feedback';
import { useSendRequest } from '../../hooks/useSendRequest';
import type { Chart } from './chart';
import { getEdgeScrollStep, shiftPeriod, type DragMode } from './geometry';

const EDGE_SCROLL_INTERVAL_MS = 32;

export interface BookingDrag {
  /** The booking with its dragged dates, until the server has stored or refused them. */
  draft: Booking | undefined;
  /** `pointerX` is in window coordinates. */
  startDrag(booking: Booking, mode: DragMode, pointerX: number): void;
  updateDrag(pointerX: number): void;
  finishDrag(isDropped: boolean): Promise<void>;
}

interface ActiveDrag {
  origin: Booking;
  mode: DragMode;
  startX: number;
  startScrollX: number;
  pointerX: number;
  /** Working days from where the drag started. */
  dayOffset: number;
}

function applyDrag({ origin, mode, dayOffset }: ActiveDrag): Booking {
  return { ...origin, ...shiftPeriod(origin, mode, dayOffset) };
}

/** Each row owns this state, so a drag re-renders only that row, once per day that it crosses. */
export function useBookingDrag(chart: Chart): BookingDrag {
  const sendRequest = useSendRequest();
  const { showToast } = useFeedback();
  const [draft, setDraft] = useState<Booking>();
  const activeDrag = useRef<ActiveDrag | null>(null);

  function updateDrag(pointerX: number): void {
    const drag = activeDrag.current;
    if (!drag) {
      return;
    }
    const distance = pointerX - drag.startX + chart.scrollX.get() - drag.startScrollX;
    const dayOffset = Math.round(distance / chart.timeline.dayWidth);
    activeDrag.current = { ...drag, pointerX, dayOffset };
    if (dayOffset !== drag.dayOffset) {
      setDraft(applyDrag(activeDrag.current));
    }
  }

  // A pointer that rests at an edge sends no events, so a timer scrolls and moves the bar.
  const scrollAtEdge = useEffectEvent(() => {
    const drag = activeDrag.current;
    const step = drag ? getEdgeScrollStep(chart.viewport, drag.startX, drag.pointerX) : 0;
    if (drag && step !== 0) {
      chart.scrollBy(step);
      updateDrag(drag.pointerX);
    }
  });
  const hasDraft = draft !== undefined;
  useEffect(() => {
    if (!hasDraft) {
      return undefined;
    }
    const timer = setInterval(() => scrollAtEdge(), EDGE_SCROLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [hasDraft]);

  return {
    draft,
    startDrag(origin, mode, pointerX) {
      const startScrollX = chart.scrollX.get();
      activeDrag.current = { origin, mode, startX: pointerX, startScrollX, pointerX, dayOffset: 0 };
      setDraft(origin);
    },
    updateDrag,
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
