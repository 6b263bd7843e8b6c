import {PAUSE_TRIGGERS} from './triggers';

// Deletes in one statement, so that foreign keys need no order. On small tables it beats TRUNCATE.
export const emptyDatabase = async pool => {
  const {rows} = await pool.query(
    `select schemaname || '.' || tablename as name from pg_tables
     where schemaname in ('public', 'dev') and tablename not like 'kysely%' and tablename <> 'game_systems'`,
  );
  await pool.query(
    `${PAUSE_TRIGGERS};
     with ${rows.map(({name}, index) => `d${index} as (delete from ${name})`)}
     delete from game_systems where position is null`,
  );
};
