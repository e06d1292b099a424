import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { notFound } from './errors.ts';

/** Serves the app's web build under `/app/`. Any path that is not a file is one of the app's own routes. */
export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  app.get('/', { schema: { hide: true } }, (_request, reply) => reply.redirect('/app/'));
  await app.register(
    async (web) => {
      await web.register(fastifyStatic, {
        root,
        // The export keeps fonts under `.pnpm/`.
        dotfiles: 'allow',
        preCompressed: true,
        cacheControl: false,
        setHeaders: (reply, path) =>
          reply.header(
            'cache-control',
            /[0-9a-f]{32}/.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
          ),
      });
      web.setNotFoundHandler((request, reply) => {
        if (request.method !== 'GET' || /^\/app\/(_expo|assets)\//.test(request.url)) throw notFound();
        return reply.sendFile('index.html');
      });
    },
    { prefix: '/app' },
  );
}
