import mapValues from 'lodash/mapValues';
import * as v from 'valibot';

// Most columns change rarely, so a run of one value is stored as [value, count].

const SHORTEST_RUN = 4;
const LONGEST_RUN = 1000;

type Cell = string | number | boolean | null;

export const ColumnsSchema = v.record(v.string(), v.custom<unknown[]>(Array.isArray));

function shorten(cells: Cell[]) {
  const column: (Cell | [Cell, number])[] = [];
  for (let at = 0, end = 0; at < cells.length; at = end) {
    const cell = cells[at] ?? null;
    while (end < cells.length && (cells[end] ?? null) === cell) end += 1;
    if (end - at >= (typeof cell === 'string' ? 2 : SHORTEST_RUN)) column.push([cell, end - at]);
    else column.push(...cells.slice(at, end));
  }
  return column;
}

/** One column for each field, under the field's name. */
export function toColumns<Row extends { [Field in keyof Row]: Cell }>(rows: Row[]) {
  const fields = Object.keys(rows[0] ?? {}) as (keyof Row)[];
  return Object.fromEntries(fields.map(field => [field, shorten(rows.map(row => row[field]))]));
}

function lengthen(column: unknown[]) {
  const cells: unknown[] = [];
  for (const run of column) {
    if (!Array.isArray(run)) cells.push(run);
    else for (let left = Math.min(run[1], LONGEST_RUN); left > 0; left -= 1) cells.push(run[0]);
  }
  return cells;
}

/** Columns with one cell for each row. */
export type Table = Record<string, unknown[]>;

export const tableOf = (columns: Record<string, unknown[]>): Table => mapValues(columns, lengthen);

export function rowAt(table: Table, at: number) {
  const row: Record<string, unknown> = {};
  for (const field in table) row[field] = table[field]?.[at];
  return row;
}

export function rowsOf(columns: Record<string, unknown[]>) {
  const table = tableOf(columns);
  const length = Math.max(0, ...Object.values(table).map(cells => cells.length));
  return Array.from({ length }, (_, at) => rowAt(table, at));
}
