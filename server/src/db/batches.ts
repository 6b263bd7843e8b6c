const ROWS = 1000;

/** Splits rows to insert, since a statement takes at most 65,535 parameters. */
export const batchesOf = <Item>(rows: Item[]) =>
  Array.from({length: Math.ceil(rows.length / ROWS)}, (_, index) =>
    rows.slice(index * ROWS, (index + 1) * ROWS),
  );
