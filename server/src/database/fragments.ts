import sql, { empty, join, type Sql } from 'sql-template-tag';
import { hasPermission, type Permission, type Role } from '../domain/permissions.ts';

/** A condition, or the falsy result of `filter.value && sql…` when the filter is absent. */
export type OptionalCondition = Sql | false | undefined | null | '';

/** Joins the present conditions with AND. */
export function combineConditions(conditions: OptionalCondition[]): Sql {
  const presentConditions = conditions.flatMap(condition =>
    condition ? [sql`(${condition})`] : [],
  );
  return presentConditions.length > 0 ? join(presentConditions, ' AND ') : sql`true`;
}

/** A LIKE pattern that finds `searchText` anywhere, with wildcards in it taken literally. */
export function createSearchPattern(searchText: string): string {
  return `%${searchText.replace(/[\\%_]/g, '\\$&')}%`;
}

/** Extends a select list with `columns` only when `role` has `permission`. */
export function selectIfPermitted(role: Role, permission: Permission, columns: Sql): Sql {
  return hasPermission(role, permission) ? sql`, ${columns}` : empty;
}
