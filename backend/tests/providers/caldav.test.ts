// Replies that Radicale and Xandikos never give, from a server scripted here.
import { expect, onTestFinished, test } from 'vitest';
import { providerFor } from '../../src/services/calendar/providers';
import { vcalendar, vevent } from '../support/groupware/ical-meetings';
import { startLoopback } from '../support/groupware/loopback';
import { failureOf, WINDOW } from './support';

const response = (href: string, properties: string) =>
  `<D:response><D:href>${href}</D:href><D:propstat><D:prop>${properties}</D:prop><D:status>HTTP/1.1 200 OK</D:status></D:propstat></D:response>`;
const multistatus = (...responses: string[]) => ({
  status: 207,
  body: `\n<?xml version="1.0"?><D:multistatus xmlns:D="DAV:" xmlns="urn:ietf:params:xml:ns:caldav">${responses.join('')}</D:multistatus>`,
});
const CALENDAR = '<D:resourcetype><D:collection/><calendar/></D:resourcetype>';

const meeting = (uid: string, ...lines: string[]) =>
  vcalendar(vevent(`UID:${uid}`, 'DTSTART:20270304T100000Z', 'DURATION:PT1H', ...lines));

/** Has no change mark, and names its objects by the host that it has behind a proxy. */
async function startScripted(objects: Record<string, string | null>) {
  const inner = await startLoopback(() => ({}));
  const server = await startLoopback(({ method, path, headers, body }) => {
    if (method === 'PUT') return { status: 204 };
    if (path === '/.well-known/caldav') return { status: 301, headers: { location: '/owner/' } };
    if (path === '/') return { status: 405 };
    if (path === '/owner/') {
      const addresses =
        '<calendar-user-address-set><D:href>MAILTO:R7@example.com</D:href></calendar-user-address-set>';
      return multistatus(
        response(
          path,
          `${addresses}<calendar-home-set><D:href>/home/</D:href></calendar-home-set>`,
        ),
      );
    }
    const collection = response(
      '/home/birch/',
      `${CALENDAR}<D:owner><D:href>/owner/</D:href></D:owner>`,
    );
    const tasks = `${CALENDAR}<supported-calendar-component-set><comp name="VTODO"/></supported-calendar-component-set>`;
    if (path === '/home/') return multistatus(collection, response('/home/tasks/', tasks));
    if (headers.depth === '0') return multistatus(collection);
    const members = Object.entries(objects)
      .filter(([name]) => method !== 'REPORT' || body.includes(`/${name}<`))
      .map(([name, file]) => {
        const data =
          method === 'REPORT' && file ? `<calendar-data><![CDATA[${file}]]></calendar-data>` : '';
        return response(
          `${inner.url}/home/birch/${name}`,
          `<D:getetag>"${file?.length}"</D:getetag>${data}`,
        );
      });
    return multistatus(collection, ...members);
  });
  onTestFinished(() => Promise.all([server.close(), inner.close()]));
  const provider = providerFor({
    provider: 'caldav',
    url: server.url,
    username: 'a',
    password: 'b',
  });
  const calendar = { resourceId: '/home/birch/', signIn: null, zone: 'UTC' };
  return { server, inner, provider, calendar, read: () => provider.read(calendar, WINDOW) };
}

test('finds calendars through /.well-known, and leaves out task lists', async () => {
  const { server, provider } = await startScripted({});
  expect(await provider.listRooms()).toEqual([
    { resourceId: `${server.url}/home/birch/`, name: 'birch', capacity: null },
  ]);
});

test.each([
  ['a web page', { body: '<html>Welcome</html>' }],
  ['a web server', { status: 501 }],
  ['a file share', multistatus(response('/', '<D:resourcetype><D:collection/></D:resourcetype>'))],
])('says that %s is not a calendar server', async (_, answer) => {
  const { server, provider } = await startScripted({});
  server.intercept(() => answer);
  expect((await failureOf(provider.testLink())).message).toMatch(
    /not a calendar \(CalDAV\) server/,
  );
});

test("sends the password to no other origin, for an href or a room's address", async () => {
  const { server, inner, provider, calendar, read } = await startScripted({ a: meeting('a') });
  await provider.writer.release(calendar, (await read()).entries[0], { reason: '', isOurs: false });
  expect(server.requests.at(-1)).toMatchObject({ method: 'PUT', path: '/home/birch/a' });
  calendar.resourceId = `${inner.url}/home/birch/`;
  expect((await failureOf(read())).message).toMatch(/must be on the linked server/);
  expect(inner.requests).toEqual([]);
});

test('reports objects that come broken or not at all, and asks again for the missing one', async () => {
  const objects = {
    a: meeting('a', 'DESCRIPTION:pasted \v text'),
    b: meeting('b').slice(0, -20),
    c: null,
  };
  const { server, read } = await startScripted(objects);
  expect(await read()).toMatchObject({
    entries: [{ externalId: 'a' }],
    unreadable: [{ id: null }, { id: null }],
  });
  await read();
  expect(server.requests.at(-1).body.match(/birch\/\w/g)).toEqual(['birch/c']);
});

test("knows the room by its owner's address", async () => {
  const declinedBy = (name: string) =>
    meeting(name, `ATTENDEE;CUTYPE=ROOM;PARTSTAT=DECLINED:mailto:${name}@example.com`);
  const { read } = await startScripted({ a: declinedBy('r7'), b: declinedBy('r8') });
  expect((await read()).entries).toMatchObject([{ externalId: 'r8' }]);
});

test('without a change mark from the server, makes one from the ETags', async () => {
  const objects = { a: meeting('a') };
  const { provider, calendar } = await startScripted(objects);
  const before = await provider.changeMark(calendar, WINDOW);
  expect(await provider.changeMark(calendar, WINDOW)).toBe(before);
  objects.a = meeting('a', 'SUMMARY:Changed');
  expect(await provider.changeMark(calendar, WINDOW)).not.toBe(before);
});

test('fetches large objects in smaller batches, and refuses one that is over the limit', async () => {
  const withAttachment = (uid: string, megabytes: number) =>
    meeting(uid, `ATTACH:${'x'.repeat(megabytes * 1024 * 1024)}`);
  const objects = { a: withAttachment('a', 11), b: withAttachment('b', 11) };
  const { read } = await startScripted(objects);
  expect((await read()).entries).toHaveLength(2);
  objects.b = withAttachment('b', 21);
  expect(await failureOf(read())).toMatchObject({ fault: 'too_large' });
});
