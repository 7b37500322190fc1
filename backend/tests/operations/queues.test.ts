import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { Background } from '../../src/lib/background';
import { Batcher } from '../../src/lib/batcher';
import { Turns } from '../../src/lib/turns';

test('items that arrive during a run share the next, even after a failure', async () => {
  const batcher = new Batcher(async (items: string[]) => {
    if (items.includes('bad')) throw new Error('Refused');
    return items;
  });
  expect(await Promise.allSettled(['bad', 'b', 'c'].map((item) => batcher.add(item)))).toEqual([
    { status: 'rejected', reason: new Error('Refused') },
    { status: 'fulfilled', value: ['b', 'c'] },
    { status: 'fulfilled', value: ['b', 'c'] },
  ]);
});

test("a task waits for its own key's, failed or not, and for no other", async () => {
  const turns = new Turns();
  const order = [];
  const first = turns.take('birch', async () => {
    await setImmediate();
    order.push('first');
    throw new Error('Refused');
  });
  const second = turns.take('birch', async () => order.push('second'));
  const other = turns.take('alder', async () => order.push('other'));
  await Promise.allSettled([first, second, other]);
  expect(order).toEqual(['other', 'first', 'second']);
});

test('a long job gets its turns in a process that is never idle', async () => {
  const background = new Background(() => {});
  let turnsTaken = 0;
  for (let step = 0; step < 3; step++) void background.nextTurn().then(() => turnsTaken++);
  const giveUpAt = Date.now() + 30_000;
  while (turnsTaken < 3 && Date.now() < giveUpAt) await setImmediate();
  expect(turnsTaken).toBe(3);
});
