import type {Context} from '../../context';
import {updateMembership} from '../../db/tables/seats';
import {refundPayments} from '../../money/hold';
import {cancelPending} from '../../money/payment-status';
import {aboutSession, tell} from '../../notices/tell';
import {graceAfterSkip, whenPlayerBacksOut} from '../../rules/money/refunds';
import {attendanceOf, memberOf} from '../../rules/tables/table-state';
import {actOnSession} from '../../steps/sessions/act-on-session';
import {setAttendance} from '../../steps/sessions/update-session';

export const skipSession = (ctx: Context, userId: string, sessionId: string) =>
  actOnSession(
    ctx,
    {action: 'skip', userId, sessionId},
    async (work, state, session) => {
      const plan = whenPlayerBacksOut(state, [session], userId);
      await setAttendance(work, session, userId, {skippedAt: work.now});
      await refundPayments(work, plan.refunded, 'skipped');
      await cancelPending(
        work,
        session.payments.filter(payment => payment.userId === userId),
      );
      // Skipping again only claims the refund that a change has since allowed.
      if (!attendanceOf(session, userId)?.skippedAt) {
        await tell(work, [state.table.gmId], 'player_skipped', {
          ...aboutSession(session),
          actorId: userId,
        });
      }

      const member = memberOf(state, userId);
      const graceUntil = member && graceAfterSkip(state, member, plan);
      if (graceUntil) {
        await updateMembership(work.db, member.id, {
          graceUntil,
          graceRenewed: true,
          securedAt: null,
        });
      }
    },
  );

export const unskipSession = (
  ctx: Context,
  userId: string,
  sessionId: string,
) =>
  actOnSession(
    ctx,
    {action: 'unskip', userId, sessionId},
    async (work, state, session) => {
      await setAttendance(work, session, userId, {skippedAt: null});
      await tell(work, [state.table.gmId], 'player_returned', {
        ...aboutSession(session),
        actorId: userId,
      });
    },
  );
