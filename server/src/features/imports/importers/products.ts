import sql from 'sql-template-tag';
import type { ImportField } from '../../../domain/imports.ts';
import { MAX_STOCK_QUANTITY, type ProductType } from '../../../domain/products.ts';
import type { LineUnit } from '../../../domain/totals.ts';
import { createKey } from '../names.ts';
import type { RowReader } from '../parsing/rowReader.ts';
import { findCurrency } from '../parsing/regions.ts';
import type { Importer } from './importer.ts';

type ProductValues = {
  name: string;
  sku: string | null;
  type: ProductType;
  unit: LineUnit;
  price: string;
  stock: number | null;
};

const TYPE_KEYWORDS = {
  goods: ['good', 'product', 'inventory'],
  service: ['services', 'noninventory'],
};
const UNIT_KEYWORDS = {
  piece: ['pieces', 'pc', 'pcs', 'each', 'ea', 'unit', 'units', 'item', 'kpl', 'stk'],
  hour: ['hours', 'h', 'hr', 'hrs'],
  day: ['days', 'd'],
  month: ['months', 'mo'],
};

function createProductKey({ sku, name }: Pick<ProductValues, 'sku' | 'name'>): string {
  return createKey(sku, sku ? null : name);
}

export const productImporter: Importer<ProductValues> = {
  readRow(reader: RowReader<ImportField<'products'>>) {
    const { baseCurrency } = reader.format;
    const name = reader.readRequiredText('name');
    const unit = reader.readChoice('unit', UNIT_KEYWORDS) ?? 'piece';
    const stock = reader.readInteger('stock', { max: MAX_STOCK_QUANTITY });
    const type =
      reader.readChoice('type', TYPE_KEYWORDS) ?? (unit === 'piece' || stock ? 'goods' : 'service');
    const price = reader.readDecimal('price', { fractionDigits: 6 }) ?? '0';
    if ((findCurrency(reader.getCell('price'), baseCurrency) ?? baseCurrency) !== baseCurrency) {
      reader.refuseField('currency_mismatch', 'price', `a price in ${baseCurrency}`);
    }
    return {
      name,
      sku: reader.readText('sku'),
      type,
      unit,
      price,
      stock: type === 'goods' ? (stock ?? 0) : null,
    };
  },

  async loadPlanner(plan) {
    const { memberId, now } = plan.transaction;
    const storedProducts = await plan.transaction.queryRows<Pick<ProductValues, 'sku' | 'name'>>(
      sql`SELECT sku, name FROM products`,
    );
    const keys = new Set(storedProducts.map(createProductKey));
    return {
      planRecord(values) {
        const key = createProductKey(values);
        if (keys.has(key)) {
          return 'duplicate';
        }
        keys.add(key);
        const { id: productId, stock } = plan.addRow('products', { ...values, createdAt: now });
        if (stock) {
          plan.addRow('stock_movements', {
            productId,
            cause: 'opening',
            qty: stock,
            stockAfter: stock,
            memberId,
            createdAt: now,
          });
        }
        return 'new';
      },
    };
  },
};
