import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Report, ReportColumn, ReportRow } from '../../api/reports';
import { TableHeader, TableRow, TitleCell, type Column } from '../../components/ui/Table';
import { Text } from '../../components/ui/Text';
import { useSession } from '../../context/session';
import { useTheme } from '../../context/theme';
import { useLayout } from '../../hooks/useLayout';
import { joinParts } from '../../utils/text';
import { CompactReportRow } from './CompactReportRow';
import { formatReportValue } from './reportText';
import { useOpenReportLink } from './useOpenReportLink';

const COLUMN_WIDTHS = { text: 0, date: 96, money: 112, hours: 88, percent: 92, number: 76 };
const CELL_GAP = 16;
/** Room for the row's name and the padding of the page and the card. */
const MIN_TITLE_WIDTH = 220;

/** A table where its columns fit, else a list that leaves out zero figures. */
export function ReportTable({ report }: { report: Report }): ReactElement {
  const { tw } = useTheme();
  const { contentWidth } = useLayout();
  const { baseCurrency } = useSession().workspace;
  const openLink = useOpenReportLink(report);
  const [nameColumn, ...captionColumns] = report.columns.filter(({ format }) => format === 'text');
  const valueColumns = report.columns.filter(({ format }) => format !== 'text');
  const valuesWidth = valueColumns.reduce(
    (sum, { format }) => sum + COLUMN_WIDTHS[format] + CELL_GAP,
    0,
  );
  const isTable = contentWidth >= valuesWidth + MIN_TITLE_WIDTH;

  function formatCell({ cells }: ReportRow, { key, format }: ReportColumn): string {
    return formatReportValue(cells[key], format, baseCurrency);
  }

  function getCaption({ cells }: ReportRow): string {
    return joinParts(captionColumns.map(({ key }) => cells[key]));
  }

  function listFacts(row: ReportRow, columns: ReportColumn[]): { label: string; text: string }[] {
    return columns
      .filter(({ key }) => Number(row.cells[key] ?? 0) !== 0)
      .map(column => ({ label: column.label, text: formatCell(row, column) }));
  }

  function renderValue(row: ReportRow, column: ReportColumn): ReactElement {
    const variant = column.isPrimary ? 'strong' : 'body';
    return (
      <Text variant={variant} numberOfLines={1} adjustsFontSizeToFit>
        {column.key in row.cells ? formatCell(row, column) : ''}
      </Text>
    );
  }

  const tableColumns: Column<ReportRow>[] = [
    {
      title: nameColumn?.label ?? '',
      renderCell: row => <TitleCell title={row.cells.name ?? ''} subtitle={getCaption(row)} />,
    },
    ...valueColumns.map(column => ({
      title: column.label,
      width: COLUMN_WIDTHS[column.format],
      isRightAligned: true,
      renderCell: (row: ReportRow) => renderValue(row, column),
    })),
  ];

  function renderRow(row: ReportRow, index: number): ReactElement {
    const { link, cells } = row;
    const onPress = link && (() => openLink(link));
    const factTexts = listFacts(row, valueColumns).map(fact => `${fact.label} ${fact.text}`);
    const label = joinParts([cells.name, getCaption(row), ...factTexts], ', ');
    if (isTable) {
      return (
        <TableRow key={index} columns={tableColumns} item={row} label={label} onPress={onPress} />
      );
    }
    const primaryColumn = valueColumns.find(column => column.isPrimary);
    const otherColumns = valueColumns.filter(column => column !== primaryColumn);
    return (
      <CompactReportRow
        key={index}
        title={cells.name ?? ''}
        caption={getCaption(row)}
        primaryValue={primaryColumn && renderValue(row, primaryColumn)}
        facts={listFacts(row, otherColumns)}
        label={label}
        onPress={onPress}
      />
    );
  }

  return (
    <>
      {isTable && <TableHeader columns={tableColumns} />}
      {report.rows.map(renderRow)}
      <View style={tw`bg-surface-muted`}>
        {renderRow({ cells: { ...report.totals, name: 'Total' } }, report.rows.length)}
      </View>
    </>
  );
}
