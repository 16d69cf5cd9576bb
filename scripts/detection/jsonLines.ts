import {z} from 'zod';

/** An error in a script's arguments or input, reported without a stack trace. */
export class InputError extends Error {}

/** Parses JSON Lines `content`, skipping blank lines. `sourceName` names the input in errors. */
export function parseJsonLines<Row>(
  content: string,
  schema: z.ZodType<Row>,
  sourceName: string,
): Row[] {
  return content
    .split('\n')
    .map(line => line.trim())
    .flatMap((line, index) =>
      line === ''
        ? []
        : [parseLine(line, schema, `${sourceName}, line ${index + 1}`)],
    );
}

function parseLine<Row>(
  line: string,
  schema: z.ZodType<Row>,
  location: string,
): Row {
  let value: unknown;
  try {
    value = JSON.parse(line);
  } catch (cause) {
    throw new InputError(`${location}: not valid JSON`, {cause});
  }
  const result = schema.safeParse(value);
  if (!result.success) {
    throw new InputError(`${location}: ${z.prettifyError(result.error)}`);
  }
  return result.data;
}
