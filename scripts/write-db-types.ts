import {execFileSync} from 'node:child_process';
import {createScratchDatabase} from '../dev/server/database';

const OUT_FILE = 'server/src/db/schema.d.ts';

const writeDbTypes = async () => {
  const database = await createScratchDatabase();
  try {
    execFileSync(
      'npx',
      [
        'kysely-codegen',
        '--camel-case',
        '--dialect=postgres',
        '--type-mapping={"int8":"number"}',
        `--url=${database.url}`,
        `--out-file=${OUT_FILE}`,
      ],
      {stdio: 'inherit'},
    );
    execFileSync('npx', ['prettier', '--write', OUT_FILE]);
  } finally {
    await database.drop();
  }
};

writeDbTypes();
