import {readdirSync} from 'node:fs';
import {dirname} from 'node:path';
// Loaded out here, its afterEach serves every file and not only the first to import it.
import '../../support/server/socket';
import {holdUsualWorld} from '../../support/server/world';

/**
 * Runs every other test file of the server's as one, since jest would load and warm up
 * all the server's code again for each.
 */
export const describeHalf = (half: 0 | 1) => {
  const files = readdirSync(dirname(__dirname), {recursive: true})
    .filter(file => file.endsWith('.test.ts'))
    .sort()
    .filter((_, index) => index % 2 === half);

  holdUsualWorld();
  describe.each(files)('%s', file => {
    require(`../${file}`);
    afterAll(() => jest.restoreAllMocks());
  });
};
