import { z } from 'zod';
import type { Feature } from '../../context.ts';
import { ApiError } from '../../http/errors.ts';

const notInFolder = () =>
  new ApiError(409, 'backup_unavailable', {
    pt: 'Este servidor não usa uma pasta de dados. No PostgreSQL, faça a cópia com pg_dump.',
    en: 'This server has no data folder. On PostgreSQL, back up with pg_dump.',
  });

const alreadyRunning = () =>
  new ApiError(409, 'backup_running', {
    pt: 'Outra cópia está em andamento. Aguarde o fim dela.',
    en: 'Another backup is running. Wait for it to end.',
  });

export const backup: Feature = {
  provider(routes, { backUp }) {
    const archive = { content: { 'application/gzip': { schema: z.unknown().meta({ format: 'binary' }) } } };
    routes.get(
      '/backup',
      {
        exposeHeadRoute: false,
        schema: {
          operationId: 'downloadBackup',
          summary: 'The embedded database, photos included, for `concierge restore`',
          response: { 200: { description: 'A `.tar.gz` file', ...archive } },
        },
      },
      (_request, reply) => {
        if (!backUp) throw notInFolder();
        const stream = backUp();
        if (!stream) throw alreadyRunning();
        return reply.type('application/gzip').send(stream);
      },
    );
  },
};
