import { senderRoles, toastLength } from '@concierge/rules';
import { expect, test } from 'vitest';
import { alertWordings } from '../alertWordings.ts';

const params = { date: '2026-03-10', from: '2026-03-10', to: '2026-03-10' };
/** What a new alert's title depends on. */
const variants = senderRoles.flatMap((sender_role) => [false, true].map((again) => ({ sender_role, again })));

test.each(Object.entries(alertWordings))(
  "a new %s alert's title fits the toast that announces it",
  (_type, word) => {
    const titles = variants.flatMap((variant) => Object.values(word({ ...params, ...variant }).title));
    expect(titles.filter((title) => title.length > toastLength)).toEqual([]);
  },
);
