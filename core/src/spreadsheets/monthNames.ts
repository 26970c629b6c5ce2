import { normalizeSearchText } from '../locale/normalizeSearchText';

/** One entry per month, spelled as normalizeSearchText returns it. */
const MONTH_NAMES = [
  'january januari januar janvier janner enero janeiro gennaio janar ocak يناير كانونالثاني جانفي جنوري',
  'february februari februar fevrier febrero fevereiro febbraio shkurt subat فبراير شباط فيفري فروري',
  'march maart mrt mars marts marz mrz marzo marco mart maret mac مارس اذار مارچ',
  'april avril abril aprile prill nisan ابريل نيسان افريل اپريل',
  'may mei mai maj mayo maio maggio mayıs mayis مايو ماي ايار ميي',
  'june juni juin junio junho giugno qershor haziran يونيو حزيران جوان جون',
  'july juli juillet julio julho julai luglio korrik temmuz يوليو يوليوز تموز جويليه جولايي',
  'august augustus augusti aout agosto agustus agt agustos avgust ogos gusht اغسطس اب غشت اوت اگست',
  'september septembre septiembre setembro settembre septembar shtator eylul سبتمبر ايلول شتنبر ستمبر',
  'october oktober octobre octubre outubro ottobre oktobar tetor ekim اكتوبر تشرينالاول اكتوبر',
  'november novembre noviembre novembro novembar nentor kasım kasim نوفمبر تشرينالثاني نونبر نومبر',
  'december dezember desember disember decembre diciembre dezembro dicembre decembar dhjetor aralık aralik ديسمبر كانونالاول دجنبر دسمبر',
].map(names => names.split(' '));

const MIN_ABBREVIATION_LENGTH = 3;

/** The lower-case words of `text`, without accents, digits or punctuation. */
export function splitIntoWords(text: string): string[] {
  return normalizeSearchText(text).match(/\p{L}+/gu) ?? [];
}

/** The 1-based index of the only entry of `nameLists` that `word` spells out or abbreviates. */
export function findNameNumber(nameLists: string[][], word: string): number | null {
  const isMatch = (name: string): boolean =>
    word.length < MIN_ABBREVIATION_LENGTH ? name === word : name.startsWith(word);
  const numbers = nameLists.flatMap((names, index) => (names.some(isMatch) ? [index + 1] : []));
  return numbers.length === 1 ? (numbers[0] ?? null) : null;
}

/** The months, from 1 to 12, that `text` names, in the order in which it names them. */
export function listNamedMonths(text: string): number[] {
  // Four Levantine names have two words, which MONTH_NAMES joins.
  const words = splitIntoWords(text.replace(/(كانون|تشرين)\s+/g, '$1'));
  return words.flatMap(word => findNameNumber(MONTH_NAMES, word) ?? []);
}
