import {sql, type SelectQueryBuilder} from 'kysely';

const ROWS = 50;

/** A query, and the columns that tell its rows apart. */
export type List = [
  query: {execute: () => Promise<object[]>},
  ...key: string[],
];

/** A list as JSON, read a few rows at a time. No connection is held while the reader catches up. */
export async function* jsonList(...[query, ...columns]: List) {
  const key = sql.join(columns.map(sql.ref));
  const asText = sql.join(columns.map(name => sql`${sql.ref(name)}::text`));
  const first = (query as SelectQueryBuilder<object, never, object>)
    .select(sql<string[]>`array[${asText}]`.as('cursor'))
    .orderBy(key)
    .limit(ROWS);

  let rows = await first.execute();
  yield '[';
  for (let comma = ''; rows.length > 0; comma = ',') {
    yield comma + rows.map(row => JSON.stringify({...row, cursor: undefined}));
    const after = rows[ROWS - 1]?.cursor;
    rows = after
      ? await first
          .where(sql<boolean>`(${key}) > (${sql.join(after)})`)
          .execute()
      : [];
  }
  yield ']';
}
