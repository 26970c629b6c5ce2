import { PRAYERS, type DailyTime, type Prayer, type PrayerEntry } from '../prayer/prayerTypes';
import { findNameNumber, splitIntoWords } from '../spreadsheets/monthNames';

export type HeaderTimeName = DailyTime | 'suhoorEnd' | 'sunset';

// Each pattern is tested against one word, as splitHeader returns it.
const TIME_NAME_PATTERNS: [HeaderTimeName, RegExp][] = [
  ['fajr', /^(f[aeo](j|dj|dsch|g|z|c)[aeio]?r|sh?[ou]+b[ou]?h|sabah|zora|dawn|فجر|صبح)/],
  [
    'sunrise',
    /^((sun)?rise|(s[hjy]?|s?ch)[ou]+e?r[oue]+[qk]|tulu|gunes|terbit|lindja|izlazak|sonnenauf|zonsop|sol[ou]pp?gang|lever|amanecer|شروق|طلوع)/,
  ],
  ['dhuhr', /^((dh?|dz|zh?|th)[ou]+e?h+[aeou]*r|ogle|dreka|podne|ظهر)/],
  ['asr', /^(a+s+h?[aeo]?r|ikindi|عصر)/],
  ['maghrib', /^(ma[gq]h?[ae]?rh?[ie]+b|aksh?am|ifta+r|مغرب|افطار)/],
  ['isha', /^([ie]s?(sh|ch|sy|sj)a|yats|jaci|عشا)/],
  ['suhoorEnd', /^(imsa+k|seh[ae]?ri|s[aou]+h[aou]+r|امساك|سحر|سحور)/],
  ['sunset', /^(sunset|ghur[ou]+b|coucher|sonnenunter|zonsonder|غروب)/],
];

const PRAYER_INITIALS = {
  fajr: ['f'],
  dhuhr: ['d', 'z'],
  asr: ['a'],
  maghrib: ['m'],
  isha: ['i', 'e'],
};

const HEADER_WORD_PATTERNS = {
  iqamah:
    /^(j|iq|jam)$|[ie][qk]u?a+m[ae]|^j[ae]m+a+[ht]|jama+[ht]$|^congregation|^cemaat|اقام|جماع/,
  adhan: /^(a(dh|th|z|dz|d)a+n|ezan|begin|start|debut|اذان)/,
  /** Columns of times that a day's row does not store. */
  otherTime: /^(d?j[ou]+m+[ou]*a|friday|khutba|tara[wv]|tahajj|eid|[sz]aw+a+l|جمع|تراويح)/,
  asrSchool: /^(hanafi|shafi|mithl|standard|حنفي)/,
  hijri:
    /^(hijr|hicri|hegir|islamic|lunar|rama[dz]h?an|muharram|safar|rabi|jumad|rajab|shaban|shawwal|dhul|هجري|رمضان)/,
  ramadan: /^(rama[dz]h?an|رمضان)/,
  date: /^(dat[aeou]|tari[hk]|tanggal|fecha|gregorian|تاريخ)/,
  day: /^(day|dd?|dag|tag|jour|dia|gun|hari|dita|يوم)$/,
  month: /^(month|m[mo]?$|maand|mois|monat|manad|mes$|ay$|bulan|muaji|شهر)/,
};

/** From Monday, in English, Dutch, German, French and Swedish. */
const WEEKDAY_NAMES = [
  'monday maandag montag lundi mandag ma mo',
  'tuesday dinsdag dienstag mardi tisdag di tu',
  'wednesday woensdag mittwoch mercredi onsdag wo mi we',
  'thursday donderdag donnerstag jeudi torsdag do th',
  'friday vrijdag freitag vendredi fredag vr fr',
  'saturday zaterdag samstag samedi lordag za sa',
  'sunday zondag sonntag dimanche sondag zo so su',
].map(names => names.split(' '));

/** Also splits camelCase and "iqamafajr", and removes the Arabic definite article. */
function splitHeader(header: string): string[] {
  const spacedHeader = header
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/^(adhan|athan|azan|iqamah?)/i, '$1 ');
  return splitIntoWords(spacedHeader).map(word => word.replace(/^ال/, ''));
}

export function hasHeaderWord(header: string, meaning: keyof typeof HEADER_WORD_PATTERNS): boolean {
  return splitHeader(header).some(word => HEADER_WORD_PATTERNS[meaning].test(word));
}

/** The last name wins, because a merged cell can put "Fajr" above "Sunrise". */
export function findTimeName(header: string): HeaderTimeName | undefined {
  return splitHeader(header)
    .flatMap(word => TIME_NAME_PATTERNS.find(([, pattern]) => pattern.test(word))?.[0] ?? [])
    .at(-1);
}

/** For a header such as "Z Iqamah". */
export function findPrayerByInitial(header: string): Prayer | undefined {
  return PRAYERS.find(prayer =>
    splitHeader(header).some(word => PRAYER_INITIALS[prayer].includes(word)),
  );
}

export function findTimeKind(header: string): keyof PrayerEntry | undefined {
  return (['iqamah', 'adhan'] as const).find(kind => hasHeaderWord(header, kind));
}

/** The ISO weekday that `cell` names. */
export function parseWeekdayCell(cell: string): number | null {
  return findNameNumber(WEEKDAY_NAMES, splitIntoWords(cell)[0] ?? '');
}
