import { z } from 'zod';
import { blankable, emailField, nameField, phoneField } from './fields.ts';

export const contactKinds = ['phone', 'email'] as const;
export type ContactKind = (typeof contactKinds)[number];

export const contactKind = (identifier: string): ContactKind =>
  identifier.includes('@') ? 'email' : 'phone';

/** An e-mail or phone is a way to sign in, so it can be added or replaced, and never removed. */
export const profileSchema = (saved: Record<ContactKind, string | null>) =>
  z.object({
    name: nameField,
    phone: saved.phone ? phoneField : blankable(phoneField),
    email: saved.email ? emailField : blankable(emailField),
  });
