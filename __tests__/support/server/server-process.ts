import {launchServer} from '../../../dev/launch-server';

/** A server in a process of its own, on the world's database. Its clock is the machine's. */
export const startServerProcess = ({settings}) =>
  launchServer(
    {DATABASE_URL: settings.DATABASE_URL, PORT: '0', DEMO_DATA: 'off'},
    () => {},
  );
