export { OccurrenceScreen as default } from '@concierge/features/occurrences/screens/occurrence';
