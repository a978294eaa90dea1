export const MAX_PROCESS_STEP_COUNT = 50;

interface RunProgress {
  startedAt: string;
  stepIndex: number;
  steps: readonly { finishedAt: string | null }[];
}

/** The instant at which the step at `stepIndex` became the current one. */
export function getCurrentStepStart({ startedAt, stepIndex, steps }: RunProgress): string {
  return steps[stepIndex - 1]?.finishedAt ?? startedAt;
}

export function countElapsedMinutes(start: string, end: string): number {
  return Math.max(0, Math.round((Date.parse(end) - Date.parse(start)) / 60_000));
}
