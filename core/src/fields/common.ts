import * as v from 'valibot';
import {problem} from '../language';

export const uuid = v.pipe(
  v.string(),
  v.toLowerCase(),
  v.regex(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/),
);

export const byId = v.object({id: uuid});

/** A Date in a handler's answer, ISO 8601 text in the reply. */
export const instant = v.pipe(
  v.date(),
  v.transform(date => date.toISOString()),
  v.string(),
);

export const listOf = <Item extends v.GenericSchema>(item: Item) =>
  v.object({items: v.array(item), next: v.nullable(v.string())});

/** `?after=` for lists that are ordered by a running number. */
export const afterNumber = v.optional(
  v.pipe(v.string(), v.regex(/^\d{1,15}$/), v.transform(Number)),
);

export const wholeNumber = (min: number, max: number) => {
  const outOfRange = problem(
    `Use um número inteiro de ${min} a ${max}.`,
    `Use a whole number from ${min} to ${max}.`,
  );
  return v.pipe(
    v.number(outOfRange),
    v.integer(outOfRange),
    v.minValue(min, outOfRange),
    v.maxValue(max, outOfRange),
  );
};

/** A number in a query string, where it travels as text. */
export const inQuery = (schema: v.GenericSchema<number>) =>
  v.pipe(
    v.union([v.number(), v.pipe(v.string(), v.trim(), v.nonEmpty())]),
    v.transform(Number),
    schema,
  );

const degrees = (max: number) =>
  v.pipe(
    v.number(),
    v.minValue(-max),
    v.maxValue(max),
    // PostgreSQL fails with an underflow on numbers such as 5e-324.
    v.transform(angle => (Math.abs(angle) < 1e-12 ? 0 : angle)),
  );

export const latitude = degrees(90);
export const longitude = degrees(180);
