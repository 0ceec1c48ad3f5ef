import clamp from 'lodash/clamp';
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

/** Cells are moved by the engine's own loops, which is several times quicker on a phone. */
function lengthen(column: unknown[]) {
  const runs = column.filter(Array.isArray);
  let at = 0;
  const parts = runs.flatMap(run => {
    const before = column.slice(at, column.indexOf(run, at));
    at += before.length + 1;
    return [before, new Array(clamp(Math.floor(run[1]) || 0, 0, LONGEST_RUN)).fill(run[0])];
  });
  return ([] as unknown[]).concat(...parts, column.slice(at));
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
