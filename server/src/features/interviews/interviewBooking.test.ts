import { randomUUID } from 'node:crypto';
import { createMember } from '../../../../dev/testing/server/builders';
import {
  getAgenda,
  getFamilyAgenda,
  getInterviewPath,
  getTeacherPath,
  SLOT_SERIES,
} from '../../../../dev/testing/server/interviewBuilders';
import { listPushTitles } from '../../../../dev/testing/server/messageBuilders';
import {
  createLinkedUser,
  createSchool,
  createStudent,
} from '../../../../dev/testing/server/schoolBuilders';
import { setUpTestServer } from '../../../../dev/testing/server/testServer';

const server = setUpTestServer();
let school;
let interviewId;

beforeEach(async () => {
  school = await createSchool(server);
  interviewId = randomUUID();
});

function publishSlots(overrides = {}, teacher = school.classTeacher) {
  return teacher.put(`${getTeacherPath(school, teacher)}/interview-slots`, {
    ...SLOT_SERIES,
    ...overrides,
  });
}

async function createSlots(teacher = school.classTeacher) {
  await publishSlots({}, teacher).expect(204);
  return (await getAgenda(school, teacher)).slots;
}

function bookSlot(slot, { parent, studentId } = school, id = interviewId) {
  return parent.put(getInterviewPath(school, id, 'booking'), {
    slotId: slot.id,
    studentId,
    note: '',
  });
}

async function createFamily() {
  const studentId = await createStudent(server, school);
  return { studentId, parent: await createLinkedUser(server, school, 'parent', [studentId]) };
}

describe('slots', () => {
  it('offers the published slots to a parent', async () => {
    await publishSlots();

    expect((await getFamilyAgenda(school)).slots).toMatchObject([
      { date: '2027-01-16', startTime: '10:00', endTime: '10:10', isFree: true },
      { startTime: '10:10' },
      { startTime: '10:20' },
    ]);
  });

  it('reads the times in the time zone of the school', async () => {
    school = await createSchool(server, { time_zone: 'America/Los_Angeles' });

    const [slot] = await createSlots();

    expect(slot).toMatchObject({ startsAt: '2027-01-16T18:00:00.000Z', startTime: '10:00' });
  });

  it('adds nothing when the same slots are published twice', async () => {
    await createSlots();

    expect(await createSlots()).toHaveLength(3);
  });

  it.each([
    [{ startTime: '10:05' }, 'startTime', 'interviewSlotsOverlap'],
    [{ date: '2027-01-07' }, 'startTime', 'interviewInPast'],
    [{ endTime: '10:05' }, 'endTime', 'noSlotFits'],
  ])('reports %o as a field error', async (overrides, path, messageKey) => {
    await publishSlots();

    const { body } = await publishSlots(overrides);

    expect(body.error.details.issues).toEqual([{ path, messageKey }]);
  });

  it('refuses more than 200 upcoming slots', async () => {
    const { body } = await publishSlots({
      startTime: '01:00',
      endTime: '23:00',
      durationMinutes: 5,
    });

    expect(body.error.code).toBe('TOO_MANY_INTERVIEW_SLOTS');
  });

  it('keeps a booking when the slots of its date are removed', async () => {
    await bookSlot((await createSlots())[0]);

    await school.classTeacher.delete(`${getTeacherPath(school)}/interview-dates/2027-01-16`);

    expect(await getAgenda(school)).toMatchObject({
      slots: [],
      interviews: [{ status: 'confirmed' }],
    });
  });
});

describe('booking', () => {
  let slots;

  beforeEach(async () => {
    slots = await createSlots();
  });

  it('tells the teacher once when a booking is replayed', async () => {
    await bookSlot(slots[0]).expect(204);
    await bookSlot(slots[0]).expect(204);

    expect(await listPushTitles(server, school.classTeacher)).toEqual(['Interview booked']);
  });

  it('has one winner among fifty concurrent requests for a slot', async () => {
    const families = await Promise.all(Array.from({ length: 50 }, createFamily));

    const responses = await Promise.all(
      families.map(family => bookSlot(slots[0], family, randomUUID())),
    );

    expect(responses.filter(({ status }) => status === 204)).toHaveLength(1);
    expect(responses.filter(({ body }) => body.error?.code === 'INTERVIEW_CLASH')).toHaveLength(49);
  });

  it('shows a booked slot without the other family', async () => {
    await bookSlot(slots[0], await createFamily());

    expect(await getFamilyAgenda(school)).toEqual({
      interviews: [],
      slots: [{ ...slots[0], isFree: false }, slots[1], slots[2]],
    });
  });

  it('frees the slot of a cancelled interview', async () => {
    await bookSlot(slots[0]);
    await school.parent.put(getInterviewPath(school, interviewId, 'cancellation'));

    const { status } = await bookSlot(slots[0], await createFamily(), randomUUID());

    expect(status).toBe(204);
  });

  it('frees the old slot when a booking moves', async () => {
    await bookSlot(slots[0]);
    await bookSlot(slots[2]);

    expect((await getFamilyAgenda(school)).slots.map(slot => slot.isFree)).toEqual([
      true,
      true,
      false,
    ]);
  });

  it('refuses a second slot with the same teacher for one student', async () => {
    await bookSlot(slots[0]);

    const { body } = await bookSlot(slots[1], school, randomUUID());

    expect(body.error.code).toBe('INTERVIEW_ALREADY_BOOKED');
  });

  it('refuses two teachers at one time for a parent', async () => {
    const [simultaneousSlot] = await createSlots(school.subjectTeacher);
    await bookSlot(slots[0]);

    const { body } = await bookSlot(simultaneousSlot, school, randomUUID());

    expect(body.error.code).toBe('PARENT_INTERVIEW_CLASH');
  });

  it('refuses a slot of a teacher who does not teach the student', async () => {
    const [slot] = await createSlots(await createMember(server, school.organizationId, 'teacher'));

    expect((await bookSlot(slot)).body.error.code).toBe('INTERVIEW_SLOT_UNAVAILABLE');
  });

  it('does not move the interview of another family', async () => {
    await bookSlot(slots[0], await createFamily());

    expect((await bookSlot(slots[1])).status).toBe(404);
  });
});
