export { TabBar as default } from '../../parts/tabBar';
