import { describe } from 'vitest';
import { startRadicale } from '../support/groupware/radicale';
import { startXandikos } from '../support/groupware/xandikos';
import { readContract } from './read-contract';
import { withRoom } from './support';
import { groupwareContract, writeContract } from './write-contract';

describe.each([
  ['Radicale', startRadicale],
  ['Xandikos', startXandikos],
])('caldav on %s', (_name, start) => {
  const at = withRoom(start);
  readContract(at);
  writeContract(at);
  groupwareContract(at);
});
