import type { DemoContext } from './context.ts';

/** `dayOffsets` holds the start of a run, then the day on which each step was finished. */
const PROCESSES = [
  {
    name: 'Project kick-off',
    stepNames: [
      'Sign the contract',
      'Collect access and materials',
      'Kick-off workshop',
      'Agree on the plan',
    ],
    runs: [
      { projectName: 'Booking portal', dayOffsets: [-60, -58, -52, -51, -48] },
      { projectName: 'Webshop relaunch', dayOffsets: [-55, -54, -46, -44, -41] },
      { projectName: 'Fleet dashboard', dayOffsets: [-33, -31, -26, -24, -23] },
      { projectName: 'Loyalty pilot', dayOffsets: [-12, -10, -3] },
    ],
  },
  {
    name: 'Website launch',
    stepNames: [
      'Content freeze',
      'Accessibility review',
      'Customer sign-off',
      'Go live',
      'Handover',
    ],
    runs: [
      { projectName: 'Dealer catalogue', dayOffsets: [-96, -94, -91, -84, -83, -80] },
      { projectName: 'Research portal', dayOffsets: [-75, -74, -70, -61, -60, -58] },
      { projectName: 'Webshop relaunch', dayOffsets: [-7, -5, -2] },
    ],
  },
];

export async function seedProcesses(context: DemoContext): Promise<void> {
  const { clients, getDate, getId, setClock } = context;
  for (const { name, stepNames, runs } of PROCESSES) {
    const steps = stepNames.map(stepName => ({ name: stepName }));
    const template = await clients.aino.post('/process-templates', { name, steps });
    for (const { projectName, dayOffsets } of runs) {
      const [startDate, ...finishDates] = dayOffsets.map(getDate);
      setClock(`${startDate}T07:30:00Z`);
      const run = await clients.aino.post('/process-runs', {
        projectId: getId(`project:${projectName}`),
        templateId: template.id,
      });
      for (const [stepIndex, date] of finishDates.entries()) {
        const client = stepIndex % 2 === 0 ? clients.aino : clients.elias;
        setClock(`${date}T1${stepIndex}:10:00Z`);
        await client.post(`/process-runs/${run.id}/finish-step`, { stepIndex });
      }
    }
  }
}
