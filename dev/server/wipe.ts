/** Leaves the database as the migrations made it. The ledger's guard is lifted for this statement alone. */
export const WIPE = `
  alter table transfers disable trigger append_only;
  do $$ begin
    execute (
      select 'truncate ' || string_agg(schemaname || '.' || tablename, ', ') from pg_tables
      where schemaname in ('public', 'dev') and tablename not like 'kysely%' and tablename <> 'game_systems'
    );
  end $$;
  delete from game_systems where position is null;
  alter table transfers enable trigger append_only;
`;
