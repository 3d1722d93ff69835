import type { Block } from './content';
import { heightOf } from './row';

/** What a page holds, leaving room for its margins, its foot and a table's line of total. */
const BODY_HEIGHT = 985;

export type Page = Block[];

/** A document whose pages are planned. `renderPaper` turns it into HTML. */
export interface Paper {
  /** What it is, whose it is and which one, such as its period. They make its file name. */
  name: { title: string; subject: string; detail: string };
  pages: Page[];
}

export interface Letterhead {
  first: Block[];
  later: Block[];
}

/** Fills pages from the top. */
export function createPager() {
  const pages: Page[] = [];
  let page: Page = [];
  let runningHead: Block[] = [];

  function turnTo(top: Block[]) {
    page = [...top];
    pages.push(page);
  }

  function room(): number {
    return BODY_HEIGHT - heightOf(page);
  }

  function turn() {
    turnTo(runningHead);
  }

  return {
    pages,
    room,
    turn,
    /** Starts a new page, and a new head for the pages after it. */
    begin({ first, later }: Letterhead) {
      runningHead = later;
      turnTo(first);
    },
    /** Keeps the blocks together, on the next page if this one is too full. */
    add(...blocks: Block[]) {
      if (heightOf(blocks) > room()) turn();
      page.push(...blocks);
    },
    /** Adds a table's line of total to this page, which always has room left for one. */
    addTotal(...line: Block[]) {
      page.push(...line);
    },
  };
}

export type Pager = ReturnType<typeof createPager>;
