export const ACTIVITY_TYPES = ['call', 'meeting', 'demo', 'todo'] as const;
export type ActivityType = (typeof ACTIVITY_TYPES)[number];

export const ACTIVITY_TYPE_LABELS: Record<ActivityType, string> = {
  call: 'Call',
  meeting: 'Meeting',
  demo: 'Demo',
  todo: 'To-do',
};

/** An activity without a title goes by its type. */
export function getActivityTitle({ title, type }: { title: string; type: ActivityType }): string {
  return title || ACTIVITY_TYPE_LABELS[type];
}
