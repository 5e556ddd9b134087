import path from 'node:path'
import fastifyStatic from '@fastify/static'
import Fastify from 'fastify'

const server = Fastify()
server.register(fastifyStatic, { root: path.join(__dirname, 'web') })
server.get('/health', () => ({ ok: true }))
server.setNotFoundHandler((_, reply) => reply.sendFile('index.html'))
void server.listen({ port: Number(process.env.PORT ?? 8787), host: '127.0.0.1' }).then(console.log)
