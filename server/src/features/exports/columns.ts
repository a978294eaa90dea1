import { hasPermission, type Permission, type Role } from '../../domain/permissions.ts';
import { convertMinutesToQuantity } from '../../domain/quantity.ts';
import type { CsvColumn } from '../../http/csv.ts';

export interface ExportColumn<Row> extends CsvColumn<Row> {
  /** The column is left out for a role without it. */
  permission?: Permission;
}

type CellValue = ReturnType<CsvColumn<unknown>['getValue']>;
type CellKey<Row> = { [Key in keyof Row]-?: Row[Key] extends CellValue ? Key : never }[keyof Row];

export function createTextColumn<Row>(header: string, key: CellKey<Row>): ExportColumn<Row> {
  return { header, getValue: row => row[key] as CellValue };
}

export function createNumberColumn<Row>(
  header: string,
  key: CellKey<Row>,
  permission?: Permission,
): ExportColumn<Row> {
  return { ...createTextColumn<Row>(header, key), isNumeric: true, permission };
}

export function createHoursColumn<Row>(
  header: string,
  getMinutes: (row: Row) => number,
): ExportColumn<Row> {
  return { header, isNumeric: true, getValue: row => convertMinutesToQuantity(getMinutes(row)) };
}

export function selectPermittedColumns<Row>(
  columns: ExportColumn<Row>[],
  role: Role,
): CsvColumn<Row>[] {
  return columns.filter(({ permission }) => !permission || hasPermission(role, permission));
}
