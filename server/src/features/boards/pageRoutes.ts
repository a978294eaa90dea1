import { serveLinkPage, type LinkPageInput } from '../../documents/linkPage.ts';
import { linkParamsSchema } from '../../documents/linkSchemas.ts';
import { sendPage } from '../../documents/page.ts';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../../domain/limits.ts';
import { definePublicRoute } from '../../http/route.ts';
import { listBoardColumns } from '../projects/boardColumnQueries.ts';
import { commentInputSchema } from '../tasks/schemas.ts';
import { renderBoardPage, renderNewCardPage } from './boardPage.ts';
import { buildCardPage } from './cardPage.ts';
import { listSharedCards } from './cardQueries.ts';
import {
  addCustomerCard,
  addCustomerComment,
  moveCustomerCard,
  readLinkedBoard,
  writeLinkedBoard,
} from './customerService.ts';
import { getBoardUrl } from './linkService.ts';
import {
  cardFormSchema,
  cardPageParamsSchema,
  commentFormSchema,
  customerCardSchema,
  moveFormSchema,
} from './schemas.ts';

const SEE_OTHER = 303;
const CARD_ERROR = `Enter a title of up to ${MAX_NAME_LENGTH} characters, and details of up to ${MAX_NOTE_LENGTH}.`;
const COMMENT_ERROR = `Write a comment of up to ${MAX_NOTE_LENGTH} characters.`;

/** `serveLinkPage` that passes the board's URL to `handleRequest`. */
function serveBoardPage<Input extends LinkPageInput & { params: { token: string } }>(
  input: Input,
  handleRequest: (input: Input, boardUrl: string) => Promise<void>,
): Promise<void> {
  const boardUrl = getBoardUrl(input.dependencies, input.params.token);
  return serveLinkPage(input, () => handleRequest(input, boardUrl));
}

export const pageRoutes = [
  definePublicRoute({
    operationId: 'getBoardPage',
    summary: "The customer's page of a board's shared cards",
    method: 'get',
    path: '/boards/{token}',
    params: linkParamsSchema,
    contentType: 'text/html',
    handler: input =>
      serveBoardPage(input, async ({ dependencies, params, response }, boardUrl) => {
        const page = await readLinkedBoard(
          dependencies,
          params.token,
          async (transaction, access) =>
            renderBoardPage(access, boardUrl, {
              columns: await listBoardColumns(transaction, access.projectId),
              cards: await listSharedCards(transaction, access),
            }),
        );
        sendPage(response, page);
      }),
  }),
  definePublicRoute({
    operationId: 'getNewCardPage',
    summary: "The customer's form for a new card",
    method: 'get',
    path: '/boards/{token}/new-card',
    params: linkParamsSchema,
    contentType: 'text/html',
    handler: input =>
      serveBoardPage(input, async ({ dependencies, params, response }, boardUrl) => {
        const page = await readLinkedBoard(
          dependencies,
          params.token,
          async (_transaction, access) => renderNewCardPage(access, boardUrl),
        );
        sendPage(response, page);
      }),
  }),
  definePublicRoute({
    operationId: 'addCustomerCard',
    summary: 'Add a shared card as the customer; redirects to the board',
    method: 'post',
    path: '/boards/{token}/cards',
    params: linkParamsSchema,
    body: cardFormSchema,
    contentType: 'text/html',
    handler: input =>
      serveBoardPage(input, async ({ dependencies, params, body, response }, boardUrl) => {
        const { data: card } = customerCardSchema.safeParse(body);
        if (!card) {
          const page = await readLinkedBoard(
            dependencies,
            params.token,
            async (_transaction, access) =>
              renderNewCardPage(access, boardUrl, { ...body, error: CARD_ERROR }),
          );
          sendPage(response.status(400), page);
          return;
        }
        await writeLinkedBoard(dependencies, params.token, (transaction, access) =>
          addCustomerCard(transaction, access, card),
        );
        response.redirect(SEE_OTHER, boardUrl);
      }),
  }),
  definePublicRoute({
    operationId: 'getCardPage',
    summary: "The customer's page of a shared card and its comments",
    method: 'get',
    path: '/boards/{token}/cards/{taskId}',
    params: cardPageParamsSchema,
    contentType: 'text/html',
    handler: input =>
      serveBoardPage(input, async ({ dependencies, params, response }, boardUrl) => {
        const page = await readLinkedBoard(dependencies, params.token, (transaction, access) =>
          buildCardPage(transaction, access, { boardUrl, taskId: params.taskId }),
        );
        sendPage(response, page);
      }),
  }),
  definePublicRoute({
    operationId: 'addCustomerComment',
    summary: 'Comment on a shared card as the customer; redirects to the card',
    method: 'post',
    path: '/boards/{token}/cards/{taskId}/comments',
    params: cardPageParamsSchema,
    body: commentFormSchema,
    contentType: 'text/html',
    handler: input =>
      serveBoardPage(input, async ({ dependencies, params, body, response }, boardUrl) => {
        const { token, taskId } = params;
        const { data: comment } = commentInputSchema.safeParse(body);
        if (!comment) {
          const form = { ...body, error: COMMENT_ERROR };
          const page = await readLinkedBoard(dependencies, token, (transaction, access) =>
            buildCardPage(transaction, access, { boardUrl, taskId, form }),
          );
          sendPage(response.status(400), page);
          return;
        }
        await writeLinkedBoard(dependencies, token, (transaction, access) =>
          addCustomerComment(transaction, access, { taskId, body: comment.body }),
        );
        response.redirect(SEE_OTHER, `${boardUrl}/cards/${taskId}#comments`);
      }),
  }),
  definePublicRoute({
    operationId: 'moveCustomerCard',
    summary: 'Move a shared card as the customer; redirects to the board',
    method: 'post',
    path: '/boards/{token}/cards/{taskId}/move',
    params: cardPageParamsSchema,
    body: moveFormSchema,
    contentType: 'text/html',
    handler: input =>
      serveBoardPage(input, async ({ dependencies, params, body, response }, boardUrl) => {
        await writeLinkedBoard(dependencies, params.token, (transaction, access) =>
          moveCustomerCard(transaction, access, { taskId: params.taskId, columnId: body.columnId }),
        );
        response.redirect(SEE_OTHER, boardUrl);
      }),
  }),
];
