export { StatementScreen as default } from '@concierge/features/reports/screens/statement';
