const PAGE_SIZE = 30;

/**
 * Returns `{ records, nextCursor }`: the page after `cursor` in descending order of keyColumns.
 * `filter` maps columns to required values. A cursor is null before the first page and after the
 * last. With an index on the filter and key columns, every page costs the same.
 */
export async function selectKeysetPage(database, table, { filter, keyColumns, cursor }) {
  const conditions = Object.keys(filter).map((column) => `${column} = ?`);
  if (cursor) {
    conditions.push(`(${keyColumns.join(', ')}) < (${keyColumns.map(() => '?').join(', ')})`);
  }
  // The extra row shows whether another page follows.
  const rows = await table.selectRecords(
    database,
    `WHERE ${conditions.join(' AND ')}
     ORDER BY ${keyColumns.map((column) => `${column} DESC`).join(', ')} LIMIT ${PAGE_SIZE + 1}`,
    [...Object.values(filter), ...(cursor ?? [])],
  );
  const records = rows.slice(0, PAGE_SIZE);
  return {
    records,
    nextCursor: rows.length > PAGE_SIZE ? keyColumns.map((column) => records.at(-1)[column]) : null,
  };
}
