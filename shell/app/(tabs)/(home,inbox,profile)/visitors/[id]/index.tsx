export { VisitorScreen as default } from '@concierge/features/visitors/screens/visitor';
