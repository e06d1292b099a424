export { VisitorsScreen as default } from '@concierge/features/visitors/screens/visitors';
