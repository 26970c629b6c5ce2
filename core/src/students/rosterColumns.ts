import { normalizeSearchText } from '../locale/normalizeSearchText';
import type { SpreadsheetRow } from '../spreadsheets/spreadsheetApi';

// Patterns match a whole header in lower case, without spaces or punctuation.
const STUDENT = '(?:(?:student|pupil|child|learner)s?)?';
const PHONE =
  '(?:contact|cell|mobile|home)?(?:phone|telephone|tel|mobile|cell|contact|whatsapp)(?:number|no)?';
const EMAIL = 'email(?:address|id)?';
const ARABIC_PHONE = '(?:رقم)?(?:ال)?(?:هاتف|جوال|موبايل)';
const ARABIC_EMAIL = '(?:ال)?بريد(?:الالكتروني)?';
const GUARDIAN = '(?:parent|guardian|carer|parent(?:or)?guardian|parentcarer)s?';

const GUARDIAN_HEADERS = {
  guardian: { english: `${GUARDIAN}1?`, arabic: 'ولي(?:ال)?امر' },
  secondGuardian: { english: `(?:${GUARDIAN}2|second${GUARDIAN})`, arabic: 'وليالامرالثاني' },
  father: { english: 'fathers?', arabic: '(?:الاب|الوالد)' },
  mother: { english: 'mothers?', arabic: '(?:الام|الوالده)' },
};

export type GuardianColumnGroup = keyof typeof GUARDIAN_HEADERS;
export const GUARDIAN_COLUMN_GROUPS = Object.keys(GUARDIAN_HEADERS) as GuardianColumnGroup[];

export type RosterField =
  | 'name'
  | 'firstName'
  | 'middleName'
  | 'lastName'
  | 'dateOfBirth'
  | 'className'
  | 'sectionName'
  | 'emergencyPhone'
  | 'medicalNote'
  | 'guardianRelation'
  | `${GuardianColumnGroup}${'Name' | 'Phone' | 'Email'}`;

interface HeaderRule {
  field: RosterField;
  pattern: string;
  /** The rule applies only once a column has this field. */
  requiredField?: RosterField;
}

/** In order of precedence. Any other column, such as a bank account, is never read. */
const HEADER_RULES: HeaderRule[] = [
  {
    field: 'name',
    pattern: `${STUDENT}(?:full)?name|nameof(?:the)?${STUDENT}|student|pupil|child`,
  },
  { field: 'name', pattern: 'الاسم(?:الكامل)?|(?:اسم)?الطالبه?' },
  { field: 'firstName', pattern: `${STUDENT}(?:first|given|fore)(?:names?)?|الاسمالاول` },
  { field: 'middleName', pattern: `${STUDENT}middle(?:names?)?|الاسمالاوسط` },
  { field: 'lastName', pattern: `${STUDENT}(?:last|family|sur)name|last|اسمالعايله|اللقب` },
  {
    field: 'dateOfBirth',
    pattern: `${STUDENT}(?:dateofbirth|birthdate|birthday|dob|born)[dmy]*|تاريخ(?:الميلاد|الولاده)`,
  },
  { field: 'className', pattern: 'class(?:name)?|الصف|الفصل|الحلقه' },
  {
    field: 'className',
    pattern: 'grade|level|(?:year)?group|program(?:me)?|course|البرنامج|المستوي',
  },
  { field: 'sectionName', pattern: 'section(?:name)?|الشعبه' },
  { field: 'medicalNote', pattern: '(?:medical|health|allerg).*|ملاحظاتطبيه|الحالهالصحيه' },
  { field: 'emergencyPhone', pattern: `emergency(?:${PHONE}|number)|${ARABIC_PHONE}الطواري` },
  ...GUARDIAN_COLUMN_GROUPS.flatMap((group): HeaderRule[] => {
    const { english, arabic } = GUARDIAN_HEADERS[group];
    return [
      { field: `${group}Name`, pattern: `${english}(?:(?:full)?name)?|(?:اسم)?${arabic}` },
      { field: `${group}Phone`, pattern: `${english}${PHONE}|${ARABIC_PHONE}${arabic}` },
      { field: `${group}Email`, pattern: `${english}${EMAIL}|${ARABIC_EMAIL}ل?${arabic}` },
    ];
  }),
  { field: 'guardianRelation', pattern: `(?:${GUARDIAN})?relation(?:ship)?|صلهالقرابه` },
  // A bare "Phone" or "Email" is the guardian's only in a table that names a guardian.
  { field: 'guardianPhone', pattern: `${PHONE}|${ARABIC_PHONE}`, requiredField: 'guardianName' },
  { field: 'guardianEmail', pattern: `${EMAIL}|${ARABIC_EMAIL}`, requiredField: 'guardianName' },
  { field: 'emergencyPhone', pattern: `${PHONE}|${ARABIC_PHONE}` },
];

export const ROSTER_FIELDS = [...new Set(HEADER_RULES.map(rule => rule.field))];

const MAX_TITLE_ROW_COUNT = 10;

export interface RosterLayout {
  /** How many rows precede the first student. The last of them holds the headers. */
  headerRowCount: number;
  /** The field of each column, or null for a column that is not imported. */
  fields: (RosterField | null)[];
}

function detectFields(headers: string[], columnCount: number): RosterLayout['fields'] {
  const keys = headers.map(header => normalizeSearchText(header).replace(/[^\p{L}\d]/gu, ''));
  const fields = Array<RosterField | null>(columnCount).fill(null);
  for (const { field, pattern, requiredField } of HEADER_RULES) {
    const expression = new RegExp(`^(?:${pattern})$`);
    const columnIndex = keys.findIndex((key, index) => !fields[index] && expression.test(key));
    const isApplicable =
      !fields.includes(field) && (!requiredField || fields.includes(requiredField));
    if (columnIndex >= 0 && isApplicable) {
      fields[columnIndex] = field;
    }
  }
  // Beside a surname and no first name, "Name" holds only the given name.
  const isGivenNameOnly = fields.includes('lastName') && !fields.includes('firstName');
  return fields.map(field => (field === 'name' && isGivenNameOnly ? 'firstName' : field));
}

/** Takes the row with the most known headers as the header row. With none, maps no column. */
export function detectRosterLayout(rows: SpreadsheetRow[]): RosterLayout {
  const columnCount = Math.max(...rows.map(row => row.cells.length));
  const candidates = rows.slice(0, MAX_TITLE_ROW_COUNT + 1).map((row, index) => ({
    headerRowCount: index + 1,
    fields: detectFields(row.cells, columnCount),
  }));
  const countFields = (layout: RosterLayout): number => layout.fields.filter(Boolean).length;
  return candidates.reduce(
    (best, candidate) => (countFields(candidate) > countFields(best) ? candidate : best),
    { headerRowCount: 0, fields: detectFields([], columnCount) },
  );
}

export function hasStudentNameColumn({ fields }: RosterLayout): boolean {
  return fields.includes('name') || fields.includes('firstName');
}
