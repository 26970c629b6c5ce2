import { insertRows } from '../../../../dev/seed/insertRows';
import { createExam } from '../../../../dev/testing/server/lessonBuilders';
import { createAttendanceRecords } from '../../../../dev/testing/server/recordBuilders';
import {
  createSchool,
  createSchoolRow,
  createSection,
  createStudent,
  createStudents,
  withdrawStudent,
} from '../../../../dev/testing/server/schoolBuilders';
import { setUpTestServer } from '../../../../dev/testing/server/testServer';

const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };

const server = setUpTestServer();
let school;

beforeEach(async () => {
  school = await createSchool(server);
});

function insertStudentRows(tableName, rows) {
  const owner = { organization_id: school.organizationId, student_id: school.studentId };
  return insertRows(
    server.pool,
    tableName,
    rows.map(row => ({ ...owner, ...row })),
  );
}

/** One daily record for each status, from 1 January. */
function insertAttendance(statuses) {
  const entries = statuses.map((status, index) => [`2027-01-0${index + 1}`, status]);
  return createAttendanceRecords(server, school, Object.fromEntries(entries));
}

function createMidTerm(testSchool = school) {
  return createExam(server, testSchool, { name: 'Mid-term', date: '2027-01-05', max_marks: 9 });
}

async function createMarkedExam(score) {
  const examId = await createMidTerm();
  await insertStudentRows('marks', [
    { exam_id: examId, section_id: school.sectionId, subject_id: school.subjectId, score },
  ]);
  return examId;
}

async function moveStudent() {
  const targetSectionId = await createSection(server, school);
  await school.admin
    .put(`${school.path}/student-migration`, {
      sourceSectionId: school.sectionId,
      targetSectionId,
      studentIds: [school.studentId],
    })
    .expect(204);
  return targetSectionId;
}

function getReport(reportName, query = {}, user = school.admin) {
  const { sectionId, termId } = school;
  return user.get(`${school.path}/reports/${reportName}`, {
    ...JANUARY,
    sectionId,
    termId,
    ...query,
  });
}

async function listRowTexts(...request) {
  const { body } = await getReport(...request).expect(200);
  return body.rows.map(row => row.cells.map(cell => cell.text));
}

