import type { DemoContext } from './context.ts';
import { PEOPLE, type PersonKey } from './people.ts';

// person, bill rate, hourly cost
const RATES: [PersonKey, string | null, string][] = [
  ['aino', '140', '68'],
  ['jonas', '120', '58'],
  ['mira', '110', '52'],
  ['elias', '105', '54'],
  ['noor', '100', '50'],
  ['tuomas', '95', '47'],
  ['sofia', '110', '55'],
  ['ravi', '85', '42'],
  ['helmi', null, '49'],
];

export async function seedCompany({ clients }: DemoContext): Promise<void> {
  await clients.aino.patch('/workspace', {
    legalName: 'Northlight Studio Oy',
    street: 'Merimiehenkatu 27',
    postalCode: '00150',
    city: 'Helsinki',
    country: 'FI',
    vatId: 'FI29183746',
    billingEmail: 'billing@northlight.example',
    iban: 'FI21 1234 5600 0007 85',
    bic: 'NDEAFIHH',
    defaultVatPct: '25.5',
    nextInvoiceNumber: 1001,
  });
  for (const [key, billRate, hourlyCost] of RATES) {
    await clients.aino.patch(`/members/${clients[key].memberId}`, {
      jobTitle: PEOPLE[key].jobTitle,
      billRate,
      hourlyCost,
    });
  }
}
