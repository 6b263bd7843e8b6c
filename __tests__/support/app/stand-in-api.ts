import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {text} from 'node:stream/consumers';

type Call = {route: string; query: Record<string, string>; body: any};

/** Keys read `GET /deck`. A value is the reply, a `Response`, or a function for either. */
export type Routes = Record<string, object | null | ((call: Call) => unknown)>;

/** As a reply, it has the server hang up. */
export const LOST_REPLY = Response.error();

const asResponse = (reply: unknown) => {
  if (reply instanceof Response) {
    return reply.clone();
  }
  return reply ? Response.json(reply) : new Response(null, {status: 204});
};

/** A real HTTP server with fixed answers, so the app's own client code runs. */
export const startStandInApi = async (routes: Routes) => {
  const calls: Call[] = [];

  const answer = async (call: Call) => {
    if (!(call.route in routes)) {
      return Response.json(
        {code: 'not_found', message: `No stand-in for ${call.route}`},
        {status: 404},
      );
    }
    const reply = routes[call.route];
    return asResponse(typeof reply === 'function' ? await reply(call) : reply);
  };

  const server = createServer(async (request, response) => {
    const {pathname, searchParams} = new URL(request.url!, 'http://localhost');
    const sent = await text(request).catch(() => '');
    const isJson = request.headers['content-type']?.includes('json');
    const call = {
      route: `${request.method} ${pathname}`,
      query: Object.fromEntries(searchParams),
      body: sent && isJson ? JSON.parse(sent) : sent,
    };
    calls.push(call);
    const reply = await answer(call);
    if (reply.type === 'error') {
      return response.destroy();
    }
    response.writeHead(reply.status, {
      'Content-Type': 'application/json',
      // After a long render, an idle connection would time out just as the next call takes it.
      Connection: 'close',
    });
    response.end(await reply.text());
  });
  server.on('upgrade', (_request, socket) => socket.destroy());
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    calls,
    stop: () => server.close().closeAllConnections(),
  };
};
