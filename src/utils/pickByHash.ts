/** The same `key` always picks the same option. */
export function pickByHash<Option>(options: readonly [Option, ...Option[]], key: string): Option {
  const hash = [...key].reduce((sum, character) => (sum * 31 + character.charCodeAt(0)) % 9973, 0);
  return options[hash % options.length] ?? options[0];
}
