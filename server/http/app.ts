import websocket from '@fastify/websocket';
import Fastify, { type FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { sql } from 'kysely';
import { z } from 'zod';
import { applyAdmission, refuseUnroutable } from '../admission/admission.ts';
import { socketOptions } from '../admission/frames.ts';
import { limits } from '../admission/limits.ts';
import { audiences, type Context } from '../context.ts';
import * as features from '../features/index.ts';
import { describeRoute, applyContract } from './contract.ts';
import { notFound, sendError } from './errors.ts';
import { createGuards } from './guards.ts';
import { limitRepeats, logSerializers, type LogStream } from './logging.ts';
import { closeSockets, drainOnClose } from './shutdown.ts';
import { transportGuard, type Transport } from './transport.ts';
import { serveWebApp } from './webApp.ts';

export interface HttpOptions extends Transport {
  /** The folder of the app's web build. */
  webRoot?: string;
  /** Where log lines go; standard error by default. */
  logStream?: LogStream;
}

export async function buildApp(context: Context, options: HttpOptions = {}): Promise<FastifyInstance> {
  const app = Fastify({
    logger: {
      level: 'warn',
      serializers: logSerializers,
      stream: limitRepeats(options.logStream ?? process.stderr),
    },
    bodyLimit: limits.smallBodyBytes,
    requestTimeout: 120_000,
    frameworkErrors: refuseUnroutable,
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
  await app.register(websocket, { options: socketOptions, preClose: closeSockets });
  const refusePlainHttp = transportGuard(options);
  applyAdmission(app, {
    isBehindProxy: options.proxies !== undefined,
    async identify(request) {
      refusePlainHttp?.(request);
      await request.routeOptions.config.guard?.(request);
    },
  });

  const health = {
    operationId: 'checkHealth',
    summary: 'Answers 200 while the database does',
    response: { 200: z.object({ status: z.literal('ok') }) },
  };
  app.get('/health', { schema: describeRoute(health, 'health', 'anyone') }, async () => {
    await sql`select 1`.execute(context.db);
    return { status: 'ok' };
  });

  const urgentContext = { ...context, db: context.urgentDb };
  const [guards, urgentGuards] = [createGuards(context), createGuards(urgentContext)];
  for (const [name, feature] of Object.entries(features))
    for (const audience of audiences) {
      const addRoutes = feature[audience];
      if (!addRoutes) continue;
      await app.register(
        async (routes) => {
          routes.addHook('onRoute', (route) => {
            route.schema = describeRoute(route.schema, name, audience);
            route.config = feature.urgent
              ? { lane: 'urgent', ...route.config, guard: urgentGuards[audience] }
              : { ...route.config, guard: guards[audience] };
          });
          await addRoutes(
            routes.withTypeProvider<ZodTypeProvider>(),
            feature.urgent ? urgentContext : context,
          );
        },
        { prefix: audience === 'provider' || audience === 'gate' ? '/provider' : '' },
      );
    }

  if (options.webRoot) await serveWebApp(app, options.webRoot);
  return app;
}
