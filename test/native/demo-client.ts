import { once } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import { API_URL } from '@shiftlark/mobile/src/services/api-url';

export const DEMO_SERVER = JSON.parse(process.env.DEMO_SERVER);

export const requestLog = { pendingCount: 0, failures: [] };

/** The app's `fetch`, which the native presets mock, sent to the demo server. */
export async function fetchFromServer(url, { method, headers, body }) {
  requestLog.pendingCount += 1;
  try {
    const serverUrl = url.replace(API_URL, DEMO_SERVER.url);
    const outgoing = request(serverUrl, { method, headers, agent: false }).end(body);
    const [response] = await once(outgoing, 'response');
    const responseText = await text(response);
    if (response.statusCode >= 400) requestLog.failures.push(`${url}: ${responseText}`);
    return { status: response.statusCode, text: async () => responseText };
  } finally {
    requestLog.pendingCount -= 1;
  }
}

export async function fetchJson(role, path) {
  const headers = { authorization: `Bearer ${DEMO_SERVER.tokens[role]}` };
  const response = await fetchFromServer(API_URL + path, { headers });
  return JSON.parse(await response.text());
}

/** The params of the screens that need any. They name the employee's records, which each role sees. */
export async function fetchScreenParams() {
  const { member } = await fetchJson('employee', '/me');
  const fetchIdParam = async (path) => ({ id: (await fetchJson('employee', path)).items[0].id });

  return {
    AddClock: { memberId: member.id },
    AllocationDetail: await fetchIdParam('/allocations'),
    ClockDetail: await fetchIdParam(
      `/clock-events?memberId=${member.id}&from=2026-09-28&to=2026-10-04`,
    ),
    DocumentDetail: await fetchIdParam('/documents'),
    EditMember: { id: member.id },
    Import: { kind: 'people' },
    InconsistencyDetail: await fetchIdParam('/inconsistencies'),
    MemberClocks: { memberId: member.id },
    MemberDetail: { id: member.id },
    MemberTimesheet: { memberId: member.id },
    PolicyDetail: await fetchIdParam('/policies'),
    RequestDetail: await fetchIdParam('/requests'),
    TeamDetail: { id: member.teamId },
  };
}
