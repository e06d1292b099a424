export { EntriesScreen as default } from '@concierge/features/entries/screens/entries';
