import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatQuantity } from '../../../server/src/domain/quantity.ts';
import type { Line } from '../../api/documents';
import { useTheme } from '../../context/theme';
import { formatMoney, formatNumber, formatUnitPrice } from '../../utils/numbers';
import { joinParts } from '../../utils/text';
import { TableHeader, TableRow, type Column } from '../ui/Table';
import { Text } from '../ui/Text';
import { EXEMPTION_LABELS, formatVatPct } from './lineLabels';
import { useIsNarrow } from './useIsNarrow';

const MIN_TABLE_WIDTH = 560;
// Characters that fit the price and net columns.
const MAX_AMOUNT_LENGTH = 11;

interface LineTableProps<Item extends Line> {
  lines: readonly Item[];
  currency: string;
  /** A second row of text, such as `18 time entries`. */
  getCaption?(line: Item): string | null | undefined | false;
}

type LineText = Record<'id' | 'description' | 'caption' | 'qty' | 'price' | 'vat' | 'net', string>;

const COLUMNS: Column<LineText>[] = [
  { title: 'Description', renderCell: line => <LineDescription line={line} /> },
  { title: 'Qty', width: 68, isRightAligned: true, renderCell: line => <Text>{line.qty}</Text> },
  {
    title: 'Price',
    width: 84,
    isRightAligned: true,
    renderCell: line => <Text>{line.price}</Text>,
  },
  { title: 'VAT', width: 46, isRightAligned: true, renderCell: line => <Text>{line.vat}</Text> },
  {
    title: 'Net',
    width: 96,
    isRightAligned: true,
    renderCell: line => <Text variant="strong">{line.net}</Text>,
  },
];

function LineDescription({ line }: { line: LineText }): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`shrink`}>
      <Text variant="strong">{line.description}</Text>
      {line.caption ? <Text variant="caption">{line.caption}</Text> : null}
    </View>
  );
}

function StackedLine({ line, isFirst }: { line: LineText; isFirst: boolean }): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw.style('gap-1 border-border px-3.5 py-3', !isFirst && 'border-t')}>
      <LineDescription line={line} />
      <View style={tw`flex-row flex-wrap items-baseline gap-x-3`}>
        <Text color="secondary" style={tw`shrink`}>
          {`${line.qty} × ${line.price} · VAT\u00A0${line.vat}`}
        </Text>
        <Text variant="strong" style={tw`ml-auto`}>
          {line.net}
        </Text>
      </View>
    </View>
  );
}

/** The read-only lines of a quote, an order or an invoice: a table, or stacked rows when narrow. */
export function LineTable<Item extends Line>(props: LineTableProps<Item>): ReactElement {
  const { lines, currency, getCaption } = props;
  const { tw } = useTheme();
  const { isNarrow, onLayout } = useIsNarrow(MIN_TABLE_WIDTH);
  const lineTexts = lines.map(line => ({
    id: line.id,
    description: line.description,
    caption: joinParts([
      getCaption?.(line),
      line.vatExemptionReason && EXEMPTION_LABELS[line.vatExemptionReason],
    ]),
    qty: formatQuantity(line, decimal => formatNumber(decimal, 6)),
    price: formatUnitPrice(line.unitPrice, currency),
    vat: formatVatPct(line.vatPct),
    net: formatMoney(line.net, currency),
  }));
  const isStacked =
    isNarrow ||
    lineTexts.some(({ price, net }) => Math.max(price.length, net.length) > MAX_AMOUNT_LENGTH);

  return (
    <View onLayout={onLayout} style={tw`overflow-hidden rounded-control border border-border`}>
      {!isStacked && <TableHeader columns={COLUMNS} />}
      {lineTexts.map((line, index) =>
        isStacked ? (
          <StackedLine key={line.id} line={line} isFirst={index === 0} />
        ) : (
          <TableRow key={line.id} columns={COLUMNS} item={line} label={line.description} />
        ),
      )}
      {lines.length === 0 && (
        <Text color="secondary" style={tw`p-5 text-center`}>
          No lines yet
        </Text>
      )}
    </View>
  );
}
