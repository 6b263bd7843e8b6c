import {subDays} from 'date-fns/subDays';
import type {Bilingual} from '@vairolar/core/language';
import type {Context} from '../../context';
import {noticesToWord, wordNotice} from '../../notices/wording';

const GIVE_UP_DAYS = 2;

const OPEN_TABLE: Bilingual = {pt: 'Abrir a mesa', en: 'Open the table'};

export const mailNotice = async (
  {db, mail, clock, settings}: Context,
  id: string,
) => {
  const row = await noticesToWord(db).where('n.id', '=', id).executeTakeFirst();
  if (!row) {
    return;
  }
  const now = clock.now();
  const {title, body, topic, tableId} = wordNotice(row, row.language);
  const isStale =
    row.createdAt < subDays(now, GIVE_UP_DAYS) ||
    (row.kind.startsWith('reminder_') &&
      row.startsAt !== null &&
      row.startsAt <= now);
  const isMuted = topic !== null && row.mutedTopics.includes(topic);
  if (row.email && !isStale && !isMuted) {
    const link = tableId
      ? `\n\n${OPEN_TABLE[row.language]}: ${settings.PUBLIC_URL}/t/${tableId}`
      : '';
    await mail.send({
      to: row.email,
      subject: row.tableTitle ? `${title} · ${row.tableTitle}` : title,
      text: `${body}${link}\n\nVai Rolar`,
    });
  }
  await db
    .updateTable('notices')
    .set({mailAt: null})
    .where('id', '=', id)
    .execute();
};
