export { ReportsScreen as default } from '@concierge/features/reports/screens/reports';
