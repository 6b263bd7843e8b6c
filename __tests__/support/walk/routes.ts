import {newMessage} from '@vairolar/core/api/messages/chat';
import {connect, urlOf} from '../server/socket';
import {openWorld} from '../server/world';

// An event that is missing here is still listed, and fails as never reached.
const EVENT_SCHEMAS = {'message.send': newMessage};
const SOCKET_IO_EVENTS = ['error', 'disconnect', 'disconnecting'];

export const OPERATOR = 'operadora@example.com';

const eventsOf = async world => {
  const {socket} = await connect(await urlOf(world), await world.signIn());
  const names = world.ctx.io.sockets.sockets.get(socket.id).eventNames();
  socket.disconnect();
  return names
    .filter(name => !SOCKET_IO_EVENTS.includes(name))
    .map(url => ({
      method: 'EVENT',
      url,
      config: {endpoint: EVENT_SCHEMAS[url] && {body: EVENT_SCHEMAS[url]}},
    }));
};

/**
 * A listening world whose `routes` are all that its server registered, pages
 * and socket events included, each as `{name, method, url, access, endpoint}`.
 */
export const openWalkedWorld = async (env = {}) => {
  const registered = [];
  const world = await openWorld({
    env: {OPERATOR_EMAILS: OPERATOR, ACCOUNT_RATE_LIMIT: '1000000', ...env},
    beforeReady: app => app.addHook('onRoute', route => registered.push(route)),
  });
  // Read only now, since a plugin's own hook may still change a route's config.
  const routes = [...registered, ...(await eventsOf(world))].flatMap(
    ({method: methods, url, config}) =>
      [methods]
        .flat()
        .filter(method => method !== 'HEAD')
        .map(method => ({name: `${method} ${url}`, method, url, ...config})),
  );
  return {...world, routes};
};

export const isRead = route => route.method === 'GET';
export const isEvent = route => route.method === 'EVENT';
