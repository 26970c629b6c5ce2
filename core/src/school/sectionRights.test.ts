import { getSectionRights } from './sectionRights';

const STAFFING = {
  classTeacherId: 'class-teacher',
  subjects: [
    { id: 'tajwid', teacherId: 'subject-teacher' },
    { id: 'fiqh', teacherId: null },
  ],
};

function getRights(userId, { isAdmin = false, coveredTeacherIds = [] } = {}) {
  return getSectionRights({ userId, isAdmin, coveredTeacherIds }, STAFFING);
}

it('lets an admin record every subject', () => {
  expect(getRights('admin', { isAdmin: true }).recordableSubjectIds).toEqual(['tajwid', 'fiqh']);
});

it('lets the class teacher take daily attendance and only read marks', () => {
  expect(getRights('class-teacher')).toEqual({
    canReadRoster: true,
    canTeach: true,
    canTakeDailyAttendance: true,
    recordableSubjectIds: [],
    readableSubjectIds: ['tajwid', 'fiqh'],
  });
});

it('limits a subject teacher to their subject', () => {
  expect(getRights('subject-teacher')).toEqual({
    canReadRoster: true,
    canTeach: true,
    canTakeDailyAttendance: false,
    recordableSubjectIds: ['tajwid'],
    readableSubjectIds: ['tajwid'],
  });
});

it('gives a substitute attendance and marks rights but not canTeach', () => {
  const coveredTeacherIds = ['class-teacher', 'subject-teacher'];

  expect(getRights('substitute', { coveredTeacherIds })).toMatchObject({
    canTeach: false,
    canTakeDailyAttendance: true,
    recordableSubjectIds: ['tajwid'],
  });
});

it('hides the roster from a teacher of other sections', () => {
  expect(getRights('other-teacher').canReadRoster).toBe(false);
});
