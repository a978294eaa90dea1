import { z } from 'zod';
import { BOOKING_KINDS } from '../../domain/capacity.ts';
import { MAX_HOURS_PER_DAY } from '../../domain/workspace.ts';
import { dateField, hoursField, idField, listQuerySchema } from '../../http/fields.ts';
import { timeOffSchema } from '../timeOff/schemas.ts';

const MAX_WEEK_COUNT = 26;
const DEFAULT_WEEK_COUNT = 4;

export const allocationSchema = z
  .object({
    id: z.string(),
    memberId: z.string(),
    memberName: z.string(),
    projectId: z.string(),
    projectName: z.string(),
    start: z.string(),
    end: z.string(),
    hoursPerDay: z.string(),
  })
  .meta({ id: 'Allocation' });

const allocationFieldsSchema = z.strictObject({
  memberId: idField,
  projectId: idField,
  start: dateField,
  end: dateField,
  hoursPerDay: hoursField.refine(
    hours => Number(hours) > 0 && Number(hours) <= MAX_HOURS_PER_DAY,
    `Expected more than 0 and at most ${MAX_HOURS_PER_DAY}.`,
  ),
});

export const allocationChangesSchema = allocationFieldsSchema.partial();
export const newAllocationSchema = allocationFieldsSchema.extend({ id: idField.optional() });

export const allocationListQuerySchema = listQuerySchema.extend({
  memberId: idField.optional(),
  projectId: idField.optional(),
  from: dateField.optional(),
  to: dateField.optional(),
});

const bookingSchema = z
  .object({
    id: z.string().describe('The id of the allocation or the task.'),
    kind: z.enum(BOOKING_KINDS),
    taskTitle: z.string().nullable(),
    memberId: z.string().nullable(),
    memberName: z.string().nullable(),
    projectId: z.string(),
    projectName: z.string(),
    start: z.string(),
    end: z.string(),
    hours: z.string().describe('Per working day for an allocation; in total for a task.'),
  })
  .meta({ id: 'Booking' });

export const memberScheduleSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    jobTitle: z.string().nullable(),
    hoursPerDay: z.string(),
    bookings: z.array(bookingSchema),
    timeOff: z.array(timeOffSchema),
  })
  .meta({ id: 'MemberSchedule' });

export const projectScheduleSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    accountName: z.string().nullable(),
    bookings: z.array(bookingSchema),
  })
  .meta({ id: 'ProjectSchedule' });

export const scheduleSummarySchema = z
  .object({ overAllocatedMemberCount: z.int() })
  .meta({ id: 'ScheduleSummary' });

export const scheduleWindowSchema = z.strictObject({
  from: dateField,
  weekCount: z.coerce.number().int().min(1).max(MAX_WEEK_COUNT).default(DEFAULT_WEEK_COUNT),
});

export const scheduleQuerySchema = listQuerySchema.extend(scheduleWindowSchema.shape);

export type Allocation = z.infer<typeof allocationSchema>;
export type AllocationChanges = z.infer<typeof allocationChangesSchema>;
export type NewAllocation = z.infer<typeof newAllocationSchema>;
export type AllocationListQuery = z.infer<typeof allocationListQuerySchema>;
export type AllocationRecord = Omit<Allocation, 'memberName' | 'projectName'>;
export type Booking = z.infer<typeof bookingSchema>;
export type MemberSchedule = z.infer<typeof memberScheduleSchema>;
export type ProjectSchedule = z.infer<typeof projectScheduleSchema>;
export type ScheduleSummary = z.infer<typeof scheduleSummarySchema>;
export type ScheduleWindow = z.infer<typeof scheduleWindowSchema>;
export type ScheduleQuery = z.infer<typeof scheduleQuerySchema>;
