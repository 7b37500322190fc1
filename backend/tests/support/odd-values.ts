import fc from 'fast-check';

/** Set FUZZ_SEED and FUZZ_RUNS to look further. */
export const SEED = Number(process.env.FUZZ_SEED ?? 1);

export const fuzzRuns = (share = 1) => ({
  seed: SEED,
  numRuns: Math.ceil(share * Number(process.env.FUZZ_RUNS ?? 100)),
  // A server's state moves on with each run, so a failure cannot be replayed smaller.
  endOnFailure: true,
});

export const oddText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.constantFrom(
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    'a\udfffb',
    '\r\nX: y',
    '😀'.repeat(30),
    '.',
    '..',
  ),
  fc.constantFrom("'; drop table rooms; --", '%_\\', '${x}', '__proto__', 'constructor', '=1+1'),
  fc
    .tuple(
      fc.constantFrom('x', ' ', '9', 'é', 'a@', 'a.'),
      fc.constantFrom(61, 199, 999, 5000, 70_000),
    )
    .map(([unit, count]) => unit.repeat(count)),
);

export const ODD_DATES = [
  ...['0000-01-01', '0001-01-01', '0099-06-15', '1883-11-18', '1969-12-31', '1970-01-01'],
  ...['2027-02-30', '2027-03-04', '2027-03-05', '2038-01-19', '9999-12-30', '9999-12-31'],
];
const oddDate = fc.constantFrom(...ODD_DATES);
export const oddInstant = fc
  .tuple(
    oddDate,
    fc.constantFrom('00:00:00', '10:30:00.0001', '23:59:59.999', '24:00:00'),
    fc.constantFrom('Z', '+23:59', '-23:59'),
  )
  .map(([date, time, offset]) => `${date}T${time}${offset}`);

const oddNumber = fc.oneof(
  fc.constantFrom(-1, 0, 0.5, 1, 2 ** 31, 2 ** 53, 2 ** 63, 1e308, -1e308, 5e-324),
  fc.integer({ min: 0, max: 60 }),
);

export const oddValue = fc.oneof(
  oddText,
  oddText,
  oddNumber,
  oddDate,
  oddInstant,
  fc.uuid(),
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom(
    null,
    true,
    false,
    'Pacific/Kiritimati',
    'Etc/GMT+12',
    '+23:59',
    '00:00',
    '24:00',
  ),
  fc.record({ username: oddText, password: oddText }),
);
