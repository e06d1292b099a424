export { NotFoundScreen as default } from '../parts/deadEnds';
