import type { z } from 'zod';

export const languages = ['pt', 'en'] as const;
export type Language = (typeof languages)[number];

/** One sentence in both languages. */
export type Wording = Record<Language, string>;

/** About how many characters fit on the one line of an iPhone's toast. */
export const toastLength = 26;

/** The first of our languages among locale tags or in an `Accept-Language` header; Portuguese otherwise. */
export function pickLanguage(tags: string | undefined): Language {
  return /\b(pt|en)\b/i.exec(tags ?? '')?.[1]?.toLowerCase() === 'en' ? 'en' : 'pt';
}

/** Options for a zod `refine`, so that the form and the server explain the failure in the same words. */
export function problem(wording: Wording, field?: string) {
  return { params: wording, ...(field ? { path: [field] } : {}) };
}

const required: Wording = { pt: 'Preencha este campo.', en: 'Fill in this field.' };
const unreadable: Wording = { pt: 'Valor inválido.', en: 'This value is not valid.' };
const wrongType: Record<string, Wording> = {
  string: { pt: 'Use um texto.', en: 'Use a string.' },
  number: { pt: 'Use um número.', en: 'Use a number.' },
  boolean: { pt: 'Use true ou false.', en: 'Use true or false.' },
};

/** Explains a zod issue to a person. Parse with `reportInput`, which tells a missing value from a wrong one. */
export function explainIssue(issue: z.core.$ZodIssue): Wording {
  switch (issue.code) {
    case 'custom':
      return (issue.params as Wording | undefined) ?? unreadable;
    case 'invalid_type':
      return issue.input == null ? required : (wrongType[issue.expected] ?? unreadable);
    case 'invalid_union': {
      const ofFirstChoice = issue.errors[0]?.[0];
      return ofFirstChoice ? explainIssue(ofFirstChoice) : unreadable;
    }
    case 'invalid_value':
      return {
        pt: `Use um destes: ${issue.values.join(', ')}.`,
        en: `Use one of: ${issue.values.join(', ')}.`,
      };
    case 'too_small': {
      const least = issue.minimum;
      if (issue.origin !== 'string') return { pt: `O mínimo é ${least}.`, en: `The minimum is ${least}.` };
      if (issue.input === '' || least === 1) return required;
      return { pt: `Use pelo menos ${least} caracteres.`, en: `Use at least ${least} characters.` };
    }
    case 'too_big': {
      const most = issue.maximum;
      if (issue.origin !== 'string') return { pt: `O máximo é ${most}.`, en: `The maximum is ${most}.` };
      return { pt: `Use no máximo ${most} caracteres.`, en: `Use at most ${most} characters.` };
    }
    case 'unrecognized_keys':
      return { pt: 'Este campo não existe.', en: 'There is no such field.' };
    default:
      return unreadable;
  }
}

/** The first problem of each field, keyed by the field's path. */
export function explainFields(issues: readonly z.core.$ZodIssue[]): Record<string, Wording> {
  const fields: Record<string, Wording> = {};
  for (const issue of issues) {
    const paths =
      issue.code === 'unrecognized_keys' ? issue.keys.map((key) => [...issue.path, key]) : [issue.path];
    for (const path of paths) fields[path.join('.') || 'body'] ??= explainIssue(issue);
  }
  return fields;
}
