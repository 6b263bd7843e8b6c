import {createScratchDatabase} from '../../../dev/server/database';

// One migrated database, which every test file copies.
export default async () => {
  process.env.TEMPLATE_DATABASE_URL = (await createScratchDatabase()).url;
};
