import axios from 'axios';

import {
  buildHearing,
  buildReport,
  FIXTURE_CASES,
  post,
  queryRows,
  startTestServer,
} from '@test/server';

const servers = [];

async function start(env) {
  servers.unshift(await startTestServer({ casesFolder: FIXTURE_CASES, env }));
  return servers[0];
}

async function turnStatus({ url }, forwardedFor = undefined) {
  const headers = { 'X-Forwarded-For': forwardedFor };
  return (await post(`${url}/hearing/turn`, buildHearing(), { headers })).status;
}

afterEach(async () => {
  for (const server of servers.splice(0)) await server.close();
});

describe('the daily budget', () => {
  it('is never passed by two instances together', async () => {
    const first = await start({ JUDGE_DAILY_BUDGET: '25' });
    const second = await start({ JUDGE_DAILY_BUDGET: '25', DATABASE_URL: first.databaseUrl });
    const statuses = await Promise.all(
      Array.from({ length: 80 }, (_, index) => turnStatus(index % 2 ? first : second))
    );
    expect(statuses.sort()).toEqual([...Array(25).fill(200), ...Array(55).fill(503)]);
    expect(first.model.calls.length + second.model.calls.length).toBe(25);
  });

  it('leaves reports working, and starts afresh the next day', async () => {
    const server = await start({ JUDGE_DAILY_BUDGET: '1' });
    await turnStatus(server);
    expect((await post(`${server.url}/hearing/verdict`, buildHearing())).data.error).toBe(
      'budget_spent'
    );
    expect((await post(`${server.url}/reports`, buildReport())).status).toBe(200);
    await queryRows(server.databaseUrl, 'update judge_usage set day = day - 1');
    expect(await turnStatus(server)).toBe(200);
  });
});

describe('the rate for an address', () => {
  it('lets forty learners behind one address each finish a hearing by default', async () => {
    const server = await start({});
    for (let call = 0; call < 9; call += 1) {
      const statuses = await Promise.all(Array.from({ length: 40 }, () => turnStatus(server)));
      expect(new Set(statuses)).toEqual(new Set([200]));
    }
  });

  it('is shared by the judge routes, and apart from that for reports', async () => {
    const server = await start({ JUDGE_CALLS_PER_HOUR: '1', REPORTS_PER_HOUR: '1' });
    expect(await turnStatus(server)).toBe(200);
    const refused = await post(`${server.url}/hearing/verdict`, buildHearing());
    expect([refused.status, refused.data.error]).toEqual([429, 'rate_limited']);
    expect(Number(refused.headers['retry-after'])).toBeGreaterThan(0);
    expect((await post(`${server.url}/reports`, buildReport())).status).toBe(200);
    expect((await post(`${server.url}/reports`, buildReport())).status).toBe(429);
  });

  it('ignores a forwarded address unless the proxy is trusted', async () => {
    const server = await start({ JUDGE_CALLS_PER_HOUR: '1' });
    expect(await turnStatus(server, '192.0.2.1')).toBe(200);
    expect(await turnStatus(server, '192.0.2.2')).toBe(429);
  });

  it('counts each caller behind a trusted proxy by the address that the proxy saw', async () => {
    const server = await start({ JUDGE_CALLS_PER_HOUR: '1', TRUSTED_PROXIES: 'loopback' });
    expect(await turnStatus(server, '192.0.2.1')).toBe(200);
    expect(await turnStatus(server, '192.0.2.2')).toBe(200);
    expect(await turnStatus(server, '192.0.2.3, 192.0.2.1')).toBe(429);
  });

  it('takes no account of a forwarded port, and counts an IPv6 /64 as one caller', async () => {
    const server = await start({ JUDGE_CALLS_PER_HOUR: '1', TRUSTED_PROXIES: 'loopback' });
    for (const [caller, status] of [
      ['192.0.2.1:5001', 200],
      ['192.0.2.1:5002', 429],
      ['192.0.2.1', 429],
      ['[::ffff:192.0.2.1]:5003', 429],
      ['192.0.2.1:5004, 127.0.0.1:6001', 429],
      ['192.0.2.2:5001, 127.0.0.1:6001', 200],
      ['[2001:db8::1]:5001', 200],
      ['[2001:db8::2]:5002', 429],
      ['[2001:db8::3]', 429],
      ['2001:db8::4', 429],
      ['[2001:db8:0:1::1]:5001', 200],
    ]) {
      expect([caller, await turnStatus(server, caller)]).toEqual([caller, status]);
    }
  });

  it('lets the web app read when to come back', async () => {
    const Origin = 'https://a.example';
    const server = await start({ JUDGE_CALLS_PER_HOUR: '1', WEB_ORIGINS: Origin });
    await turnStatus(server);
    const refused = await post(`${server.url}/hearing/turn`, buildHearing(), {
      headers: { Origin },
    });
    expect(refused.status).toBe(429);
    expect(refused.headers['access-control-expose-headers']).toBe('Retry-After');
  });
});

it('refuses a path that cannot be decoded like any other unknown one', async () => {
  const { url } = await start({});
  const { status, data } = await post(`${url}/%zz`, {});
  expect([status, data]).toEqual([404, { error: 'not_found', message: 'There is no such route.' }]);
});

it('lets in only the configured web origins, to errors as well', async () => {
  const { url } = await start({ WEB_ORIGINS: 'https://a.example/, https://b.example' });
  const allowed = async (Origin) => {
    const headers = { Origin, 'Access-Control-Request-Method': 'POST' };
    return (await axios.options(`${url}/reports`, { headers, proxy: false })).headers[
      'access-control-allow-origin'
    ];
  };
  expect(await allowed('https://a.example')).toBe('https://a.example');
  expect(await allowed('https://c.example')).toBeUndefined();
  const refused = await post(`${url}/reports`, {}, { headers: { Origin: 'https://b.example' } });
  expect(refused.headers['access-control-allow-origin']).toBe('https://b.example');
});
