import { readModelSettings, readServerSettings } from '@server/Settings';

const ENV = {
  DATABASE_URL: 'postgres://db.example/casefork',
  JUDGE_MODEL_URL: 'https://model.example/v1',
  JUDGE_MODEL_NAME: 'judge',
  JUDGE_MODEL_KEY: 'key',
};

const read = (changes) => ({
  ...readServerSettings({ ...ENV, ...changes }),
  ...readModelSettings({ ...ENV, ...changes }),
});

it.each(Object.keys(ENV))('has no default for %s', (name) => {
  expect(() => read({ [name]: ' ' })).toThrow(
    new RegExp(`^${name} is not set: set it to (?!undefined).+$`)
  );
});

it.each([
  'DATABASE_URL',
  'PORT',
  'WEB_ORIGINS',
  'TRUSTED_PROXIES',
  'JUDGE_DAILY_BUDGET',
  'JUDGE_CALLS_PER_HOUR',
  'REPORTS_PER_HOUR',
  'JUDGE_MODEL_URL',
  'JUDGE_MODEL_KEY',
  'JUDGE_MAX_TOKENS',
  'JUDGE_MAX_TOKENS_FIELD',
  'JUDGE_VERDICT_FORMAT',
])('says what %s should be without repeating a bad value', (name) => {
  expect(() => read({ [name]: 'top secret' })).toThrow(
    new RegExp(`^${name} is not valid: set it to (?!undefined|.*secret).+$`)
  );
});

it.each(['0.0.0.0/0', '::/0', 'loopback, 10.0.0.0/0'])('does not trust everyone: %s', (list) => {
  expect(() => read({ TRUSTED_PROXIES: list })).toThrow(/^TRUSTED_PROXIES is not valid: .+\/0.*$/);
});

it('takes values as they are pasted', () => {
  expect(
    read({
      JUDGE_MODEL_KEY: 'key\n',
      PORT: ' 80',
      WEB_ORIGINS: 'https://A.example/,',
      TRUSTED_PROXIES: '10.0.0.0/8, ::1',
    })
  ).toMatchObject({
    key: 'key',
    port: 80,
    webOrigins: ['https://a.example'],
    trustedProxies: ['10.0.0.0/8', '::1'],
  });
});

it('sends the answer’s schema unless told not to', () => {
  expect(read({}).verdictFormat).toBe('json_schema');
  expect(read({ JUDGE_VERDICT_FORMAT: 'prompt' }).verdictFormat).toBe('prompt');
});
