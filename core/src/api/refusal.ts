import * as v from 'valibot';

/** The body of every 4xx reply and refused socket event. */
export const refusalBody = v.object({
  code: v.string(),
  message: v.string(),
  fields: v.optional(v.record(v.string(), v.string())),
});
export type RefusalBody = v.InferOutput<typeof refusalBody>;
