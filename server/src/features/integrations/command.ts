import { randomUUID } from 'node:crypto';
import { parseArgs } from 'node:util';
import {
  runWriteTransaction,
  type MemberActor,
  type MemberTransaction,
} from '../../database/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { MAX_PAGE_SIZE } from '../../domain/limits.ts';
import { NotFoundError } from '../../errors.ts';
import { idParamsSchema } from '../../http/fields.ts';
import { parseInput } from '../../http/validation.ts';
import { findCredentials } from '../auth/queries.ts';
import { deleteApiKey, insertApiKey, listApiKeys } from './apiKeyQueries.ts';
import { apiKeySchema, createdApiKeySchema, newApiKeySchema } from './apiKeySchemas.ts';
import { listDeliveries } from './deliveryQueries.ts';
import { getCredentials, getIntegrationByName, listIntegrations } from './queries.ts';
import { deliverySchema, integrationChangesSchema, integrationSchema } from './schemas.ts';
import { sendTestEvent, changeIntegration } from './service.ts';

const USAGE = `Usage: manageIntegrations --manager <email> <subcommand>
  list
  connect <app> --url <url> [--events <type,type>]
  disconnect <app>
  test <app>
  log <app>
  list-keys
  create-key <name> --role <role>
  revoke-key <id>`;

const OPTIONS = {
  manager: { type: 'string' },
  url: { type: 'string' },
  events: { type: 'string' },
  role: { type: 'string' },
} as const;
const FIRST_PAGE = { limit: MAX_PAGE_SIZE };

type Options = Partial<Record<keyof typeof OPTIONS, string>>;
type Subcommand = (
  transaction: MemberTransaction,
  operand: string,
  options: Options,
) => Promise<object>;

const SUBCOMMANDS: Record<string, Subcommand> = {
  async list(transaction) {
    const { items } = await listIntegrations(transaction, FIRST_PAGE);
    return integrationSchema.array().parse(items);
  },
  async connect(transaction, name, { url = '', events }) {
    const { id } = await getIntegrationByName(transaction, name);
    const changes = { enabled: true, destinationUrl: url, eventTypes: events?.split(',') ?? null };
    await changeIntegration(transaction, id, parseInput(integrationChangesSchema, changes));
    return getCredentials(transaction, id);
  },
  async disconnect(transaction, name) {
    const { id } = await getIntegrationByName(transaction, name);
    const changes = { enabled: false, destinationUrl: null };
    return integrationSchema.parse(await changeIntegration(transaction, id, changes));
  },
  async test(transaction, name) {
    const { id } = await getIntegrationByName(transaction, name);
    return sendTestEvent(transaction, id);
  },
  async log(transaction, name) {
    const { id } = await getIntegrationByName(transaction, name);
    const { items } = await listDeliveries(transaction, id, FIRST_PAGE);
    return deliverySchema.array().parse(items);
  },
  async 'list-keys'(transaction) {
    const { items } = await listApiKeys(transaction, FIRST_PAGE);
    return apiKeySchema.array().parse(items);
  },
  async 'create-key'(transaction, name, { role }) {
    const newApiKey = parseInput(newApiKeySchema, { name, role });
    return createdApiKeySchema.parse(await insertApiKey(transaction, newApiKey));
  },
  async 'revoke-key'(transaction, id) {
    await deleteApiKey(transaction, parseInput(idParamsSchema, { id }).id);
    return { revokedId: id };
  },
};

async function getManagerActor({ pool }: Dependencies, email: string): Promise<MemberActor> {
  const credentials = await findCredentials(pool, email.toLowerCase());
  if (!credentials?.active || credentials.role !== 'manager') {
    throw new NotFoundError('Active manager', email);
  }
  return { ...credentials, sessionId: randomUUID() };
}

/** Runs the subcommand in `args` as the manager named by `--manager`, and returns its output. */
export async function runIntegrationCommand(
  dependencies: Dependencies,
  args: string[],
): Promise<object> {
  const { values, positionals } = parseArgs({ args, options: OPTIONS, allowPositionals: true });
  const [subcommandName = '', operand = ''] = positionals;
  const runSubcommand = SUBCOMMANDS[subcommandName];
  if (!runSubcommand || !values.manager) {
    throw new Error(USAGE);
  }
  const actor = await getManagerActor(dependencies, values.manager);
  return runWriteTransaction(dependencies, actor, transaction =>
    runSubcommand(transaction, operand, values),
  );
}
