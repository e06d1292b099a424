export { EntranceScreen as default } from '@concierge/features/account/screens/entrance';
