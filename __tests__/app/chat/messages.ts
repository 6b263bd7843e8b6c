export const TABLE_ID = '5d1f0c3a-7c55-4c0e-8a55-3f0f6f1b2c01';

const IVO = {id: 'gm', displayName: 'Ivo', avatarUrl: null, isFounder: false};

export const messageAt = (number, changes = {}) => ({
  id: `message-${number}`,
  tableId: TABLE_ID,
  number,
  userId: IVO.id,
  author: IVO,
  body: `Fala ${number}`,
  createdAt: '2026-01-08T15:00:00.000Z',
  ...changes,
});

/** What the server answers for a chat of that many messages. */
export const pageOf = (
  lastNumber,
  {after = lastNumber + 1, since = 0, size = 50} = {},
) => {
  const count = Math.max(0, Math.min(size, after - 1 - since));
  const first = after - count;
  return {
    items: Array.from({length: count}, (_, index) =>
      messageAt(after - 1 - index),
    ),
    next: first > Number(since) + 1 ? String(first) : null,
    lastNumber,
    blockedIds: [],
    table: {title: 'A Mina Perdida', gmId: IVO.id},
  };
};
