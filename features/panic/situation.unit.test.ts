import { hourMs, minuteMs } from '@concierge/rules';
import { situationOf } from './situation';

const start = Date.parse('2026-03-10T12:00:00Z');

/** What can become of an alarm. `seen` means that an operator has taken it, or another that covers it. */
const fates = {
  waiting: { status: 'sent', seen: false },
  covered: { status: 'sent', seen: true },
  taken: { status: 'acknowledged', seen: true },
  done: { status: 'closed', seen: true },
  dropped: { status: 'closed', seen: false },
};

/**
 * The resident raised these alarms a minute apart, and a minute later made an attempt that did not reach the server.
 * The phone's clock is `skewMs` ahead, and `afterMs` have passed since the last of it.
 */
function tell(history, { phase, connected = true, afterMs = 10_000, skewMs = 0 } = {}) {
  const onPhone = (minute) => start + minute * minuteMs + skewMs;
  const alarms = history.map((fate, minute) => {
    const { status, seen } = fates[fate];
    const at = (ms) => new Date(start + minute * minuteMs + ms).toISOString();
    return {
      id: fate,
      idempotency_key: `press ${minute}`,
      status,
      created_at: at(0),
      answered_at: seen ? at(5_000) : null,
      closed_at: status === 'closed' ? at(6_000) : null,
      heardAt: onPhone(minute),
    };
  });
  const last = phase ? history.length : history.length - 1;
  const pressedAt = onPhone(last);
  const attempt = { key: `press ${last}`, pressedAt, phase: phase ?? 'stored', until: pressedAt + 20_000 };
  return situationOf({ alarms: alarms.reverse(), attempt, connected, now: pressedAt + afterMs });
}

const names = Object.keys(fates);
const longer = (histories) => histories.flatMap((history) => names.map((fate) => [...history, fate]));
const histories = [[], ...longer([[]]), ...longer(longer([[]])), ...longer(longer(longer([[]])))];

const combinations = histories.flatMap((history) =>
  [undefined, 'sending', 'retrying', 'failed', 'limited'].flatMap((phase) =>
    [true, false].flatMap((connected) =>
      [10_000, 40_000].flatMap((afterMs) =>
        [0, -hourMs, hourMs].map((skewMs) => {
          const given = { phase, connected, afterMs, skewMs };
          return { history, ...given, ...tell(history, given) };
        }),
      ),
    ),
  ),
);

const isUnsent = ({ phase }) => ['sending', 'retrying', 'failed'].includes(phase);
const waits = ({ history }) => history.includes('waiting');
const hasOpen = ({ history }) => history.some((fate) => fates[fate].status !== 'closed');
const says =
  (...stages) =>
  ({ stage }) =>
    stages.includes(stage);

test.each([
  ['an attempt that did not arrive is what is told', isUnsent, (c) => c.stage === c.phase],
  ['an open alarm is never passed over', hasOpen, (c) => c.stage && c.stage !== 'closed'],
  ['an alarm that nobody has seen is never called seen', waits, (c) => c.stage !== 'acknowledged'],
  [
    '"waiting" and "nobody" need a connection and such an alarm',
    says('sent', 'unanswered'),
    (c) => c.connected && waits(c),
  ],
  [
    'offline, a waiting alarm has no known answer',
    (c) => waits(c) && !isUnsent(c) && !c.connected,
    says('unknown'),
  ],
  [
    'after 30 seconds it is unanswered',
    (c) => waits(c) && !isUnsent(c) && c.connected && c.afterMs > 30_000,
    says('unanswered'),
  ],
  [
    'until then it is sent',
    (c) => c.history.at(-1) === 'waiting' && !c.phase && c.connected && c.afterMs < 30_000,
    says('sent'),
  ],
  ['help that is on its way is told', (c) => hasOpen(c) && !waits(c) && !isUnsent(c), says('acknowledged')],
  ['the end is told', (c) => c.history.length > 0 && !hasOpen(c) && !c.phase, says('closed')],
  ['a press that came too soon gives the wait', (c) => c.phase === 'limited', (c) => c.waitUntil],
])('in every combination, %s', (_rule, applies, holds) => {
  const cases = combinations.filter(applies);
  expect(cases.length).toBeGreaterThan(0);
  expect(cases.find((each) => !holds(each))).toBeUndefined();
});

test.each([
  [['done'], undefined, 6 * minuteMs, undefined],
  [['taken'], undefined, 5 * hourMs, 'acknowledged'],
  [['taken'], undefined, 7 * hourMs, undefined],
  [[], 'limited', 6 * minuteMs, undefined],
  [['taken'], 'failed', 72 * hourMs, 'failed'],
])('%j and an attempt that is %s, %i ms on, is %s', (history, phase, afterMs, stage) => {
  expect(tell(history, { phase, afterMs })?.stage).toBe(stage);
});

test.each([
  ['it turns out to be stored', 'mine'],
  ['a later alarm goes from another device', 'other'],
])('"not sent" ends when %s', (_name, idempotency_key) => {
  const now = start + 2 * minuteMs;
  const alarms = [{ idempotency_key, status: 'sent', created_at: new Date(now).toISOString(), heardAt: now }];
  const attempt = { key: 'mine', pressedAt: start, phase: 'failed' };
  expect(situationOf({ alarms, attempt, connected: true, now }).stage).toBe('sent');
});
