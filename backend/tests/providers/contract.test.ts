import { describe } from 'vitest';
import { startGoogleGroupware } from '../support/groupware/google';
import { startIcsGroupware } from '../support/groupware/ics';
import { startMicrosoftGroupware } from '../support/groupware/microsoft';
import { startRecordsGroupware } from '../support/groupware/records';
import { readContract } from './read-contract';
import { withRoom } from './support';
import { groupwareContract, writeContract } from './write-contract';

describe('ics', () => readContract(withRoom(startIcsGroupware)));

describe('records', () => {
  const at = withRoom(() => startRecordsGroupware({ token: 'secret' }));
  readContract(at);
  writeContract(at);
});

// Each runs twice, with the points that its maker leaves open going one way and then the other.
describe.each([
  ['microsoft', startMicrosoftGroupware, {}],
  [
    'microsoft',
    startMicrosoftGroupware,
    { declinedLingers: true, repeatedCreateFails: true, roomListHasNextLink: true },
  ],
  ['google', startGoogleGroupware, {}],
  [
    'google',
    startGoogleGroupware,
    {
      declinedIsListed: false,
      decliningNeedsDelegation: true,
      repeatedCreateFails: false,
      roomListNeedsAdmin: false,
    },
  ],
])('%s, run %#', (_name, start, behaviour) => {
  const at = withRoom(() => start(behaviour));
  readContract(at);
  writeContract(at);
  groupwareContract(at);
});

describe('microsoft, ignoring If-Match', () => {
  writeContract(withRoom(() => startMicrosoftGroupware({ checksIfMatch: false })));
});
