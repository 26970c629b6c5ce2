import { createAyahExcerpt, searchQuranText } from './searchQuranText';

const QURAN_TEXT = [['مَٰلِكِ يَوۡمِ ٱلدِّينِ'], ['قُلۡ هُوَ ٱللَّهُ أَحَدٌ', 'ٱللَّهُ ٱلصَّمَدُ']];

it('finds a word typed without vowel marks in every ayah that has it', () => {
  expect(searchQuranText(QURAN_TEXT, 'الله')).toMatchObject([
    { surah: 2, ayah: 1 },
    { surah: 2, ayah: 2 },
  ]);
});

it('ignores vowel marks in the query', () => {
  expect(searchQuranText(QURAN_TEXT, 'يَوْمِ الدِّينِ')).toMatchObject([{ surah: 1, ayah: 1 }]);
});

it('accepts the letters of an Urdu keyboard', () => {
  expect(searchQuranText(QURAN_TEXT, 'مالک یوم')).toMatchObject([{ surah: 1, ayah: 1 }]);
});

it.each(['', 'ل', 'allah', '.*', '(['])('finds nothing for "%s"', query => {
  expect(searchQuranText(QURAN_TEXT, query)).toEqual([]);
});

it('extends the excerpt match to whole words', () => {
  const [match] = searchQuranText([['قل هو الله أحد']], 'لله');

  expect(createAyahExcerpt(match)).toEqual({ before: 'قل هو', match: 'الله', after: 'أحد' });
});

it('truncates the excerpt to four words on each side', () => {
  const [match] = searchQuranText([['a b c d e قل f g h i j']], 'قل');

  expect(createAyahExcerpt(match)).toMatchObject({ before: '…b c d e', after: 'f g h i…' });
});
