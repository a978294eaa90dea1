import type { DemoContext } from './context.ts';

// name, street, postal code, city, country, contact, contact's job title
const ACCOUNTS = [
  ['Aura Clinics', 'Linnankatu 18', '20100', 'Turku', 'FI', 'Petra Salmi', 'Digital lead'],
  ['Fjell Hotels', 'Strandgaten 41', '5004', 'Bergen', 'NO', 'Anders Vik', 'Commercial director'],
  ['Halden Foods', 'Satamatie 7', '48100', 'Kotka', 'FI', 'Ingrid Moen', 'Head of marketing'],
  ['Kivi Lifts', 'Tehdaskatu 22', '33100', 'Tampere', 'FI', 'Olli Kivi', 'Service director'],
  ['Lumo Energy', 'Voimatie 3', '65100', 'Vaasa', 'FI', 'Sanna Niemi', 'Communications'],
  ['Orbit Marine', 'Telakkakatu 9', '00150', 'Helsinki', 'FI', 'Marcus Holm', 'Fleet manager'],
  ['Pellava Home', 'Kutomotie 14', '00380', 'Helsinki', 'FI', 'Leena Koski', 'E-commerce lead'],
  ['Sarka Tools', 'Pajakuja 5', '15100', 'Lahti', 'FI', 'Janne Sarka', 'Owner'],
  ['Tervala Timber', 'Sahatie 30', '90100', 'Oulu', 'FI', 'Kaisa Terva', 'Brand manager'],
  ['Westbrook Labs', '210 Harbor Street', '02210', 'Boston', 'US', 'Dana Reyes', 'Product lead'],
] as const;

export async function seedAccounts({ clients, setId }: DemoContext): Promise<void> {
  for (const [index, row] of ACCOUNTS.entries()) {
    const [name, street, postalCode, city, country, contactName, jobTitle] = row;
    const domain = `${name.slice(0, name.indexOf(' ')).toLowerCase()}.example`;
    const isDomestic = country === 'FI';
    const account = await clients.jonas.post('/accounts', {
      name,
      street,
      postalCode,
      city,
      country,
      billingEmail: `billing@${domain}`,
      vatId: isDomestic ? `FI${20_481_110 + index * 70_313}` : null,
      defaultVatPct: isDomestic ? null : '0',
      vatExemptionReason: isDomestic ? null : 'exempt',
    });
    const contact = await clients.jonas.post('/contacts', {
      accountId: account.id,
      name: contactName,
      jobTitle,
      email: `${contactName.replace(' ', '.').toLowerCase()}@${domain}`,
      phone: `+358 40 555 01${10 + index}`,
    });
    setId(`account:${name}`, account.id);
    setId(`contact:${name}`, contact.id);
  }
}
