export const PAGE_SIZE = 30;

/** Appended to a text, it ends the range of all that begin with that text. */
export const LAST_CHARACTER = '\u{10ffff}';

/** Cuts a page from rows that were read with a limit of one more than its size. */
export const pageOf = <Item>(
  rows: Item[],
  cursorOf: (last: Item) => string | number,
  size = PAGE_SIZE,
) => {
  const last = rows.length > size ? rows[size - 1] : undefined;
  return {
    items: rows.slice(0, size),
    next: last ? String(cursorOf(last)) : null,
  };
};
