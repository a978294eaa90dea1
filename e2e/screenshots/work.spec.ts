import { defineScene, goOffline } from './scene';

const OPEN_PROJECT = 'Webshop relaunch,';

defineScene('projects', '/projects');
defineScene('projects-empty', '/projects', [], 'newManager');
defineScene('project-pipeline', '/projects', ['Pipeline']);
defineScene('project-form-invalid', '/project-form', ['Create project']);
defineScene('project-plan', '/projects', [OPEN_PROJECT]);
defineScene('project-tasks', '/projects', [OPEN_PROJECT, 'Tasks$'], 'elias');
defineScene('project-board', '/projects', [OPEN_PROJECT, 'Board$']);
defineScene('board-columns', '/projects', [OPEN_PROJECT, 'Board$', 'Edit columns']);
defineScene('board-sharing', '/projects', [OPEN_PROJECT, 'Board$', 'Share with customer']);
defineScene('project-processes', '/projects', [OPEN_PROJECT, 'Processes$']);
defineScene('process-report', '/process-report');
defineScene('process-report-empty', '/process-report', [], 'newManager');

defineScene('my-tasks', '/tasks', [], 'elias');
defineScene('my-tasks-empty', '/tasks', [], 'newManager');
defineScene('task', '/tasks', ['Checkout flow'], 'elias');
defineScene('task-form', '/tasks', ['New task'], 'elias');

defineScene('time', '/time', [], 'elias');
defineScene('time-empty', '/time', [], 'newManager');
defineScene('time-grid', '/time', ['Previous week', 'Show grid'], 'elias');
defineScene('time-team', '/time', ['Everyone', 'Previous week']);
defineScene('time-entry-form', '/time', ['Add time'], 'elias');
defineScene('time-off', '/time', ['Time off']);
defineScene('timer-picker', '/time', ['Choose what to track'], 'jonas');

defineScene('schedule', '/schedule');
defineScene('schedule-tasks', '/schedule', ['All tasks'], 'helmi');
defineScene('allocation-form', '/schedule', ['Allocate']);

defineScene('chat', '/chat', [], 'jonas');
defineScene('chat-channel', '/chat', ['Webshop relaunch'], 'elias');
defineScene('chat-offline', '/chat', ['Company news', goOffline], 'helmi');
