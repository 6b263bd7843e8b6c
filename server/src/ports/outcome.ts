/** A call that times out or throws counts as unknown, and is repeated under the same id. */
export type Outcome<Done = unknown> =
  | ({outcome: 'done'} & Done)
  | {outcome: 'pending'}
  | {outcome: 'rejected'; reason: string}
  | {outcome: 'unknown'};

/** A look-up can also find that the provider has never heard of the id. */
export type Finding<Done = unknown> = Outcome<Done> | {outcome: 'missing'};
