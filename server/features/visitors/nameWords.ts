import { betweenNameWords, leadingTitles } from '@concierge/rules';
import { type Expression, sql } from 'kysely';

/** A stored `searchKey` as an array of words, without punctuation and titles. */
export const nameWords = (key: Expression<unknown>) => sql<string[]>`string_to_array(regexp_replace(
  trim(regexp_replace(replace(${key}, '''', ''), ${betweenNameWords.source}, ' ', 'g')), ${leadingTitles.source}, ''
), ' ')`;

/** `mayBeOneName` for two `nameWords`, so that a report can compare a whole period's names in one query. */
export const mayBeOnePerson = (one: Expression<unknown>, other: Expression<unknown>) =>
  sql<boolean>`((${one})[1] = (${other})[1] and (${one} <@ ${other} or ${one} @> ${other}))`;
