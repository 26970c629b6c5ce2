import { getSeedSectionId } from '../../dev/seed/schoolList';
import { SEED_SCHOOL_ID } from '../../dev/seed/seedIds';

/** The section of which the teacher login is the class teacher. */
export const TEACHER_SECTION_ID = getSeedSectionId('Hifz 2');
export const TEACHER_SHEET_PATH = `/portal/${SEED_SCHOOL_ID}/attendance/${TEACHER_SECTION_ID}`;

export function getDailyRegisterLink(page) {
  return page.getByRole('link', { name: /Hifz 2.*Daily register/ });
}

/** `student` is a name or a row index. */
export function getStatusButton(page, student, statusName) {
  const row =
    typeof student === 'number'
      ? page.getByRole('radiogroup').nth(student)
      : page.getByRole('radiogroup', { name: student });
  return row.getByRole('radio', { name: statusName });
}

export function saveSheet(page) {
  return page.getByRole('button', { name: 'Save attendance' }).click();
}
