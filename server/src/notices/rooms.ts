export const userRoom = (userId: string) => `user:${userId}`;
export const tokenRoom = (tokenHash: Buffer) =>
  `token:${tokenHash.toString('hex')}`;
export const tableRoom = (tableId: string) => `table:${tableId}`;
