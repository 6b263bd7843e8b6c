import {reason, type Verdict} from './refusal';
import {TABLE_CLOSED} from './tables/seats';

type Table = {gmId: string; closedAt: Date | null; suspendedAt: Date | null};

const OWN_TABLE = reason(
  409,
  'own_table',
  'Você mestra esta mesa: aqui quem responde é você.',
  'You run this table, so you are the one who answers.',
);

export const whyNotAsk = (table: Table, userId: string): Verdict =>
  (table.gmId === userId && OWN_TABLE) ||
  ((table.closedAt ?? table.suspendedAt) && TABLE_CLOSED);
