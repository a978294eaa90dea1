import type { TimeEntry } from '../../api/timeEntries';

/** What the time was for, in one line: the task, else the note, else the project. */
export function getEntryTitle({ taskTitle, note, projectName }: TimeEntry): string {
  return taskTitle ?? (note.split('\n')[0] || projectName);
}

/** The project, or its account when the project is already the title. */
export function getEntryContext({ taskTitle, note, projectName, accountName }: TimeEntry): string {
  return taskTitle || note ? projectName : (accountName ?? '');
}
