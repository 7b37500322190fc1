import { startDavServer } from './dav-server';

/** Xandikos has no sign-in of its own. */
export const startXandikos = () =>
  startDavServer({
    command: 'xandikos',
    home: '/user/calendars/',
    username: '',
    password: '',
    args: (folder, port) => ['-d', folder, '--autocreate', '-l', '127.0.0.1', '-p', port],
  });
