import { t } from 'i18next';
import { ARABIC_CATALOGUE } from './ar';
import { ENGLISH_CATALOGUE } from './en';
import { applyLanguage } from './i18n';

const ARABIC_PLURAL_FORMS = ['zero', 'one', 'two', 'few', 'many', 'other'];

function listKeys(catalogue, prefix = '') {
  return Object.entries(catalogue).flatMap(([key, value]) =>
    typeof value === 'string' ? [prefix + key] : listKeys(value, `${prefix}${key}.`),
  );
}

function listTexts(catalogue) {
  return Object.values(catalogue).flatMap(value =>
    typeof value === 'string' ? [value] : listTexts(value),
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

it('starts no Arabic sentence with a Latin word, which would lay it out left to right', () => {
  const texts = listTexts(ARABIC_CATALOGUE).filter(text => /^[A-Za-z].*[\u0621-\u064A]/.test(text));

  expect(texts).toEqual([]);
});

it('isolates a Latin name in an Arabic text', async () => {
  await applyLanguage('ar');

  expect(t('school.saved', { name: 'Hifz 1' })).toBe('تم حفظ \u200F\u2068Hifz 1\u2069');
});

it('names a time zone in Arabic', async () => {
  await applyLanguage('ar');

  expect(t('prayer.timeZoneNote', { city: 'New York' })).toBe('بتوقيت نيويورك');
});
