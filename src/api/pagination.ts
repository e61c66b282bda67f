type Page<Row> = { results: Row[]; next: string | null };

function getNextParameter(
  { next }: Page<unknown>,
  name: string
): string | undefined {
  return next ? (new URL(next).searchParams.get(name) ?? undefined) : undefined;
}

function getNextCursor(page: Page<unknown>): string | undefined {
  return getNextParameter(page, "cursor");
}

function getNextOffset(page: Page<unknown>): number | undefined {
  const offset = getNextParameter(page, "offset");
  return offset === undefined ? undefined : Number(offset);
}

/** Returns the rows of every loaded page of an infinite query. */
function flattenPages<Row>({ pages }: { pages: Page<Row>[] }): Row[] {
  return pages.flatMap(({ results }) => results);
}

/** Returns the rows of every page of an offset-paginated list. */
async function fetchAllPages<Row>(
  fetchPage: (offset: number) => Promise<Page<Row>>
): Promise<Row[]> {
  const rows: Row[] = [];
  let offset: number | undefined = 0;
  while (offset !== undefined) {
    const page: Page<Row> = await fetchPage(offset);
    rows.push(...page.results);
    offset = getNextOffset(page);
  }
  return rows;
}

/** Returns the rows of every page of a cursor-paginated list. */
async function fetchAllCursorPages<Row>(
  fetchPage: (cursor: string | undefined) => Promise<Page<Row>>
): Promise<Row[]> {
  const rows: Row[] = [];
  let cursor: string | undefined;
  do {
    const page: Page<Row> = await fetchPage(cursor);
    rows.push(...page.results);
    cursor = getNextCursor(page);
  } while (cursor !== undefined);
  return rows;
}

export {
  fetchAllCursorPages,
  fetchAllPages,
  flattenPages,
  getNextCursor,
  getNextOffset,
};
