/** Small sets (slots, styles) are stored and compared as bits of one integer. */
export const maskOf = (indexes: number[]) =>
  indexes.reduce((mask, index) => mask | (1 << index), 0);

export const indexesOf = (mask: number) => {
  const indexes: number[] = [];
  for (let index = 0; mask >> index; index++) {
    if ((mask >> index) & 1) {
      indexes.push(index);
    }
  }
  return indexes;
};

export const sizeOf = (mask: number) => {
  let size = 0;
  for (let rest = mask; rest; rest &= rest - 1) {
    size++;
  }
  return size;
};
