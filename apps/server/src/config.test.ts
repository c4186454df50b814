import { describe, expect, it } from 'vitest';

import { parseConfig, productionConfigSchema } from './config';

function parseSettings(settings) {
  return parseConfig(productionConfigSchema, {
    DATABASE_URL: 'postgres://database.test/pochikana',
    SMTP_URL: 'smtps://mail.test',
    MAIL_FROM: 'feedback@pochikana.test',
    MAIL_TO: 'team@pochikana.test',
    ...settings,
  });
}

describe('parseConfig', () => {
  it.each([
    ['HOST', undefined, '127.0.0.1'],
    ['PORT', undefined, 3000],
    ['PORT', '', 3000],
    ['PORT', '0', 0],
    ['PORT', '65535', 65535],
    ['TRUST_PROXY', undefined, undefined],
    ['TRUST_PROXY', '10.0.0.0/8, ::1', ['10.0.0.0/8', '::1']],
    ['FEEDBACK_RATE_LIMIT', '1', 1],
    ['MAIL_FROM', 'Pochi <pochi@mail.test>', { name: 'Pochi', address: 'pochi@mail.test' }],
    ['MAIL_TO', 'team@localhost', { name: '', address: 'team@localhost' }],
  ])('reads %s=%j as %j', (name, value, expectedValue) => {
    expect(parseSettings({ [name]: value })[name]).toEqual(expectedValue);
  });

  it.each([
    ['DATABASE_URL', '', 'is required'],
    ['DATABASE_URL', 'mysql://user:secret@database.test', 'must be a postgres:// URL with a host'],
    ['SMTP_URL', 'mail.test:587', 'must be an smtp:// or smtps:// URL with a host'],
    ['SMTP_URL', 'smtp://', 'must be an smtp:// or smtps:// URL with a host'],
    ['MAIL_FROM', 'Pochi', 'must be a mail address'],
    ['MAIL_TO', 'a@mail.test, b@mail.test', 'must be exactly one mail address'],
    ['PORT', 'http', 'must be an integer from 0 to 65535'],
    ['PORT', '-1', 'must be an integer from 0 to 65535'],
    ['PORT', '65536', 'must be an integer from 0 to 65535'],
    ['TRUST_PROXY', 'true', 'must be a comma-separated list of IP addresses or CIDR ranges'],
    ['TRUST_PROXY', '1', 'must be a comma-separated list of IP addresses or CIDR ranges'],
    ['TRUST_PROXY', '0.0.0.0/0', 'must not cover every address'],
    ['FEEDBACK_RATE_LIMIT', '0', 'must be a positive integer'],
    ['DIAGNOSTICS_RATE_LIMIT', '1.5', 'must be a positive integer'],
  ])('refuses %s=%j', (name, value, cause) => {
    expect(() => parseSettings({ [name]: value })).toThrow(
      new Error(`Invalid settings: ${name} ${cause}`),
    );
  });
});
