import { betweenNameWords, leadingTitles } from '@concierge/rules';
import { type Expression, sql } from 'kysely';
import { searchKeyOf } from '../../database/searchKey.ts';

/** A name as an array of words, without case, accents, punctuation and titles. */
export const nameWords = (name: Expression<unknown>) => sql<string[]>`string_to_array(regexp_replace(
  trim(regexp_replace(${searchKeyOf(name)}, ${betweenNameWords.source}, ' ', 'g')), ${leadingTitles.source}, ''
), ' ')`;

/** Whether two `nameWords` may be one person's: the first name is the same, and one's words are all in the other. */
export const mayBeOneName = (one: Expression<unknown>, other: Expression<unknown>) =>
  sql<boolean>`((${one})[1] = (${other})[1] and (${one} <@ ${other} or ${one} @> ${other}))`;
