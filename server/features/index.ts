export { signIn } from './signIn/index.ts';
export { account } from './account/index.ts';
export { buildings } from './buildings/index.ts';
export { alerts } from './alerts/index.ts';
export { remotes } from './remotes/index.ts';
export { sockets } from './sockets/index.ts';
export { photos } from './photos/index.ts';
