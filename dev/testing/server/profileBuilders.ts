import type { OrganizationDetail } from '@riwaq/core';
import sharp, { type Metadata, type Sharp } from 'sharp';
import type { Response } from 'supertest';
import { createMember, createOrganization, type TestUser } from './builders';
import type { TestServer } from './testServer';

interface TestMosque {
  id: string;
  admin: TestUser;
  path: string;
}

export async function createMosque(server: TestServer): Promise<TestMosque> {
  const { id } = await createOrganization(server);
  return {
    id,
    admin: await createMember(server, id, 'mosque_admin'),
    path: `/organizations/${id}`,
  };
}

export async function getDetail(
  server: TestServer,
  { path }: TestMosque,
): Promise<OrganizationDetail> {
  return (await server.guest.get(path)).body;
}

export function createImage(width = 40, height = 20): Sharp {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } }).jpeg();
}

/** By default a small JPEG. */
export async function uploadFile(
  { admin, path }: TestMosque,
  subpath: string,
  data?: Buffer,
): Promise<Response> {
  return admin
    .post(`${path}/${subpath}`)
    .attach('file', data ?? (await createImage().toBuffer()), 'photo.jpg');
}

export async function listStoredImages(
  server: TestServer,
  { id }: TestMosque,
): Promise<Metadata[]> {
  const { rows } = await server.pool.query<{ full_data: Buffer }>(
    'SELECT full_data FROM images WHERE organization_id = $1',
    [id],
  );
  return Promise.all(rows.map(row => sharp(row.full_data).metadata()));
}
