import type {BatchQueryCommand} from 'react-native-nitro-sqlite';
import type {SqlStatement, SqlValue} from '../adapters';

/**
 * nitro-sqlite truncates text at the first U+0000 when it reads a column, so
 * that character is bound as U+FFFD, which preserves string offsets.
 */
export function toBindings(parameters: SqlValue[]): SqlValue[] {
  return parameters.map(value =>
    typeof value === 'string' ? value.replaceAll('\0', '\uFFFD') : value,
  );
}

/** Omits statements without `parameterRows`, which nitro-sqlite would run once, unbound. */
export function toBatchCommands(
  statements: SqlStatement[],
): BatchQueryCommand[] {
  return statements
    .filter(({parameterRows}) => parameterRows.length > 0)
    .map(({sql, parameterRows}) => ({
      query: sql,
      params: parameterRows.map(toBindings),
    }));
}
