import {randomUUID} from 'node:crypto';
import {
  CamelCasePlugin,
  sql,
  type CompiledQuery,
  type RawBuilder,
} from 'kysely';
import type pg from 'pg';
import type {Db} from './connection';

export type Database = {db: Db; pool: pg.Pool};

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
const withoutRepeats = ({sql: text, parameters, queryId}: CompiledQuery) => {
  const distinct = [...new Set(parameters)];
  return {
    queryId,
    parameters: distinct,
    text: text.replace(
      /\$(\d+)/g,
      (_, number) => `$${distinct.indexOf(parameters[number - 1]) + 1}`,
    ),
  };
};

const COLUMNS_HAVE_CHANGED = '0A000';

/**
 * For the few reads that take longer to build and plan than to run: built once, and
 * planned once for each connection. It runs outside any transaction. A value left out is null.
 */
export const prepared = <const Types extends InputTypes, Result>(
  types: Types,
  build: (
    input: Inputs<Types>,
    db: Db,
  ) => {compile: (db: Db) => CompiledQuery<Result>},
) => {
  const camelCase = new CamelCasePlugin();
  let query: ReturnType<typeof withoutRepeats> | undefined;
  let name: string | undefined;

  return async ({db, pool}: Database, given: Values<Types>) => {
    query ??= withoutRepeats(build(inputsOf(types), db).compile(db));
    const {text, parameters, queryId} = query;
    const values = parameters.map(value =>
      value instanceof Blank ? given[value.name] : value,
    );
    const run = () => pool.query({name: (name ??= randomUUID()), text, values});
    const {rows} = await run().catch(error => {
      if (error.code !== COLUMNS_HAVE_CHANGED) {
        throw error;
      }
      // A newer process has migrated the database.
      name = undefined;
      return run();
    });
    const camelCased = await camelCase.transformResult({
      queryId,
      result: {rows},
    });
    return camelCased.rows as Result[];
  };
};
