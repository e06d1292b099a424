import websocket from '@fastify/websocket';
import Fastify, { type FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { sql } from 'kysely';
import { z } from 'zod';
import { audiences, type Context } from '../context.ts';
import * as features from '../features/index.ts';
import { describeRoute, applyContract } from './contract.ts';
import { notFound, sendError } from './errors.ts';
import { createGuards } from './guards.ts';
import { logSerializers } from './logging.ts';
import { closeSockets, drainOnClose } from './shutdown.ts';
import { refusePlainHttp, type Transport } from './transport.ts';
import { serveWebApp } from './webApp.ts';

export interface HttpOptions extends Transport {
  /** The folder of the app's web build. */
  webRoot?: string;
  /** Where log lines go; standard error by default. */
  logStream?: { write(line: string): void };
}

export async function buildApp(context: Context, options: HttpOptions = {}): Promise<FastifyInstance> {
  const app = Fastify({
    logger: { level: 'warn', serializers: logSerializers, stream: options.logStream ?? process.stderr },
    bodyLimit: 64 * 1024,
    requestTimeout: 120_000,
    frameworkErrors: sendError,
    return503OnClosing: false,
    https: options.tls ?? null,
    trustProxy: options.proxies,
  });
  drainOnClose(app);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw notFound();
  });
  app.decorateRequest('session');
  app.decorateRequest('resident');
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers({
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
      'x-frame-options': 'DENY',
    });
    done();
  });
  await applyContract(app);
  await app.register(websocket, { options: { maxPayload: 1024 }, preClose: closeSockets });
  refusePlainHttp(app, options);

  const health = {
    operationId: 'checkHealth',
    summary: 'Answers 200 while the database does',
    response: { 200: z.object({ status: z.literal('ok') }) },
  };
  app.get('/health', { schema: describeRoute(health, 'health', 'anyone') }, async () => {
    await sql`select 1`.execute(context.db);
    return { status: 'ok' };
  });

  const guards = createGuards(context);
  for (const [name, feature] of Object.entries(features))
    for (const audience of audiences) {
      const addRoutes = feature[audience];
      if (!addRoutes) continue;
      await app.register(
        async (routes) => {
          routes.addHook('onRoute', (route) => {
            route.schema = describeRoute(route.schema, name, audience);
          });
          routes.addHook('onRequest', async (request) => {
            await guards[audience](request);
          });
          await addRoutes(routes.withTypeProvider<ZodTypeProvider>(), context);
        },
        { prefix: audience === 'provider' || audience === 'gate' ? '/provider' : '' },
      );
    }

  if (options.webRoot) await serveWebApp(app, options.webRoot);
  return app;
}
