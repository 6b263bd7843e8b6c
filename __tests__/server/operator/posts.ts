const insert = (world, kind, values) =>
  world.db
    .insertInto(kind)
    .values({body: 'Rude words', createdAt: world.clock.now(), ...values})
    .returningAll()
    .executeTakeFirstOrThrow();

export const writeMessage = (world, table, user, number, body = 'Rude words') =>
  insert(world, 'messages', {tableId: table.id, userId: user.id, number, body});

export const writeReview = (world, table, user) =>
  insert(world, 'reviews', {
    tableId: table.id,
    gmId: table.gmId,
    userId: user.id,
    stars: 1,
  });

export const writeQuestion = (world, table, user, changes?) =>
  insert(world, 'questions', {tableId: table.id, userId: user.id, ...changes});
