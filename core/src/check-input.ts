import * as v from 'valibot';
import {problem, type Language} from './language';

/** Problems by dotted field path, such as `schedule.time`. */
export type FieldProblems = Record<string, string>;

export type Checked<T> =
  {ok: true; value: T} | {ok: false; fields: FieldProblems};

const missing = problem('Preencha este campo.', 'Fill in this field.');
const invalid = problem('Este valor não é válido.', 'This value is not valid.');

/** Cleans and checks input. Forms and the server both come through here. */
export const checkInput = <Schema extends v.GenericSchema>(
  schema: Schema,
  input: unknown,
  lang: Language,
): Checked<v.InferOutput<Schema>> => {
  const result = v.safeParse(schema, input, {
    lang,
    abortPipeEarly: true,
    message: issue =>
      ((issue.input ?? null) === null ? missing : invalid)(issue),
  });
  if (result.success) {
    return {ok: true, value: result.output};
  }
  const fields: FieldProblems = {};
  for (const issue of result.issues.slice(0, 50)) {
    fields[v.getDotPath(issue) ?? ''] ??= issue.message;
  }
  return {ok: false, fields};
};
