export const PAGE_SIZE = 50;

export interface Page<Item, Cursor> {
  items: Item[];
  /** Where the next page starts, or null after the last. */
  next: Cursor | null;
}

/** Makes a page of rows that were read with a limit of `PAGE_SIZE`. */
export function pageOf<Item, Cursor>(
  items: Item[],
  cursorAfter: (last: Item) => Cursor,
): Page<Item, Cursor> {
  const last = items[PAGE_SIZE - 1];
  return { items, next: last === undefined ? null : cursorAfter(last) };
}
