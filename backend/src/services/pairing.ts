import {
  clip,
  HOUR,
  MINUTE,
  PAIRING_ALPHABET,
  PAIRING_CODE_LENGTH,
  type Device,
  type PairStartReply,
  type PairStatusReply,
} from '@doorplate/core';
import { randomInt, randomUUID } from 'node:crypto';
import type { Context } from '../context';
import { RequestError } from '../lib/errors';
import { fingerprint, randomToken } from '../lib/secrets';
import { findDevice } from './devices';
import { changeOwnRoom } from './rooms';

const CODE_LIFETIME = 10 * MINUTE;

const randomCode = () =>
  Array.from(
    { length: PAIRING_CODE_LENGTH },
    () => PAIRING_ALPHABET[randomInt(PAIRING_ALPHABET.length)],
  ).join('');

export async function startPairing(context: Context, appVersion: string): Promise<PairStartReply> {
  const now = context.clock.now();
  const offer = { code: randomCode(), expiresAt: now + CODE_LIFETIME, pollToken: randomToken() };
  const isCodeFree = await context.db.transaction().execute(async (trx) => {
    const device = await trx
      .insertInto('devices')
      .values({
        id: randomUUID(),
        label: '',
        pairingCode: offer.code,
        pairingExpiresAt: offer.expiresAt,
        deviceSecretHash: fingerprint(context.secrets.deviceSecret(offer.pollToken)),
      })
      .onConflict((conflict) => conflict.column('pairingCode').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!device) return false;
    await trx
      .insertInto('presence')
      .values({ deviceId: device.id, lastSeenAt: now, appVersion })
      .execute();
    return true;
  });
  return isCodeFree ? { ...offer, serverTime: now } : startPairing(context, appVersion);
}

/** The code is on a public wall, so it yields nothing without the tablet's own poll token. */
export async function pairingStatus(
  { db, clock, secrets }: Context,
  code: string,
  pollToken: string,
): Promise<PairStatusReply> {
  const deviceSecret = secrets.deviceSecret(pollToken);
  const device = await db
    .selectFrom('devices')
    .selectAll()
    .where('deviceSecretHash', '=', fingerprint(deviceSecret))
    .executeTakeFirst();
  if (!device) {
    throw new RequestError(
      401,
      'pairing_unknown',
      'Send the pollToken that pair-start gave this tablet',
    );
  }
  if (device.pairingCode !== code) return { status: 'expired' };
  if (device.roomId !== null) return { status: 'paired', deviceSecret };
  const isOpen = device.pairedAt === null && clock.now() < (device.pairingExpiresAt ?? 0);
  return { status: isOpen ? 'waiting' : 'expired' };
}

export async function pairWithRoom(
  context: Context,
  orgId: string,
  roomId: string,
  code: string,
): Promise<Device> {
  const deviceId = await changeOwnRoom(context, orgId, roomId, async ({ trx, room, now }) => {
    const others = await context.presence.tablets(trx, 'roomId', roomId);
    const label = `${clip(room.name, 48)} tablet${others.length > 0 ? ` ${others.length + 1}` : ''}`;
    const device = await trx
      .updateTable('devices')
      .set({ orgId, roomId, label, pairedAt: now })
      .where('pairingCode', '=', code)
      .where('pairingExpiresAt', '>', now)
      .where('pairedAt', 'is', null)
      .returning('id')
      .executeTakeFirst();
    if (!device) {
      const message = 'code: No tablet is showing that code. Check it: it changes every 10 minutes';
      throw new RequestError(404, 'code_unknown', message, 'code');
    }
    await trx
      .updateTable('presence')
      .set({ lastSeenAt: now })
      .where('deviceId', '=', device.id)
      .execute();
    return device.id;
  });
  return findDevice(context, orgId, deviceId);
}

export async function forgetExpiredCodes({ db, clock }: Context): Promise<void> {
  await db
    .deleteFrom('devices')
    .where('pairedAt', 'is', null)
    .where('pairingExpiresAt', '<', clock.now() - HOUR)
    .execute();
}
