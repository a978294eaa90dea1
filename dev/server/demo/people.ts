import type { Role } from '../../../server/src/domain/permissions.ts';

export const TEST_PASSWORD = 'millrace-demo';

export interface Person {
  name: string;
  email: string;
  role: Role;
  jobTitle: string;
}

function createPerson(name: string, role: Role, jobTitle: string): Person {
  const firstName = name.slice(0, name.indexOf(' ')).toLowerCase();
  return { name, email: `${firstName}@northlight.example`, role, jobTitle };
}

/** The staff of Northlight Studio, a fictional design and development agency. */
export const PEOPLE = {
  aino: createPerson('Aino Laine', 'manager', 'Managing director'),
  jonas: createPerson('Jonas Berg', 'sales', 'Account director'),
  mira: createPerson('Mira Osei', 'sales', 'New business'),
  elias: createPerson('Elias Varga', 'member', 'Development'),
  noor: createPerson('Noor Haddad', 'member', 'Design'),
  tuomas: createPerson('Tuomas Rinne', 'member', 'Development'),
  sofia: createPerson('Sofia Lind', 'member', 'Project lead'),
  ravi: createPerson('Ravi Menon', 'member', 'Testing'),
  helmi: createPerson('Helmi Aalto', 'finance', 'Controller'),
};

export type PersonKey = keyof typeof PEOPLE;

export const TEST_LOGINS = [PEOPLE.aino, PEOPLE.jonas, PEOPLE.elias, PEOPLE.helmi];
