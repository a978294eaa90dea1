import { z } from 'zod';
import { versionSchema } from '../../documents/version.ts';
import { dateField, idField, listQuerySchema, noteField } from '../../http/fields.ts';
import { linesField, productLineSchema } from '../lines/schemas.ts';

const orderStatusSchema = z.enum(['draft', 'confirmed', 'delivered', 'cancelled']);

export const orderHeaderSchema = z
  .object({
    id: z.string(),
    number: z.string(),
    status: orderStatusSchema,
    dealId: z.string(),
    dealTitle: z.string(),
    accountId: z.string(),
    accountName: z.string(),
    quoteId: z.string().nullable(),
    deliveryDate: z.string().nullable(),
    note: z.string(),
    currency: z.string(),
    rateToBase: z.string(),
    net: z.string(),
    vat: z.string(),
    total: z.string(),
    createdAt: z.string(),
    confirmedAt: z.string().nullable(),
    deliveredAt: z.string().nullable(),
    cancelledAt: z.string().nullable(),
    version: versionSchema,
  })
  .meta({ id: 'OrderHeader' });

const orderedGoodsSchema = z
  .object({
    productId: z.string(),
    productName: z.string(),
    qty: z.number().describe('The sum of the lines of this product.'),
    stock: z.int().describe('The current stock.'),
  })
  .meta({ id: 'OrderedGoods' });

export const orderSchema = orderHeaderSchema
  .extend({
    lines: z.array(productLineSchema),
    goods: z.array(orderedGoodsSchema),
    invoiceId: z
      .string()
      .nullable()
      .describe("The order's invoice, unless it is void or credited."),
  })
  .meta({ id: 'Order' });

export const orderChangesSchema = z
  .strictObject({ lines: linesField, deliveryDate: dateField.nullable(), note: noteField })
  .partial();

export const newOrderSchema = orderChangesSchema.extend({
  id: idField.optional(),
  dealId: idField.optional().describe('Required without quoteId.'),
  quoteId: idField.optional().describe('An approved quote, whose lines are the default.'),
});

export const orderConfirmationSchema = z.strictObject({
  allowNegativeStock: z.boolean().optional().describe('Takes effect only for a manager.'),
});

export const orderListQuerySchema = listQuerySchema.extend({
  status: orderStatusSchema.optional(),
  dealId: idField.optional(),
  quoteId: idField.optional(),
  productId: idField.optional(),
});

export type OrderStatus = z.infer<typeof orderStatusSchema>;
export type OrderHeader = z.infer<typeof orderHeaderSchema>;
export type OrderedGoods = z.infer<typeof orderedGoodsSchema>;
export type Order = z.infer<typeof orderSchema>;
export type OrderChanges = z.infer<typeof orderChangesSchema>;
export type NewOrder = z.infer<typeof newOrderSchema>;
export type OrderConfirmation = z.infer<typeof orderConfirmationSchema>;
export type OrderListQuery = z.infer<typeof orderListQuerySchema>;
