import type { Request, Response } from 'express';
import type { Dependencies } from '../dependencies.ts';
import { HTTP_STATUS_BY_ERROR_CODE, type ErrorCode } from '../domain/errorCodes.ts';
import { ApiError } from '../errors.ts';
import { LINK_PAGE_LIMIT } from '../http/rateLimiter.ts';
import { renderNoticePage, sendPage } from './page.ts';

const NOTICES_BY_ERROR_CODE: Partial<Record<ErrorCode, { title: string; message: string }>> = {
  not_found: {
    title: 'This link does not work',
    message: 'Check that you opened the whole address, or ask the sender for a new link.',
  },
  rate_limited: { title: 'Too many requests', message: 'Please wait a minute and try again.' },
};

export interface LinkPageInput {
  dependencies: Dependencies;
  request: Request;
  response: Response;
}

/** Rate-limits `handleRequest`, and answers a 404 or 429 with a page instead of problem details. */
export async function serveLinkPage(
  { dependencies, request, response }: LinkPageInput,
  handleRequest: () => Promise<void>,
): Promise<void> {
  try {
    await dependencies.rateLimiter.consume(LINK_PAGE_LIMIT, request.ip ?? '');
    await handleRequest();
  } catch (error) {
    const notice = error instanceof ApiError && NOTICES_BY_ERROR_CODE[error.code];
    if (!notice) {
      throw error;
    }
    response.status(HTTP_STATUS_BY_ERROR_CODE[error.code]);
    sendPage(response, renderNoticePage(notice.title, notice.message));
  }
}
