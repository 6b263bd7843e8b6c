import {once} from 'node:events';
import net from 'node:net';

const endpointOf = url => {
  const {hostname, port} = new URL(url);
  return {host: hostname.replace(/[[\]]/g, ''), port: Number(port || 5432)};
};

/** A TCP proxy on loopback that can be made to fail. `targetUrl` is asked for each connection. */
export const startProxy = async targetUrl => {
  const sockets = new Set<net.Socket>();
  const stranded = new WeakSet();
  let state = 'open';

  const track = socket => {
    sockets.add(socket);
    return socket
      .setNoDelay()
      .on('error', () => {})
      .on('close', () => sockets.delete(socket));
  };
  const forward = (from, to) =>
    from.on('close', () => stranded.has(from) || to.destroySoon()).pipe(to);

  const server = net.createServer(caller => {
    track(caller);
    const url = targetUrl();
    if (state === 'silent') {
      caller.resume();
    } else if (state === 'refusing' || !url) {
      caller.resetAndDestroy();
    } else {
      const target = track(net.connect(endpointOf(url)));
      forward(caller, target);
      forward(target, caller);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const host = `127.0.0.1:${server.address().port}`;

  const drop = () => sockets.forEach(socket => socket.destroy());

  return {
    /** The same address, by way of the proxy. */
    inFrontOf: url => Object.assign(new URL(url), {host}).href,
    drop,
    refuse: () => {
      state = 'refusing';
      drop();
    },
    /** As in a failover: neither end of an open connection ever hears of it again. */
    blackHole: () => {
      state = 'silent';
      sockets.forEach(socket => stranded.add(socket.unpipe().resume()));
    },
    restore: () => (state = 'open'),
    stop: () => {
      drop();
      return once(server.close(), 'close');
    },
  };
};
