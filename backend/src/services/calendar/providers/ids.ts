import { createHash } from 'node:crypto';

const ID_LIMIT = 200;

export const digest = (content: string | Uint8Array): string =>
  createHash('sha256').update(content).digest('base64url');

/** The groupware's id, or its digest where a database could not hold or index it as it is. */
export const storableId = (id: string): string =>
  id.length <= ID_LIMIT && !/[\p{Cc}\p{Cs}]/u.test(id) ? id : `sha256-${digest(id)}`;
