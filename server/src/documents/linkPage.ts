import type { Response } from 'express';
import { HTTP_STATUS_BY_ERROR_CODE, type ErrorCode } from '../domain/errorCodes.ts';
import { ApiError } from '../errors.ts';
import { renderNoticePage, sendPage } from './page.ts';

const NOTICES_BY_ERROR_CODE: Partial<Record<ErrorCode, { title: string; message: string }>> = {
  not_found: {
    title: 'This link does not work',
    message: 'Check that you opened the whole address, or ask the sender for a new link.',
  },
  rate_limited: { title: 'Too many requests', message: 'Please wait a minute and try again.' },
};

/** Runs `handleRequest`, and answers its 404 or 429 with a page instead of problem details. */
export async function serveLinkPage(
  response: Response,
  handleRequest: () => Promise<void>,
): Promise<void> {
  try {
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
