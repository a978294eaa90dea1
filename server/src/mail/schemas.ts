import { z } from 'zod';
import { MAX_RECIPIENT_COUNT } from '../domain/invoices.ts';
import { emailField } from '../http/fields.ts';

export const mailStatusSchema = z.enum(['waiting', 'delivered', 'failed']);

export const recipientEmailsField = z.array(emailField).max(MAX_RECIPIENT_COUNT);

export const mailRequestSchema = z.strictObject({ recipientEmails: recipientEmailsField.min(1) });
