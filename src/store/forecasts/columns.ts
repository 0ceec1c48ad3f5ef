import * as v from 'valibot';

// Most columns change rarely, so a run of one value is stored as [value, count].

const SHORTEST_RUN = 4;
const LONGEST_RUN = 1000;

type Cell = string | number | boolean | null;
type Column = (Cell | [Cell, number])[];

export const ColumnsSchema = v.record(
  v.string(),
  v.custom<unknown[]>(column => Array.isArray(column)),
);

function shorten(cells: Cell[]) {
  const column: Column = [];
  for (let at = 0, end = 0; at < cells.length; at = end) {
    const cell = cells[at] ?? null;
    while (end < cells.length && (cells[end] ?? null) === cell) end += 1;
    if (end - at >= (typeof cell === 'string' ? 2 : SHORTEST_RUN)) column.push([cell, end - at]);
    else column.push(...cells.slice(at, end));
  }
  return column;
}

function lengthen(column: unknown[]) {
  const cells: unknown[] = [];
  for (const entry of column) {
    if (!Array.isArray(entry)) cells.push(entry);
    else for (let left = Math.min(entry[1], LONGEST_RUN); left > 0; left -= 1) cells.push(entry[0]);
  }
  return cells;
}

/** One column for each field, under the field's name. */
export function toColumns<Row extends { [Field in keyof Row]: Cell }>(rows: Row[]) {
  const fields = Object.keys(rows[0] ?? {}) as (keyof Row)[];
  return Object.fromEntries(fields.map(field => [field, shorten(rows.map(row => row[field]))]));
}

export function toRows(columns: v.InferOutput<typeof ColumnsSchema>) {
  const rows: Record<string, unknown>[] = [];
  for (const [field, column] of Object.entries(columns)) {
    lengthen(column).forEach((cell, at) => ((rows[at] ??= {})[field] = cell));
  }
  return rows;
}
