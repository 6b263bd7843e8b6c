type Group = Record<string, unknown>;

/** A field's name, or `group.field` one level down. */
export type FieldPath<Values> = {
  [K in keyof Values & string]:
    K | (Values[K] extends Group ? `${K}.${keyof Values[K] & string}` : never);
}[keyof Values & string];

export type ValueAt<Values, Path> = Path extends keyof Values
  ? Values[Path]
  : Path extends `${infer K extends keyof Values & string}.${infer Rest}`
    ? ValueAt<Values[K], Rest>
    : never;

export const valueAt = (values: Group, path: string) => {
  const [name = '', inner] = path.split('.');
  return inner ? (values[name] as Group)[inner] : values[name];
};

export const withValueAt = <Values extends Group>(
  values: Values,
  path: string,
  value: unknown,
): Values => {
  const [name = '', inner] = path.split('.');
  return {
    ...values,
    [name]: inner ? {...(values[name] as Group), [inner]: value} : value,
  };
};
