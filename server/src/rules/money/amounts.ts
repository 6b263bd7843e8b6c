export const totalOf = (rows: {amountCents: number}[]) =>
  rows.reduce((cents, row) => cents + row.amountCents, 0);

/** What the GM keeps of these payments. */
export const netOf = (payments: {amountCents: number; feeCents: number}[]) =>
  payments.reduce((cents, one) => cents + one.amountCents - one.feeCents, 0);
