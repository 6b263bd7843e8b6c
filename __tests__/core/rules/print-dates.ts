// Run as a process of its own, because jest's sandbox cannot change time zone.
import {readFileSync} from 'node:fs';
import {datesOf} from '@vairolar/core/rules/recurrence';

process.stdout.write(
  JSON.stringify({
    timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    dates: JSON.parse(readFileSync(0, 'utf8')).map(datesOf),
  }),
);
