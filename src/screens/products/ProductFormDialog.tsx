import type { ReactElement } from 'react';
import { object, string } from 'yup';
import { MAX_STOCK_QUANTITY, type ProductType } from '../../../server/src/domain/products.ts';
import { LINE_UNITS, type LineUnit } from '../../../server/src/domain/totals.ts';
import { createProduct, updateProduct, type Product } from '../../api/products';
import { ChipField } from '../../components/forms/ChipField';
import { FieldRow } from '../../components/forms/Field';
import { FormDialog } from '../../components/forms/FormDialog';
import { SelectField } from '../../components/forms/SelectField';
import { DecimalField, TextField } from '../../components/forms/TextField';
import { UNIT_LABELS } from '../../components/lines/lineLabels';
import { useFeedback } from '../../context/feedback';
import { useSession } from '../../context/session';
import { useForm } from '../../hooks/useForm';
import { useSendRequest } from '../../hooks/useSendRequest';
import { formatDecimalInput } from '../../utils/numbers';
import { createDecimalRule, createIntegerRule, createTextRule } from '../../utils/validation';

const TYPE_OPTIONS = [
  { value: 'goods', label: 'Goods with stock' },
  { value: 'service', label: 'Service' },
];
const UNIT_OPTIONS = LINE_UNITS.map(unit => ({ value: unit, label: UNIT_LABELS[unit] }));

const productFormSchema = object({
  type: string<ProductType>().required(),
  name: createTextRule().required('Enter the product’s name.'),
  sku: createTextRule(),
  unit: string<LineUnit>().required(),
  price: createDecimalRule({ fractionDigits: 6, allowsNegative: true }).required('Enter a price.'),
  stock: createIntegerRule(0, MAX_STOCK_QUANTITY).when('type', {
    is: 'service',
    then: rule => rule.transform(() => null),
  }),
});

interface ProductFormDialogProps {
  /** The product to edit; without it the form adds one. */
  row?: Product;
  onCreated?(product: Product): void;
  onClose(): void;
}

export function ProductFormDialog(props: ProductFormDialogProps): ReactElement {
  const { row, onCreated, onClose } = props;
  const { baseCurrency } = useSession().workspace;
  const { showToast } = useFeedback();
  const sendRequest = useSendRequest();
  const form = useForm({
    initialValues: {
      type: row?.type ?? 'goods',
      name: row?.name ?? '',
      sku: row?.sku ?? '',
      unit: row?.unit ?? 'piece',
      price: formatDecimalInput(row?.price),
      stock: '',
    },
    schema: productFormSchema,
    async onSubmit({ stock, ...fields }, changes) {
      if (row) {
        await sendRequest(updateProduct(row.id, changes));
      } else {
        const product = await sendRequest(createProduct({ ...fields, stock: stock ?? undefined }));
        onCreated?.(product);
      }
      showToast(row ? 'Product saved' : 'Product added');
      onClose();
    },
  });

  return (
    <FormDialog form={form} title={row ? 'Edit product' : 'New product'} onClose={onClose}>
      {!row && <ChipField name="type" label="Type" options={TYPE_OPTIONS} />}
      <TextField name="name" label="Name" autoFocus={!row} />
      <FieldRow minWidth={140}>
        <DecimalField name="price" label="Price before VAT" suffix={baseCurrency} />
        <SelectField name="unit" label="Sold in" options={UNIT_OPTIONS} />
      </FieldRow>
      <FieldRow minWidth={140}>
        <TextField name="sku" label="SKU" autoCapitalize="characters" autoCorrect={false} />
        {!row && form.values.type === 'goods' && (
          <TextField name="stock" label="Opening stock" placeholder="0" inputMode="numeric" />
        )}
      </FieldRow>
    </FormDialog>
  );
}
