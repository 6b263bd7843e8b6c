import {sql, type CompiledQuery, type RawBuilder} from 'kysely';
import pg from 'pg';
import type {Db} from './connection';

export type Database = {db: Db};

type ValueByType = Record<'int' | 'float8', number> &
  Record<'uuid' | 'json' | 'table_format', string> &
  Record<'uuid[]' | 'text[]', string[]> & {
    'int[]': number[];
    boolean: boolean;
    timestamptz: Date;
    bytea: Buffer;
  };

type InputTypes = Record<string, keyof ValueByType>;

type Values<Types extends InputTypes> = {
  [Name in keyof Types]?: ValueByType[Types[Name]];
};

export type Inputs<Types extends InputTypes> = {
  [Name in keyof Types]: RawBuilder<ValueByType[Types[Name]]>;
};

class Blank {
  constructor(readonly name: string) {}
}

// The planner cannot see into a subselect, so it settles on one plan for all values and keeps it.
const inputsOf = <Types extends InputTypes>(types: Types) =>
  Object.fromEntries(
    Object.entries(types).map(([name, type]) => [
      name,
      sql`(select ${new Blank(name)}::${sql.raw(type)})::${sql.raw(type)}`,
    ]),
  ) as Inputs<Types>;

/** Kysely numbers every mention of an input. This sends each only once. */
const withoutRepeats = <Result>(query: CompiledQuery<Result>) => {
  const distinct = [...new Set(query.parameters)];
  return {
    ...query,
    parameters: distinct,
    sql: query.sql.replace(
      /\$(\d+)/g,
      (_, number) => `$${distinct.indexOf(query.parameters[number - 1]) + 1}`,
    ),
  };
};

/** A newer process has migrated the database. The pool drops each connection that says so, so the tries end. */
const isStale = (error: unknown) =>
  error instanceof pg.DatabaseError &&
  error.routine === 'RevalidateCachedQuery';

const rowsOf = async <Result>(
  db: Db,
  query: CompiledQuery<Result>,
): Promise<Result[]> => {
  try {
    return (await db.executeQuery(query)).rows;
  } catch (error) {
    if (isStale(error) && !db.isTransaction) {
      return rowsOf(db, query);
    }
    throw error;
  }
};

/**
 * For the few reads that take longer to build and plan than to run: built once,
 * and planned once for each connection. A value left out is null.
 */
export const prepared = <const Types extends InputTypes, Result>(
  types: Types,
  build: (
    input: Inputs<Types>,
    db: Db,
  ) => {compile: (db: Db) => CompiledQuery<Result>},
) => {
  let query: CompiledQuery<Result> | undefined;

  return async ({db}: Database, given: Values<Types>) => {
    query ??= withoutRepeats(build(inputsOf(types), db).compile(db));
    const parameters = query.parameters.map(value =>
      value instanceof Blank ? given[value.name] : value,
    );
    return rowsOf<Result>(db, {...query, parameters});
  };
};
