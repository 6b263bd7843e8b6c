import {sql} from 'kysely';
import {MAX_REASON_LENGTH} from '@vairolar/core/api/money/disputes';
import type {NewReport} from '@vairolar/core/api/trust/reports';
import type {Context} from '../../context';
import {transact} from '../../db/transaction';
import {NOT_FOUND, reason, Refusal, refuseIf} from '../../rules/refusal';
import {FIND_SUBJECT} from '../../steps/reports/find-subject';
import {keepExhibit} from '../../steps/reports/keep-exhibit';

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

const LATEST_KIND = sql<
  NewReport['kind']
>`coalesce(nullif(excluded.kind, 'other'), reports.kind)`;

/** One open report for each reporter and subject. A repeat with new words adds them to it. */
export const fileReport = (
  ctx: Context,
  reporterId: string,
  report: NewReport,
) =>
  transact(ctx, async work => {
    const {db, now} = work;
    const {accusedId, tableId, wasSeen} = await FIND_SUBJECT[report.subject](
      db,
      report.subjectId,
      reporterId,
    );
    refuseIf(accusedId === reporterId && OWN_CONTENT);
    refuseIf(!wasSeen && NOT_FOUND);
    const filed = await db
      .insertInto('reports')
      .values({...report, reporterId, accusedId, tableId, createdAt: now})
      .onConflict(conflict =>
        conflict
          .columns(['subjectId', 'reporterId', 'subject'])
          .where('status', '=', sql.lit('open' as const))
          .doUpdateSet({kind: LATEST_KIND, reason: BOTH_REASONS})
          .where(sql`length(${BOTH_REASONS})`, '<=', 5 * MAX_REASON_LENGTH),
      )
      .returningAll()
      .executeTakeFirstOrThrow(() => new Refusal(REPORT_FULL));
    await keepExhibit(work, filed);
    return filed;
  });
