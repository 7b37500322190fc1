import { fingerprint } from '../../../lib/secrets';

const ID_LIMIT = 200;

/** The groupware's id, or its fingerprint where a database could not hold or index it as it is. */
export const storableId = (id: string): string =>
  id.length <= ID_LIMIT && !/[\p{Cc}\p{Cs}]/u.test(id) ? id : `sha256-${fingerprint(id)}`;
