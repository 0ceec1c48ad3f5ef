import * as v from 'valibot';

export const storedText = v.nullable(v.string());
export const storedFigure = v.nullable(v.number());

/** A list in which a bad item costs only that item. */
export const listOfValid = <Item extends v.GenericSchema>(item: Item) =>
  v.pipe(
    v.array(v.unknown()),
    v.transform(items =>
      items.flatMap(candidate => {
        const result = v.safeParse(item, candidate);
        return result.success ? [result.output] : [];
      }),
    ),
  );

/** The text's value, or undefined unless it is JSON of the schema's shape. */
export function readJson<Schema extends v.GenericSchema>(
  schema: Schema,
  text: string,
): v.InferOutput<Schema> | undefined {
  try {
    return v.parse(schema, JSON.parse(text));
  } catch {
    return undefined;
  }
}
