import {sql} from 'kysely';
import {MAX_REASON_LENGTH} from '@vairolar/core/api/disputes';
import type {NewReport} from '@vairolar/core/api/reports';
import type {Context} from '../../context';
import {NOT_FOUND, reason, Refusal, refuseIf} from '../../rules/refusal';
import {FIND_SUBJECT} from '../../steps/reports/find-subject';

const OWN_CONTENT = reason(
  409,
  'own_content',
  'Não dá para denunciar algo seu.',
  'You cannot report something of your own.',
);

const REPORT_FULL = reason(
  409,
  'report_full',
  'Sua denúncia já está com a equipe, e não cabe mais texto nela.',
  'The team has your report, and it has no room for more text.',
);

const BOTH_REASONS = sql<string>`case
  when strpos(reports.reason, excluded.reason) > 0 then reports.reason
  else concat_ws(${'\n\n'}::text, nullif(reports.reason, ''), excluded.reason) end`;

/** One open report for each reporter and subject. A repeat with new words adds them to it. */
export const fileReport = async (
  {db, clock}: Context,
  reporterId: string,
  report: NewReport,
) => {
  const {accusedId, tableId, wasSeen} = await FIND_SUBJECT[report.subject](
    db,
    report.subjectId,
    reporterId,
  );
  refuseIf(accusedId === reporterId && OWN_CONTENT);
  refuseIf(!wasSeen && NOT_FOUND);
  return db
    .insertInto('reports')
    .values({...report, reporterId, accusedId, tableId, createdAt: clock.now()})
    .onConflict(conflict =>
      conflict
        .columns(['subjectId', 'reporterId', 'subject'])
        .where('status', '=', sql.lit('open' as const))
        .doUpdateSet({reason: BOTH_REASONS})
        .where(sql`length(${BOTH_REASONS})`, '<=', 5 * MAX_REASON_LENGTH),
    )
    .returning('id')
    .executeTakeFirstOrThrow(() => new Refusal(REPORT_FULL));
};
