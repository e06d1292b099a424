export { OccurrencesScreen as default } from '@concierge/features/occurrences/screens/occurrences';