describe('attendance', () => {
  it('counts late as attended and leaves excused out of the rate', async () => {
    await insertAttendance(['present', 'present', 'late', 'absent', 'excused']);

    expect(await listRowTexts('attendance')).toEqual([
      ['Aisha Mansour', 'Hifz 1 · Section A', '2', '1', '1', '1', '75%'],
    ]);
  });

  it('has no rate for a student without a register', async () => {
    const [texts] = await listRowTexts('attendance');

    expect(texts.at(-1)).toBe('–');
  });

  it('keeps a student who has moved under the old section', async () => {
    await insertAttendance(['present']);
    await moveStudent();

    expect(await listRowTexts('attendance')).toEqual([
      ['Aisha Mansour', 'Hifz 1 · Section A', '1', '0', '0', '0', '100%'],
    ]);
  });

  it('limits all sections to those of the teacher', async () => {
    await createStudent(server, school, { sectionId: await createSection(server, school) });

    const rows = await listRowTexts('attendance', { sectionId: undefined }, school.classTeacher);

    expect(rows.map(([name]) => name)).toEqual(['Aisha Mansour']);
  });

  it('responds in Arabic on request', async () => {
    expect((await getReport('attendance', { language: 'ar' })).body.title).toBe('الحضور');
  });

  it('breaks a long PDF across pages', async () => {
    await createStudents(server, school, 39);

    const { body } = await getReport('attendance', { format: 'pdf' });

    expect(body.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(2);
  });

  it('refuses a PDF of more than 2,500 rows', async () => {
    await createStudents(server, school, 2500);

    const { body } = await getReport('attendance', { format: 'pdf' });

    expect(body.error).toMatchObject({ code: 'REPORT_TOO_LARGE', details: { limit: 2500 } });
  });
});

describe('exam results', () => {
  it('grades 8.1 of 9 as an A', async () => {
    const examId = await createMarkedExam(8.1);

    expect(await listRowTexts('exam-results', { examId })).toEqual([
      ['Aisha Mansour', '8.1', '90%', 'A'],
    ]);
  });

  it('tells a blank mark from a zero in the CSV', async () => {
    const examId = await createMarkedExam(0);
    await createStudent(server, school, { name: 'عبد الله' });

    const { text } = await getReport('exam-results', { examId, format: 'csv' });

    expect(text.split('\r\n').slice(1)).toEqual(['"Aisha Mansour",0,"0%","F"', '"عبد الله",,,']);
  });

  it('shows a subject teacher only their own subject', async () => {
    await createSchoolRow(server, school, 'subjects', { class_id: school.classId, name: 'Arabic' });

    const { body } = await getReport(
      'exam-results',
      { examId: await createMidTerm() },
      school.subjectTeacher,
    );

    expect(body.columns.map(column => column.title)).toEqual([
      'Student',
      'Tajwid',
      'Overall',
      'Grade',
    ]);
  });
});

describe('fee arrears', () => {
  async function insertCharges(charges) {
    const feeId = await createSchoolRow(server, school, 'fees', {
      class_id: school.classId,
      name: 'Tuition',
      amount: 3000,
      frequency: 'monthly',
      due_day: 5,
      bills_from: '2027-01-04',
      processed_on: '2027-01-07',
    });
    await insertStudentRows(
      'fee_charges',
      charges.map((charge, index) => ({
        fee_id: feeId,
        term_id: school.termId,
        period_key: index,
        period_start: '2027-01-04',
        due_date: '2027-01-05',
        amount: 3000,
        paid_amount: 0,
        waived_on: null,
        ...charge,
      })),
    );
  }

  it('adds up what is left of each overdue charge', async () => {
    await insertCharges([{ paid_amount: 950 }, { due_date: '2027-01-06' }]);

    expect(await listRowTexts('fee-arrears')).toEqual([
      ['Aisha Mansour', 'Hifz 1 · Section A', '–', '–', '5 Jan 2027', '£50.50'],
    ]);
  });

  it('leaves out charges that are paid, waived or due today', async () => {
    await insertCharges([
      { paid_amount: 3000 },
      { waived_on: '2027-01-06' },
      { due_date: '2027-01-07' },
    ]);

    expect(await listRowTexts('fee-arrears')).toEqual([]);
  });

  it('writes the balance as a number in the CSV', async () => {
    await insertCharges([{ paid_amount: 950 }]);

    expect((await getReport('fee-arrears', { format: 'csv' })).text).toMatch(
      /,"2027-01-05",20\.5$/,
    );
  });

  it('does not name a section of another school', async () => {
    const { sectionId } = await createSchool(server);

    expect((await getReport('fee-arrears', { sectionId })).status).toBe(404);
  });
});

describe('report cards', () => {
  function getStudentCard(termId = school.termId) {
    return school.admin.get(`${school.path}/students/${school.studentId}/report-card`, { termId });
  }

  it('combines the exams, lessons and attendance of the term', async () => {
    await createMarkedExam(8.1);
    // The term starts on 4 January.
    await insertAttendance(['absent', 'absent', 'absent', 'absent', 'present']);
    const assignmentId = await createSchoolRow(server, school, 'assignments', {
      section_id: school.sectionId,
      subject_id: school.subjectId,
      cycle: 'daily',
      kind: 'standard',
      full_marks: 10,
      deduct_per_mistake: 0.5,
      due_date: '2027-01-05',
    });
    await insertStudentRows('assignment_results', [
      {
        assignment_id: assignmentId,
        mistake_count: 4,
        score: 8,
        behaviour: 'good',
        marked_at: '2027-01-05',
      },
    ]);

    expect(await listRowTexts('report-cards')).toEqual([
      ['Aisha Mansour', '90%', '80%', '50%', 'A'],
    ]);
  });

  it('leaves out the marks that a student earned in another section', async () => {
    await createMarkedExam(8.1);

    const rows = await listRowTexts('report-cards', { sectionId: await moveStudent() });

    expect(rows).toEqual([['Aisha Mansour', '–', '–', '–', '–']]);
  });

  it('prints one page for each student of the section', async () => {
    await createMarkedExam(8.1);
    await createStudents(server, school, 2);

    const { body } = await getReport('report-cards', { format: 'pdf', language: 'ar' });

    expect(body.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(3);
  });

  it('prints the card of a withdrawn student', async () => {
    await withdrawStudent(school);

    expect((await getStudentCard()).type).toBe('application/pdf');
  });

  it('refuses a term in which the student was not enrolled', async () => {
    const termId = await createSchoolRow(server, school, 'terms', {
      name: 'Summer term',
      start_date: '2026-05-01',
      end_date: '2026-07-31',
    });

    expect((await getStudentCard(termId)).body.error.code).toBe('NOT_ENROLLED_IN_TERM');
  });
});
