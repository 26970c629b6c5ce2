import { ARABIC_CATALOGUE } from './ar';
import { ENGLISH_CATALOGUE } from './en';

const ARABIC_PLURAL_FORMS = ['zero', 'one', 'two', 'few', 'many', 'other'];

function listKeys(catalogue, prefix = '') {
  return Object.entries(catalogue).flatMap(([key, value]) =>
    typeof value === 'string' ? [prefix + key] : listKeys(value, `${prefix}${key}.`),
  );
}

it.each(Object.keys(ENGLISH_CATALOGUE))(
  'has every %s text in Arabic, with six plural forms',
  area => {
    const expectedKeys = listKeys(ENGLISH_CATALOGUE[area])
      .filter(key => !key.endsWith('_one'))
      .flatMap(key =>
        key.endsWith('_other')
          ? ARABIC_PLURAL_FORMS.map(form => key.replace(/other$/, form))
          : [key],
      );

    expect(listKeys(ARABIC_CATALOGUE[area]).sort()).toEqual([...new Set(expectedKeys)].sort());
  },
);
