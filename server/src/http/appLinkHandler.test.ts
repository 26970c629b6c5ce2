import express from 'express';
import request from 'supertest';
import { createLogger } from '../createLogger';
import { appLinkSettingsSchema, createAppLinkHandler } from './appLinkHandler';
import { createErrorHandler } from './errorHandler';

function requestFile(fileName, settings) {
  const app = express().use(
    createAppLinkHandler(appLinkSettingsSchema.parse(settings)),
    createErrorHandler(createLogger('silent')),
  );
  return request(app).get(`/.well-known/${fileName}`);
}

it('gives the iOS app every path except those of the server', async () => {
  const { body } = await requestFile('apple-app-site-association', { APPLE_TEAM_ID: 'ABCDE12345' });

  expect(body.applinks.details).toEqual([
    {
      appIDs: ['ABCDE12345.app.riwaq'],
      components: [
        { '/': '/m/*', exclude: true },
        { '/': '/api/*', exclude: true },
        { '/': '/unsubscribe/*', exclude: true },
        { '/': '*' },
      ],
    },
  ]);
});

it('lists each Android certificate fingerprint', async () => {
  const fingerprints = ['AB', '01'].map(byte => Array(32).fill(byte).join(':'));

  const { body } = await requestFile('assetlinks.json', {
    ANDROID_CERTIFICATE_FINGERPRINTS: fingerprints.join(', '),
  });

  expect(body[0].target.sha256_cert_fingerprints).toEqual(fingerprints);
});

it.each(['apple-app-site-association', 'assetlinks.json'])(
  'answers 404 for %s without its setting',
  async fileName => {
    expect((await requestFile(fileName, {})).status).toBe(404);
  },
);

it('rejects a SHA-1 fingerprint', () => {
  const settings = { ANDROID_CERTIFICATE_FINGERPRINTS: Array(20).fill('AB').join(':') };

  expect(appLinkSettingsSchema.safeParse(settings).success).toBe(false);
});
