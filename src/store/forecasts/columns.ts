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

/** The rows in turn, each made only when it is asked for. */
export function* rowsOf(columns: Record<string, unknown[]>) {
  const cursors = Object.entries(columns).map(([field, runs]) => ({ field, runs, at: 0, used: 0 }));
  while (cursors.some(({ runs, at }) => at < runs.length)) {
    const row: Record<string, unknown> = {};
    for (const cursor of cursors) {
      const run = cursor.runs[cursor.at];
      row[cursor.field] = Array.isArray(run) ? run[0] : run;
      const hasMore = Array.isArray(run) && cursor.used + 1 < Math.min(run[1], LONGEST_RUN);
      cursor.used = hasMore ? cursor.used + 1 : 0;
      if (!hasMore) cursor.at += 1;
    }
    yield row;
  }
}
