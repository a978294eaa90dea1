import type { Page } from '../../../server/src/database/paging.ts';
import type { Contact } from '../../../server/src/features/contacts/schemas.ts';
import type { Project } from '../../../server/src/features/projects/schemas.ts';
import type { Task } from '../../../server/src/features/tasks/schemas.ts';
import type { DemoContext } from './context.ts';
import type { PersonKey } from './people.ts';

interface SharedCardPlan {
  description: string;
  file?: { name: string; text: string };
  /** Oldest first; the last one is from yesterday. */
  comments?: [author: PersonKey | 'customer', body: string][];
}

const SHARED_CARDS_BY_PROJECT: Record<string, Record<string, SharedCardPlan>> = {
  'Webshop relaunch': {
    'Design system': { description: 'Colours, type and components for every page of the shop.' },
    'Product pages': {
      description: 'Gallery, variants and delivery estimate, loading in under two seconds.',
      comments: [['customer', 'The new gallery looks lovely. Approved from our side.']],
    },
    'Checkout flow': {
      description: 'Three steps: delivery, payment and review. Guests can buy without an account.',
      file: {
        name: 'Checkout test cases.txt',
        text: '1. Guest, home delivery\n2. Member, pick-up in store\n3. Declined card\n',
      },
      comments: [
        ['elias', 'The prototype is on the staging site. Try it with the test card.'],
        ['customer', 'Works well on my phone. Could pick-up in store be the first option?'],
        ['elias', 'Yes, that is a small change. It will be there on Thursday.'],
      ],
    },
    'Order e-mails': { description: 'Confirmation, shipping and return e-mails in the new style.' },
    'Launch plan': { description: 'Who does what on launch day, and how we roll back.' },
  },
  'Loyalty pilot': {
    Wireframes: { description: 'Joining, collecting stamps and claiming a reward.' },
    'Stamp card prototype': {
      description: 'A working card for the five pilot stores.',
      comments: [['customer', 'Can a reward need eight stamps instead of ten?']],
    },
  },
};

async function submitForm(url: string, fields: Record<string, string>): Promise<void> {
  const response = await fetch(url, {
    method: 'POST',
    body: new URLSearchParams(fields),
    redirect: 'manual',
  });
  if (response.status !== 303) {
    throw new Error(`A board page form answered ${response.status}; expected 303.`);
  }
}

/** Gives the account's first contact a link, and returns its URL. */
async function shareBoard({ clients }: DemoContext, projectId: string): Promise<string> {
  const { accountId } = await clients.aino.get<Project>(`/projects/${projectId}`);
  const contacts = await clients.aino.get<Page<Contact>>(`/contacts?accountId=${accountId}`);
  const link = await clients.aino.post('/board-links', {
    projectId,
    contactId: contacts.items[0]?.id,
  });
  const { url } = await clients.aino.post<{ url: string }>(`/board-links/${link.id}/url`);
  // The seed runs on its own port, not on PUBLIC_URL.
  return clients.aino.serverUrl + new URL(url).pathname;
}

async function seedCard(
  { clients, getDate, setClock }: DemoContext,
  boardUrl: string,
  taskId: string,
  { description, file, comments = [] }: SharedCardPlan,
): Promise<void> {
  await clients.aino.patch(`/tasks/${taskId}`, { description, shared: true });
  if (file) {
    const { id: fileId } = await clients.ravi.upload(file.name, new Blob([file.text]));
    await clients.ravi.post(`/tasks/${taskId}/files`, { fileId });
  }
  for (const [index, [author, body]] of comments.entries()) {
    setClock(`${getDate(index - comments.length)}T1${index}:24:00Z`);
    if (author === 'customer') {
      await submitForm(`${boardUrl}/cards/${taskId}/comments`, { body });
    } else {
      await clients[author].post(`/tasks/${taskId}/comments`, { body });
    }
  }
}

export async function seedBoards(context: DemoContext): Promise<void> {
  for (const [projectName, plansByTitle] of Object.entries(SHARED_CARDS_BY_PROJECT)) {
    const projectId = context.getId(`project:${projectName}`);
    const boardUrl = await shareBoard(context, projectId);
    const tasks = await context.clients.aino.get<Page<Task>>(`/tasks?projectId=${projectId}`);
    for (const { id, title } of tasks.items) {
      const plan = plansByTitle[title];
      if (plan) {
        await seedCard(context, boardUrl, id, plan);
      }
    }
  }
}
