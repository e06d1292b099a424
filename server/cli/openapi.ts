import { EventEmitter } from 'node:events';
import type { Context } from '../context.ts';
import { buildApp } from '../http/app.ts';

// Describing the routes runs none of them, so it needs no database.
const app = await buildApp({ events: new EventEmitter() } as Context);
await app.ready();
console.log(JSON.stringify(app.swagger(), null, 2));
