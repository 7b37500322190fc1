import { z } from 'zod';
import { id, instant, line, typedCode } from './fields';

/** No character that could be misread as another. */
export const PAIRING_ALPHABET = 'ACDEFHJKMNPQRTWXY34679';
export const PAIRING_CODE_LENGTH = 6;

const codeError = 'Enter the 6 characters that the tablet shows';
const pairingCode = typedCode(codeError)
  .overwrite((code) => code.replace(/[\s-]/g, '').toUpperCase())
  .regex(/^[A-Z0-9]{6}$/, codeError);

export const appVersion = line('a version', 0, 40);

export const pairStartRequest = z.object({ appVersion: appVersion.default('') });
export const pairStartReply = z.object({
  code: z.string(),
  expiresAt: instant,
  pollToken: z.string(),
  serverTime: instant,
});
export type PairStartReply = z.output<typeof pairStartReply>;

export const pairRequest = z.object({ code: pairingCode });

export const pairStatusReply = z.discriminatedUnion('status', [
  z.object({ status: z.enum(['waiting', 'expired']) }),
  z.object({ status: z.literal('paired'), deviceSecret: z.string() }),
]);
export type PairStatusReply = z.output<typeof pairStatusReply>;

export const deviceChange = z.object({ label: line('a name', 1, 60) });

export const device = deviceChange.extend({
  id,
  roomId: id,
  roomName: z.string(),
  lastSeenAt: instant,
  appVersion: z.string(),
  online: z.boolean(),
  /** Null until the tablet has said. */
  canSound: z.boolean().nullable(),
});
export type Device = z.output<typeof device>;

export const deviceList = z.object({ devices: z.array(device) });
