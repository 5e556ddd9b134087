import fastifyStatic from '@fastify/static'
import type { FastifyInstance } from 'fastify'

const HASHED_NAME = /[.-][0-9a-f]{32}\./

/** Serves the web build, if there is one, with its page for every route of the app. */
export async function addWebApp(server: FastifyInstance, webDir: string | undefined): Promise<void> {
  if (webDir) {
    await server.register(fastifyStatic, {
      root: webDir,
      preCompressed: true,
      cacheControl: false,
      setHeaders: (reply, file) =>
        reply.header(
          'cache-control',
          HASHED_NAME.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache',
        ),
    })
  }
  server.setNotFoundHandler((request, reply) => {
    const wantsPage = request.method === 'GET' && request.headers.accept?.includes('text/html')
    if (webDir && wantsPage) return reply.sendFile('index.html')
    return reply.code(404).send({ error: 'not_found', message: 'Not found' })
  })
}
