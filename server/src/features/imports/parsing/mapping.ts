import { IMPORT_FIELDS, type ImportKind } from '../../../domain/imports.ts';
import { InvalidFieldError } from '../../../errors.ts';
import { normalizeKeyword } from '../names.ts';
import type { ColumnMapping } from '../schemas.ts';
import { COLUMN_ALIASES, COLUMN_PREFIXES } from './columnAliases.ts';

const UNIT_SUFFIX = /\([^()]*\)$/;

function findUnmappedColumn(
  mapping: ColumnMapping,
  columnsByKeyword: Map<string, string>,
  aliases: string[],
): string | undefined {
  const mappedColumns = Object.values(mapping);
  return aliases
    .map(alias => columnsByKeyword.get(normalizeKeyword(alias)))
    .find(column => column !== undefined && !mappedColumns.includes(column));
}

/** Maps every field of `kind` to a column or null. No column is suggested twice. */
export function suggestMapping(kind: ImportKind, columnNames: string[]): ColumnMapping {
  const mapping: ColumnMapping = Object.fromEntries(
    IMPORT_FIELDS[kind].map(field => [field, null]),
  );
  // Exact names go first, so that "Duration (min)" is not taken for "Duration".
  for (const suffix of ['', UNIT_SUFFIX]) {
    const entries = columnNames.map(name => {
      const bareName = name
        .normalize('NFKC')
        .replace(COLUMN_PREFIXES[kind] ?? '', '')
        .replace(suffix, '');
      return [normalizeKeyword(bareName), name] as const;
    });
    const columnsByKeyword = new Map(entries.reverse());
    for (const [field, aliases] of Object.entries<string>(COLUMN_ALIASES[kind])) {
      mapping[field] ??=
        findUnmappedColumn(mapping, columnsByKeyword, [field, ...aliases.split(',')]) ?? null;
    }
  }
  return mapping;
}

/** Applies the request's `overrides` to the suggested mapping. */
export function resolveMapping(
  kind: ImportKind,
  columnNames: string[],
  overrides: ColumnMapping = {},
): ColumnMapping {
  const chosenColumns = Object.values(overrides);
  const mapping = suggestMapping(
    kind,
    columnNames.filter(name => !chosenColumns.includes(name)),
  );
  for (const [field, column] of Object.entries(overrides)) {
    if (!Object.hasOwn(mapping, field)) {
      throw new InvalidFieldError('mapping', `Kind "${kind}" has no field "${field}".`);
    }
    if (column !== null && !columnNames.includes(column)) {
      throw new InvalidFieldError('mapping', `The file has no column "${column}".`);
    }
    mapping[field] = column;
  }
  return mapping;
}
