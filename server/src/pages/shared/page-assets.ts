import path from 'node:path';
import staticFiles from '@fastify/static';
import type {FastifyInstance} from 'fastify';
import palette from '@vairolar/core/palette.json';

const variables = (colors: Record<string, string>) =>
  `:root{${Object.entries(colors)
    .map(([name, color]) => `--${name}:${color}`)
    .join(';')}}`;

export const pageAssets = async (app: FastifyInstance) => {
  app.addHook('onRoute', route => {
    route.config = {...route.config, access: 'public'};
  });
  await app.register(staticFiles, {
    root: path.join(import.meta.dirname, '../../../assets'),
    prefix: '/assets/',
    maxAge: '1h',
  });
  app.get('/palette.css', (_, reply) =>
    reply
      .type('text/css')
      .header('cache-control', 'public, max-age=3600')
      .send(
        `${variables(palette.light)}@media(prefers-color-scheme:dark){${variables(palette.dark)}}`,
      ),
  );
};
