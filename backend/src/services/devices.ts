import type { Device } from '@doorplate/core';
import type { Context } from '../context';
import { notFound } from '../lib/errors';
import { isOnline, type PairedTablet } from './kiosk/presence';
import { byName, changeOwnRoom, selectRooms } from './rooms';

const asDevice = (tablet: PairedTablet, roomName: string, now: number): Device => ({
  ...tablet,
  roomName,
  online: isOnline(tablet, now),
});

export async function listDevices({ db, clock, presence }: Context, orgId: string) {
  const rooms = await selectRooms(db, orgId).clearSelect().select(['id', 'name']).execute();
  const roomNames = new Map(rooms.map(({ id, name }) => [id, name]));
  return (await presence.tablets(db, 'orgId', orgId))
    .map((tablet) => asDevice(tablet, roomNames.get(tablet.roomId) ?? '', clock.now()))
    .sort(
      (a, b) =>
        byName({ name: a.roomName }, { name: b.roomName }) ||
        byName({ name: a.label }, { name: b.label }),
    );
}

export async function findDevice({ db, clock, presence }: Context, orgId: string, id: string) {
  const [tablet] = await presence.tablets(db, 'id', id);
  const room =
    tablet && (await selectRooms(db, orgId).where('id', '=', tablet.roomId).executeTakeFirst());
  if (!room) throw notFound('tablet');
  return asDevice(tablet, room.name, clock.now());
}

export async function renameDevice(context: Context, orgId: string, id: string, label: string) {
  const device = await findDevice(context, orgId, id);
  await context.db.updateTable('devices').set({ label }).where('id', '=', id).execute();
  return { ...device, label };
}

/** The row stays, so that the log can still name the tablet. */
export async function unpairDevice(context: Context, orgId: string, id: string): Promise<void> {
  const { roomId } = await findDevice(context, orgId, id);
  await changeOwnRoom(context, orgId, roomId, ({ trx }) =>
    trx.updateTable('devices').set({ roomId: null }).where('id', '=', id).execute(),
  );
}
