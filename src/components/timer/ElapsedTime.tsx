import { useEffect, useState, type ReactElement } from 'react';
import { formatMinutes } from '../../../server/src/domain/duration.ts';
import { Text } from '../ui/Text';

const TICK_INTERVAL_MS = 1000;

/** `1:24:07` */
function formatSeconds(seconds: number): string {
  return `${formatMinutes(Math.floor(seconds / 60))}:${String(seconds % 60).padStart(2, '0')}`;
}

interface ElapsedTimeProps {
  start: string;
  variant: 'heading' | 'strong';
}

/** Owns the tick, so that a running timer re-renders only these digits. */
export function ElapsedTime({ start, variant }: ElapsedTimeProps): ReactElement {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const interval = setInterval(() => setNow(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [start]);

  const seconds = Math.max(0, Math.round((now - Date.parse(start)) / 1000));
  return (
    <Text role="timer" variant={variant} color="on-floating">
      {formatSeconds(seconds)}
    </Text>
  );
}
