import { activityFormSchema, convertToActivityFields, selectActivityChanges } from './activityForm';

const VALUES = {
  type: 'call',
  title: '',
  date: '2027-01-12',
  time: '09:00',
  deal: null,
  account: null,
  owner: { id: 'member-1', name: 'Maria Manager' },
  note: '',
  done: false,
};

test('a time typed as 930 is due at 09:30 on the device', () => {
  const fields = convertToActivityFields(activityFormSchema.cast({ ...VALUES, time: '930' }));

  expect(fields.dueAt).toBe(new Date(2027, 0, 12, 9, 30).toISOString());
});

test('a time that does not exist is refused with an example', async () => {
  const validation = activityFormSchema.validate({ ...VALUES, time: '25:00' });

  await expect(validation).rejects.toThrow('Enter a time, such as 14:30.');
});

test('changing only the date sends only dueAt', () => {
  const fields = convertToActivityFields(activityFormSchema.cast(VALUES));

  const changes = selectActivityChanges(fields, { date: VALUES.date });

  expect(changes).toEqual({ dueAt: fields.dueAt });
});
