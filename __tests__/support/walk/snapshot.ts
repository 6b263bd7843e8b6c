import {PAUSE_TRIGGERS} from '../server/triggers';

const tablesIn = async store =>
  (
    await store.query(
      `select relname as name, string_agg(quote_ident(attname), ',') as columns,
         bool_or(attname = 'id' and atttypid = 'uuid'::regtype) as "hasId"
       from pg_class c join pg_attribute on attrelid = c.oid
       where relnamespace = 'public'::regnamespace and relkind = 'r' and relpersistence = 'p'
         and relname not like 'kysely%' and attnum > 0 and not attisdropped and attgenerated = ''
       group by c.oid order by c.oid`,
    )
  ).rows;

const each = (items, statement) =>
  items.map(item => `${statement(item)};`).join('\n');

const missingFrom = (lacking, having, table) =>
  `${having}.${table} r where r::text not in (select other::text from ${lacking}.${table} other)`;

/** Every id in the database, as `{kind, id}`. A kind is the last word of a table's name. */
export const allIds = async ({store}) => {
  const selects = (await tablesIn(store))
    .filter(({hasId}) => hasId)
    .map(
      ({name}) =>
        `select '${name.split('_').at(-1)}' as kind, id from ${name} where id is not null`,
    );
  return (await store.query(selects.join(' union all '))).rows;
};

// A function keeps its plans, and it writes only the rows that differ: a walk calls it hundreds of times.
const defineRestore = async (store, tables) => {
  const {rows: keys} = await store.query(
    `select conrelid::regclass as "table", conname as name from pg_constraint
     where contype = 'f' and connamespace = 'public'::regnamespace`,
  );
  await store.query(`
    ${each(keys, ({table, name}) => `alter table ${table} alter constraint ${name} deferrable`)}
    create function saved.restore() returns void language plpgsql as $$ begin
      set constraints all deferred;
      ${PAUSE_TRIGGERS};
      ${each(tables, ({name}) => `delete from ${missingFrom('saved', 'public', name)}`)}
      ${each(
        tables,
        ({name, columns}) =>
          `insert into ${name} (${columns}) overriding system value
           select ${columns} from ${missingFrom('public', 'saved', name)}`,
      )}
    end $$`);
};

/** Copies every row, so that each route meets the same scene whatever the one before did to it. */
export const takeSnapshot = async ({store}) => {
  const tables = await tablesIn(store);
  await store.query(
    `create schema saved; ${each(tables, ({name}) => `create table saved.${name} as table ${name}`)}`,
  );
  await defineRestore(store, tables);
  const differences = tables.flatMap(({name}) => [
    `select '${name}' as "table", r::text as row, false as "isNew" from ${missingFrom('public', 'saved', name)}`,
    `select '${name}', r::text, true from ${missingFrom('saved', 'public', name)}`,
  ]);
  const compare = {name: 'changes', text: differences.join(' union all ')};

  return {
    restore: () => store.query('select saved.restore()'),
    /** `{table, row, isNew}`. A row that was edited shows twice, as gone and as new. */
    changes: async () => (await store.query(compare)).rows,
  };
};
