import { z } from 'zod';
import {
  MAX_STOCK_QUANTITY,
  PRODUCT_TYPES,
  STOCK_ADJUSTMENT_CAUSES,
  STOCK_MOVEMENT_CAUSES,
} from '../../domain/products.ts';
import { LINE_UNITS } from '../../domain/totals.ts';
import {
  booleanParameter,
  idField,
  listQuerySchema,
  nameField,
  quantityField,
  shortTextField,
} from '../../http/fields.ts';

const stockQuantityField = z.int().min(0).max(MAX_STOCK_QUANTITY);

export const productSchema = z
  .object({
    id: z.string(),
    type: z.enum(PRODUCT_TYPES),
    name: z.string(),
    sku: z.string().nullable(),
    unit: z.enum(LINE_UNITS),
    price: z.string().describe('In the base currency, before VAT.'),
    stock: z.int().nullable().describe('Null for a service.'),
    archived: z.boolean(),
  })
  .meta({ id: 'Product' });

export const productChangesSchema = z
  .strictObject({
    name: nameField,
    sku: nameField.nullable(),
    unit: z.enum(LINE_UNITS),
    price: quantityField,
    archived: z.boolean(),
  })
  .partial();

export const newProductSchema = productChangesSchema.extend({
  id: idField.optional(),
  name: nameField,
  type: z.enum(PRODUCT_TYPES).default('goods'),
  stock: stockQuantityField.optional().describe('The opening stock of goods.'),
});

export const productListQuerySchema = listQuerySchema.extend({
  type: z.enum(PRODUCT_TYPES).optional(),
  outOfStock: booleanParameter.optional(),
  archived: booleanParameter.default(false),
});

export const stockAdjustmentSchema = z
  .strictObject({
    cause: z.enum(STOCK_ADJUSTMENT_CAUSES),
    qty: stockQuantityField.describe('The quantity received, written off or counted.'),
    note: shortTextField.default(''),
  })
  .refine(({ cause, qty }) => cause === 'counted' || qty > 0, {
    path: ['qty'],
    message: 'Expected a quantity above 0.',
  });

export const stockMovementSchema = z
  .object({
    id: z.string(),
    productId: z.string(),
    cause: z.enum(STOCK_MOVEMENT_CAUSES),
    qty: z.int().describe('Negative when stock decreased.'),
    stockAfter: z.int(),
    note: z.string(),
    orderId: z.string().nullable(),
    orderNumber: z.string().nullable(),
    memberName: z.string().nullable(),
    createdAt: z.string(),
  })
  .meta({ id: 'StockMovement' });

export const stockMovementListQuerySchema = listQuerySchema.omit({ search: true });

export type Product = z.infer<typeof productSchema>;
export type ProductChanges = z.infer<typeof productChangesSchema>;
export type NewProduct = z.infer<typeof newProductSchema>;
export type ProductListQuery = z.infer<typeof productListQuerySchema>;
export type StockAdjustment = z.infer<typeof stockAdjustmentSchema>;
export type StockMovement = z.infer<typeof stockMovementSchema>;
