import swaggerUi from '@fastify/swagger-ui';
import type { Feature } from '../../context.ts';

/** The browsable API reference at `/docs`, and the OpenAPI document at `/docs/json`, from this server's own files. */
export const apiDocsPage: Feature = {
  async anyone(routes) {
    await routes.register(swaggerUi, {
      routePrefix: '/docs',
      staticCSP: true,
      theme: { title: 'Condominium Concierge API' },
      uiConfig: { layout: 'BaseLayout', defaultModelsExpandDepth: -1 },
    });
  },
};
