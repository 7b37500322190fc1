import { expect } from 'vitest';

/** The command failed, and said one line and nothing else. */
export function expectOneLine({ code, stdout, stderr }, words: RegExp) {
  expect(stderr).toMatch(words);
  expect({ code, stdout, lines: stderr.split('\n').length - 1 }).toEqual({
    code: 1,
    stdout: '',
    lines: 1,
  });
}
