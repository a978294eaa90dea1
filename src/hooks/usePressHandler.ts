import { useRef, useState } from 'react';
import { describeError } from '../api/errorMessages';
import { useFeedback } from '../context/feedback';

/** Runs `onPress`. While its promise is pending further presses are ignored; a failure is a toast. */
export function usePressHandler(onPress: () => unknown): { handlePress(): void; isBusy: boolean } {
  const { showToast } = useFeedback();
  const [isBusy, setIsBusy] = useState(false);
  const isRunning = useRef(false);

  function handlePress(): void {
    if (isRunning.current) {
      return;
    }
    const result = onPress();
    if (!(result instanceof Promise)) {
      return;
    }
    isRunning.current = true;
    setIsBusy(true);
    void result
      .catch(error => showToast(describeError(error), 'error'))
      .finally(() => {
        isRunning.current = false;
        setIsBusy(false);
      });
  }

  return { handlePress, isBusy };
}
