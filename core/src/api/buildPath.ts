type ParameterName<Pattern> = Pattern extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParameterName<Rest>
  : Pattern extends `${string}:${infer Name}`
    ? Name
    : never;

/** Fills each `:name` segment of an Express path pattern with the URL-encoded value. */
export function buildPath<Pattern extends string>(
  pattern: Pattern,
  parameters: Record<ParameterName<Pattern>, string | number>,
): string {
  return pattern.replace(/:(\w+)/g, (_segment, name: ParameterName<Pattern>) =>
    encodeURIComponent(parameters[name]),
  );
}
