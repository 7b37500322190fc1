import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { ADMINISTRATOR, KIOSK_PIN, SETUP_TOKEN } from './api-client';
import { at } from './site';

/** The fields that a schema takes, over all its alternatives, and which of them it needs. */
export function fieldsOf(schema) {
  if (!schema) return { all: [], required: [] };
  const described = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
  const choices = described.oneOf ?? described.anyOf ?? [described];
  const namesIn = (pick) => [...new Set(choices.flatMap(pick))];
  return {
    all: namesIn((choice) => Object.keys(choice.properties ?? {})),
    required: namesIn((choice) => choice.required ?? []),
  };
}

/** A request that the route would accept from somebody at `bookedBirch`. */
export async function sampleRequest(site, { url, schema }) {
  const isLive = url.startsWith('/calendar');
  const { administrators } = await site.admin.ok.get('/administrators');
  const ids = {
    administrators: administrators[0].id,
    devices: site.tablet.id,
    bookings: site.bookingId,
  };
  const values = {
    ...ADMINISTRATOR,
    currentPassword: ADMINISTRATOR.password,
    newPassword: ADMINISTRATOR.password,
    setupToken: SETUP_TOKEN,
    kioskPin: KIOSK_PIN,
    organisationName: 'Renamed',
    timezone: 'UTC',
    name: 'Renamed',
    label: 'Renamed',
    capacity: 4,
    code: 'AAAAAA',
    provider: 'records',
    url: site.groupware.url,
    resourceId: 'birch',
    from: isLive ? at('00:00') : '2027-03-04',
    to: isLive ? at('23:00') : '2027-03-04',
    id: randomUUID(),
    type: 'check_in',
    at: at('10:00'),
    end: at('11:15'),
    bookingId: site.bookingId,
  };
  const valuesFor = (part, more = []) =>
    part &&
    Object.fromEntries([...fieldsOf(part).required, ...more].map((name) => [name, values[name]]));
  const dates = fieldsOf(schema.querystring).all.filter((name) => ['from', 'to'].includes(name));
  return {
    id: ids[url.split('/')[1]] ?? site.room.id,
    query: valuesFor(schema.querystring, dates),
    body: valuesFor(schema.body),
  };
}

export const addressOf = ({ url }, { id, query }) =>
  url.replace(/:id|\*/, () => id) + (query ? `?${new URLSearchParams(query)}` : '');
