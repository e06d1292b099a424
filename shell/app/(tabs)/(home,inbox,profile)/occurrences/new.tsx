export { NewOccurrenceScreen as default } from '@concierge/features/occurrences/screens/newOccurrence';
