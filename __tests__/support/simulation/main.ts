import {parseArgs} from 'node:util';
import {simulate} from './simulate';

const {values} = parseArgs({
  options: {
    seed: {type: 'string', default: '1'},
    steps: {type: 'string', default: '10000'},
  },
});

simulate({
  seed: Number(values.seed),
  steps: Number(values.steps),
  onProgress: steps => steps % 1000 === 0 && console.log(`${steps} steps`),
}).then(counts => console.log(counts, '\nEvery invariant held.'));
