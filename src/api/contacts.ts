import { MAX_PAGE_SIZE } from '../../server/src/domain/limits';
import type { Schemas } from '../types/api';
import { createDeleteEffect, createInsertEffect, createUpdateEffect, type Change } from './changes';
import { compareByName, definePagedQuery, type PagedQueryDefinition } from './queries';
import { createRequest, type ListFilter, type RequestBody } from './request';

export type Contact = Schemas['Contact'];
export type ContactChanges = RequestBody<'patch', '/contacts/{id}'>;

export function getContactListQuery(
  filter: ListFilter<'/contacts'>,
): PagedQueryDefinition<Contact> {
  const query = { limit: MAX_PAGE_SIZE, ...filter };
  return definePagedQuery(createRequest('get', '/contacts', { query }), ['contacts', 'accounts'], {
    compareRows: compareByName,
  });
}

export function createContact(contact: Contact): Change {
  const { id, accountId, name, jobTitle, email, phone } = contact;
  const body = { id, accountId, name, jobTitle, email, phone };
  return {
    label: `New contact ${name}`,
    request: createRequest('post', '/contacts', { body }),
    effects: [createInsertEffect('contacts', contact)],
  };
}

export function updateContact(contact: Contact, changes: ContactChanges): Change {
  return {
    label: `Edit of contact ${contact.name}`,
    request: createRequest('patch', '/contacts/{id}', { path: { id: contact.id }, body: changes }),
    effects: [createUpdateEffect('contacts', contact, changes)],
  };
}

export function deleteContact(contact: Contact): Change {
  return {
    label: `Deletion of contact ${contact.name}`,
    request: createRequest('delete', '/contacts/{id}', { path: { id: contact.id } }),
    effects: [createDeleteEffect('contacts', contact)],
  };
}
