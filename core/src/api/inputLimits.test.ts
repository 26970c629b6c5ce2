import * as z from 'zod';
import * as core from '../index';

type Field = [path: string, schema: z.ZodType];

/** `schema` itself and every schema that it contains. */
function listFields(path: string, schema): Field[] {
  const { shape = {}, options = [], items = [], element, innerType } = schema.def;
  return [
    [path, schema],
    ...Object.entries(shape).flatMap(([key, child]) => listFields(`${path}.${key}`, child)),
    ...[...options, ...items, element, innerType]
      .filter(Boolean)
      .flatMap(child => listFields(path, child)),
  ];
}

/** passageSchema limits these by the chosen surah. */
const AYAH_PATH_PATTERN = /\.ayah(From|To)$/;

const FIELDS = Object.entries(core)
  .filter(([, value]) => value instanceof z.ZodType)
  .flatMap(([name, schema]) => listFields(name, schema))
  .filter(([path]) => !AYAH_PATH_PATTERN.test(path));

function listFieldPaths(isMatch: (schema: z.ZodType) => boolean) {
  return FIELDS.filter(([, schema]) => isMatch(schema)).map(([path]) => path);
}

it.each([
  ['text of 6 MB', 'a'.repeat(6 * 2 ** 20)],
  ['huge number', 2 ** 40],
  ['huge negative number', -(2 ** 40)],
])('has no field that accepts a %s', (_description, value) => {
  expect(listFieldPaths(schema => schema.safeParse(value).success)).toEqual([]);
});

it('has no array without a maximum length', () => {
  const hasMaxLength = schema =>
    z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }).maxItems !== undefined;

  expect(listFieldPaths(schema => schema instanceof z.ZodArray && !hasMaxLength(schema))).toEqual(
    [],
  );
});
