import { setTimeout as sleep } from 'node:timers/promises';
import type { RequestHandler } from 'express';

export const FAULT_LABELS = {
  none: 'Answer normally',
  delay: 'Delay each call by 3 seconds',
  dropRequest: 'Drop each call before it runs',
  dropResponse: 'Drop each response after the commit',
  refuse: 'Refuse each call with 503',
  smtpDown: 'Refuse SMTP connections',
} as const;

export type Fault = keyof typeof FAULT_LABELS;

export interface FaultSwitch {
  fault: Fault;
}

const DELAY_MS = 3000;

export function createFaultMiddleware(faultSwitch: FaultSwitch): RequestHandler {
  return async (request, response, next) => {
    switch (faultSwitch.fault) {
      case 'dropRequest':
        request.socket.destroy();
        return;
      case 'refuse':
        response.status(503).json({ status: 503, code: 'unavailable', detail: 'Injected fault.' });
        return;
      case 'dropResponse':
        response.end = () => response.destroy();
        break;
      case 'delay':
        await sleep(DELAY_MS);
        break;
    }
    next();
  };
}
