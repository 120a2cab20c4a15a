import { STORED } from './schema.js';

export function definitionOf(place, name) {
  const definition = STORED[place][name.split('/')[0]];
  if (!definition) throw new Error(`${place}.${name} is not in the schema of stored values`);
  return { initial: null, migrations: [], key: name, ...definition };
}

function checked(shape, value) {
  const { error } = shape.safeParse(value);
  if (error) throw new Error(`${['value', ...error.issues[0].path].join('.')} is not valid`);
  return value;
}

/** The text to store. It throws for a value that could not be read back. */
export const encode = ({ shape, migrations }, value) =>
  JSON.stringify({ format: migrations.length + 1, value: checked(shape, value) });

/**
 * The `value` in a stored text, in today's format. If the text is damaged, of an unknown format or
 * of the wrong shape, `error` says so and `value` is the initial one.
 */
export function decode({ shape, migrations, initial }, text) {
  if (text === null) return { value: initial };
  try {
    const { format, value } = JSON.parse(text);
    if (!Number.isInteger(format) || format < 1 || format > migrations.length + 1)
      throw new Error(`format ${format} is not known to this version`);
    const migrated = migrations.slice(format - 1).reduce((older, step) => step(older), value);
    return { value: checked(shape, migrated) };
  } catch (error) {
    // A parser's message quotes the text, which must stay out of the log.
    return { value: initial, error: error instanceof SyntaxError ? new Error('damaged') : error };
  }
}
