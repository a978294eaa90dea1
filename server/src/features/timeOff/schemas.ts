import { z } from 'zod';
import { TIME_OFF_TYPES } from '../../domain/capacity.ts';
import { dateField, idField, listQuerySchema, shortTextField } from '../../http/fields.ts';

const PRIVACY_DESCRIPTION = "Absent from another member's time off, except for a manager.";

export const timeOffSchema = z
  .object({
    id: z.string(),
    memberId: z.string().nullable().describe('Null for a holiday, which applies to everyone.'),
    memberName: z.string().nullable(),
    start: z.string(),
    end: z.string(),
    type: z.enum(TIME_OFF_TYPES).optional().describe(PRIVACY_DESCRIPTION),
    note: z.string().optional().describe(PRIVACY_DESCRIPTION),
  })
  .meta({ id: 'TimeOff' });

export const timeOffChangesSchema = z
  .strictObject({
    start: dateField,
    end: dateField,
    type: z.enum(TIME_OFF_TYPES),
    note: shortTextField,
  })
  .partial();

export const newTimeOffSchema = timeOffChangesSchema.extend({
  id: idField.optional(),
  memberId: idField.nullish().describe('Defaults to the caller. Null creates a holiday.'),
  start: dateField,
  end: dateField,
});

export const timeOffListQuerySchema = listQuerySchema.extend({
  memberId: idField.optional().describe("Selects the member's time off and the holidays."),
  from: dateField.optional(),
  to: dateField.optional(),
});

export type TimeOff = z.infer<typeof timeOffSchema>;
export type TimeOffChanges = z.infer<typeof timeOffChangesSchema>;
export type NewTimeOff = z.infer<typeof newTimeOffSchema>;
export type TimeOffListQuery = z.infer<typeof timeOffListQuerySchema>;
export type TimeOffRecord = Omit<TimeOff, 'memberName'>;
