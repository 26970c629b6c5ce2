import { buildPath } from '@riwaq/core';
import { expect, it } from 'vitest';
import { createMember, createOrganization } from './builders';
import {
  createLinkedUser,
  createSchool,
  createSchoolRow,
  createSection,
  createStudent,
  createSubstitute,
  type TestSchool,
} from './schoolBuilders';
import type { TestClient, TestServer } from './testServer';

/** `substitute` covers for both teachers today. */
export const SECTION_STAFF = ['admin', 'classTeacher', 'subjectTeacher', 'substitute'] as const;
/** `otherTeacher` teaches another class. */
export const ALL_STAFF = [...SECTION_STAFF, 'otherTeacher'] as const;
/** The child of `unrelatedParent` is in the class of `otherTeacher`. */
export const ALL_FAMILIES = ['parent', 'student', 'unrelatedParent'] as const;
export const ALL_MEMBERS = [...ALL_STAFF, ...ALL_FAMILIES] as const;
export const ALL_USERS = [...ALL_MEMBERS, 'otherSchoolAdmin', 'mosqueAdmin'] as const;
export const ALL_ACTORS = [...ALL_USERS, 'guest'] as const;

type Actor = (typeof ALL_ACTORS)[number];
type Outcome = 'allowed' | number;

interface RequestParts {
  /** Path parameters, in addition to or in place of the ids of TestSchool. */
  params?: Record<string, string>;
  query?: object;
  body?: object;
}

export interface RoutePermission {
  method: keyof TestClient;
  path: string;
  /** These get a 2xx status. */
  allowed: readonly Actor[];
  /** These get 404. Every other user gets 403, and a guest 401. */
  notFound?: readonly Actor[];
  /** Runs before each actor's request, so it can create the row that the request consumes. */
  createRequest?: (school: TestSchool) => RequestParts | Promise<RequestParts>;
}

async function createActors(
  server: TestServer,
  school: TestSchool,
): Promise<Record<Actor, TestClient>> {
  const otherSchool = await createOrganization(server, { type: 'school' });
  const mosque = await createOrganization(server);
  const otherTeacher = await createMember(server, school.organizationId, 'teacher');
  const sectionId = await createSection(server, school, {
    class_id: await createSchoolRow(server, school, 'classes', {
      name: 'Other class',
      capacity: 20,
    }),
    class_teacher_id: otherTeacher.id,
  });
  const otherStudentId = await createStudent(server, school, { sectionId });
  return {
    ...school,
    otherTeacher,
    substitute: await createSubstitute(server, school, [
      school.classTeacher,
      school.subjectTeacher,
    ]),
    unrelatedParent: await createLinkedUser(server, school, 'parent', [otherStudentId]),
    otherSchoolAdmin: await createMember(server, otherSchool.id, 'school_admin'),
    mosqueAdmin: await createMember(server, mosque.id, 'mosque_admin'),
    guest: server.guest,
  };
}

function getExpectedOutcome({ allowed, notFound = [] }: RoutePermission, actor: Actor): Outcome {
  if (allowed.includes(actor)) {
    return 'allowed';
  }
  if (notFound.includes(actor)) {
    return 404;
  }
  return actor === 'guest' ? 401 : 403;
}

/** Declares one test per route, which sends the request as every actor of a new school. */
export function testSchoolPermissions(server: TestServer, routes: RoutePermission[]): void {
  for (const route of routes) {
    it(`limits ${route.method.toUpperCase()} ${route.path} to ${route.allowed.join(', ')}`, async () => {
      const school = await createSchool(server);
      const actors = await createActors(server, school);
      const outcomes: Partial<Record<Actor, Outcome>> = {};
      const expectedOutcomes: Partial<Record<Actor, Outcome>> = {};

      for (const actor of ALL_ACTORS) {
        const { params, query, body } = (await route.createRequest?.(school)) ?? {};
        const path = buildPath(route.path, { ...school, ...params });
        const response = await actors[actor][route.method](path, query ?? body);
        outcomes[actor] = response.ok ? 'allowed' : response.status;
        expectedOutcomes[actor] = getExpectedOutcome(route, actor);
      }

      expect(outcomes).toEqual(expectedOutcomes);
    });
  }
}
