import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { startDavServer } from './dav-server';

const account = { username: 'rooms', password: 'open-sesame' };

/** Signs in to Radicale too, and may see none of the first account's calendars. */
export const otherRadicaleAccount = { username: 'visitor', password: 'pässword:2' };

export const startRadicale = () =>
  startDavServer({
    ...account,
    command: 'radicale',
    home: `/${account.username}/`,
    args(folder, port) {
      const users = path.join(folder, 'users');
      const config = path.join(folder, 'config');
      const accounts = [account, otherRadicaleAccount];
      writeFileSync(users, accounts.map((each) => `${each.username}:${each.password}\n`).join(''));
      writeFileSync(
        config,
        `[server]\nhosts = 127.0.0.1:${port}\n` +
          `[auth]\ntype = htpasswd\nhtpasswd_filename = ${users}\nhtpasswd_encryption = plain\ndelay = 0\n` +
          '[rights]\ntype = owner_only\n' +
          `[storage]\nfilesystem_folder = ${path.join(folder, 'collections')}\n`,
      );
      return ['--config', config];
    },
  });
