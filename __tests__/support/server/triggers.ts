/** Until the transaction ends, no trigger of ours fires. */
export const PAUSE_TRIGGERS = `set local tests.triggers = 'paused'`;

const NOT_PAUSED = `current_setting('tests.triggers', true) is distinct from 'paused'`;

/** Disabling a trigger would make every connection plan its statements again. */
export const makeTriggersPausable = async pool => {
  const {rows} = await pool.query(
    `select pg_get_triggerdef(oid) as definition from pg_trigger where not tgisinternal`,
  );
  const statements = rows.map(({definition}) =>
    definition
      .replace('CREATE', 'CREATE OR REPLACE')
      .replace(
        /(?:WHEN (.+) )?EXECUTE/,
        (_, condition = 'true') =>
          `WHEN (${NOT_PAUSED} and ${condition}) EXECUTE`,
      ),
  );
  await pool.query(statements.join(';'));
};
