import type { Page } from '../../../server/src/database/paging.ts';
import type { Pipeline } from '../../../server/src/features/pipelines/schemas.ts';
import type { BoardColumn } from '../../../server/src/features/projects/schemas.ts';
import type { DemoContext } from './context.ts';
import { PROJECT_PLANS, type ProjectPlan } from './projectPlans.ts';

const BUDGETED_HOURLY_COST = 58;
// A task lasts this many times the interval between task starts, so that tasks overlap.
const TASK_DURATION_FACTOR = 2;

function getStageName([startOffset, endOffset]: ProjectPlan['dayRange']): string {
  if (endOffset < 0) {
    return 'Delivered';
  }
  if (endOffset <= 30) {
    return 'In review';
  }
  return startOffset < -20 ? 'In progress' : 'Planning';
}

function getColumnName(startOffset: number, endOffset: number): string {
  if (endOffset < -3) {
    return 'Done';
  }
  if (endOffset <= 10) {
    return 'Review';
  }
  return startOffset <= 0 ? 'In progress' : 'To do';
}

async function seedTasks(
  { clients, getDate }: DemoContext,
  projectId: string,
  { tasks, dayRange: [projectStart, projectEnd] }: ProjectPlan,
): Promise<void> {
  const { items: columns } = await clients.aino.get<Page<BoardColumn>>(
    `/projects/${projectId}/board-columns`,
  );
  const interval = (projectEnd - projectStart) / (tasks.length - 1 + TASK_DURATION_FACTOR);
  for (const [index, [title, assignee, plannedHours]] of tasks.entries()) {
    const startOffset = Math.round(projectStart + index * interval);
    const endOffset = Math.round(projectStart + (index + TASK_DURATION_FACTOR) * interval);
    await clients.aino.post('/tasks', {
      projectId,
      title,
      assigneeId: clients[assignee].memberId,
      start: getDate(startOffset),
      end: getDate(endOffset),
      plannedHours: String(plannedHours),
      columnId: columns.find(({ name }) => name === getColumnName(startOffset, endOffset))?.id,
    });
  }
}

export async function seedProjects(context: DemoContext): Promise<void> {
  const { clients, getDate, getId, setId } = context;
  const pipelines = await clients.aino.get<Page<Pipeline>>('/pipelines?kind=project');
  const stages = pipelines.items.flatMap(pipeline => pipeline.stages);

  for (const plan of PROJECT_PLANS) {
    const { fields, accountName, dayRange, tasks } = plan;
    const budgetHours = tasks.reduce((sum, [, , plannedHours]) => sum + plannedHours, 0);
    const project = await clients.aino.post('/projects', {
      ...fields,
      accountId: accountName && getId(`account:${accountName}`),
      stageId: stages.find(stage => stage.name === getStageName(dayRange))?.id,
      start: getDate(dayRange[0]),
      end: getDate(dayRange[1]),
      budgetHours: String(budgetHours),
      budgetCost: String(budgetHours * BUDGETED_HOURLY_COST),
      memberIds: tasks.map(([, assignee]) => clients[assignee].memberId),
    });
    setId(`project:${fields.name}`, project.id);
    await seedTasks(context, project.id, plan);
  }
}
