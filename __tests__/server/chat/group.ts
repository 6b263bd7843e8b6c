/** A free table with its GM and two seated players. */
export const gather = async (world, changes?) => {
  const gm = await world.signUp({displayName: 'Ivo'});
  const ana = await world.signUp({displayName: 'Ana'});
  const bia = await world.signUp({displayName: 'Bia'});
  const table = await world.openTable(gm, changes);
  const seats = {
    ana: await world.seat(gm, table, ana),
    bia: await world.seat(gm, table, bia),
  };
  return {gm, ana, bia, table, seats, history: `/tables/${table.id}/messages`};
};

export const bodiesOf = messages => messages.map(message => message.body);

export const numbersOf = messages =>
  messages.map(message => message.number).sort((one, other) => one - other);

export const range = (first, last) =>
  Array.from({length: last - first + 1}, (_, index) => first + index);
