import { defineScene, goOffline } from './scene';
import { failRequests, lengthenNames, scrollToText } from './steps';

const OPEN_PROJECT = 'Webshop relaunch,';

/** A wide layout shows the breakdown without a button. */
async function showBreakdown(page) {
  const button = page.getByRole('button', { name: 'Show breakdown' });
  if (await button.isVisible()) {
    await button.tap();
  }
}

defineScene('projects', '/projects');
defineScene('projects-empty', '/projects', [], 'newManager');
defineScene('projects-failed', '/projects', [failRequests('/projects')]);
defineScene('projects-long-names', '/projects', [lengthenNames]);
defineScene('project-pipeline', '/projects', ['Pipeline']);
defineScene('project-form-invalid', '/project-form', ['Create project']);
defineScene('project-form', '/projects', [OPEN_PROJECT, 'Edit plan']);
defineScene('project-plan', '/projects', [OPEN_PROJECT]);
defineScene('project-long-names', '/projects', [lengthenNames, 'Webshop relaunch']);
defineScene('project-time', '/projects', [OPEN_PROJECT, 'Time$']);
defineScene('project-chat', '/projects', [OPEN_PROJECT, 'Chat$']);
defineScene('project-tasks', '/projects', [OPEN_PROJECT, 'Tasks$'], 'elias');
defineScene('project-board', '/projects', [OPEN_PROJECT, 'Board$']);
defineScene('board-long-names', '/projects', [lengthenNames, 'Webshop relaunch', 'Board$']);
defineScene('board-columns', '/projects', [OPEN_PROJECT, 'Board$', 'Edit columns']);
defineScene('board-column-form', '/projects', [
  OPEN_PROJECT,
  'Board$',
  'Edit columns',
  'Add column',
]);
defineScene('board-sharing', '/projects', [OPEN_PROJECT, 'Board$', 'Share with customer']);
defineScene('project-processes', '/projects', [OPEN_PROJECT, 'Processes$']);
defineScene('process-start', '/projects', [OPEN_PROJECT, 'Processes$', 'Start (a )?process']);
defineScene('process-template', '/settings/processes', ['Website launch']);
defineScene('process-report', '/process-report');
defineScene('process-report-empty', '/process-report', [], 'newManager');

defineScene('my-tasks', '/tasks', [], 'elias');
defineScene('my-tasks-empty', '/tasks', [], 'newManager');
defineScene('task', '/tasks', ['Checkout flow'], 'elias');
defineScene('task-comments', '/tasks', ['Checkout flow', scrollToText('Comments')], 'elias');
defineScene('task-long-names', '/tasks', [lengthenNames, 'Checkout flow'], 'elias');
defineScene('my-tasks-long-names', '/tasks', [lengthenNames], 'elias');
defineScene('task-form', '/tasks', ['New task'], 'elias');

defineScene('time', '/time', [], 'elias');
defineScene('time-empty', '/time', [], 'newManager');
defineScene('time-failed', '/time', [failRequests('/time-entries')], 'elias');
defineScene('time-long-names', '/time', [lengthenNames, 'Previous week'], 'elias');
defineScene('time-grid', '/time', ['Previous week', 'Show grid'], 'elias');
defineScene('time-breakdown', '/time', ['Everyone', 'Previous week', showBreakdown]);
defineScene('time-team', '/time', ['Everyone', 'Previous week']);
defineScene('time-entry-form', '/time', ['Add time'], 'elias');
defineScene(
  'time-entry-range',
  '/time',
  ['Previous week', 'Checkout flow', 'Start and end'],
  'elias',
);
defineScene('time-filtered', '/reports/utilization', ['Elias Varga']);
defineScene('time-team-grid', '/time', ['Everyone', 'Previous week', 'Show grid']);
defineScene('time-off', '/time', ['Time off']);
defineScene('time-off-form', '/time', ['Time off', 'Add time off']);
defineScene('timer-picker', '/time', ['Choose what to track'], 'jonas');

defineScene('schedule', '/schedule');
defineScene('schedule-tasks', '/schedule', ['All tasks'], 'helmi');
defineScene('schedule-projects', '/schedule', ['Projects$']);
defineScene('schedule-empty', '/schedule', [], 'newManager');
defineScene('schedule-failed', '/schedule', [failRequests('/schedule')]);
defineScene('schedule-long-names', '/schedule', [lengthenNames]);
defineScene('allocation-form', '/schedule', ['Allocate']);

defineScene('chat', '/chat', [], 'jonas');
defineScene('chat-channel', '/chat', ['Webshop relaunch'], 'elias');
defineScene('chat-empty', '/chat', ['Company news'], 'newManager');
defineScene('chat-long-names', '/chat', [lengthenNames, 'Webshop relaunch'], 'elias');
defineScene(
  'message-form',
  '/chat',
  ['Webshop relaunch', 'I.d say two days', 'Edit message'],
  'elias',
);
defineScene('channel-form', '/chat', ['New channel']);
defineScene('chat-offline', '/chat', ['Company news', goOffline], 'helmi');
