import type { ProviderName } from '@doorplate/core';
import type { TextControlProps } from '../forms/controls';

interface Provider {
  label: string;
  about: string;
  fields: TextControlProps[];
  /** What a room's calendar resource id is with this provider. */
  resourceHint: string;
  listsRooms: boolean;
}

export const PROVIDERS: Record<ProviderName, Provider> = {
  microsoft: {
    label: 'Microsoft 365',
    about:
      'Register an application in Microsoft Entra with Calendars.ReadWrite for the rooms, and Place.Read.All to list them.',
    fields: [
      { name: 'tenantId', label: 'Tenant id', kind: 'exact' },
      { name: 'clientId', label: 'Application id', kind: 'exact' },
      {
        name: 'clientSecret',
        label: 'Client secret',
        kind: 'newPassword',
        hint: 'The secret’s value, not its id.',
      },
    ],
    resourceHint: 'The room’s e-mail address.',
    listsRooms: true,
  },
  google: {
    label: 'Google Workspace',
    about:
      'Create a service account, and share each room’s calendar with it so that it can make changes to events.',
    fields: [
      {
        name: 'serviceAccountKey',
        label: 'Service account key',
        kind: 'exact',
        multiline: true,
        style: { height: 112, textAlignVertical: 'top' },
        hint: 'Paste the whole JSON key file.',
      },
      {
        name: 'impersonate',
        label: 'Act as',
        kind: 'email',
        autoComplete: 'off',
        hint: 'Optional. An administrator’s address, with domain-wide delegation, to list the rooms.',
      },
    ],
    resourceHint: 'The room calendar’s address.',
    listsRooms: true,
  },
  caldav: {
    label: 'CalDAV',
    about: 'For Nextcloud, SOGo, Radicale and other CalDAV servers.',
    fields: [
      {
        name: 'url',
        label: 'Server address',
        kind: 'address',
        placeholder: 'https://cloud.example.com/remote.php/dav',
      },
      { name: 'username', label: 'User name', kind: 'exact', autoComplete: 'off' },
      {
        name: 'password',
        label: 'Password',
        kind: 'newPassword',
        hint: 'Use an app password if the server offers them.',
      },
    ],
    resourceHint: 'The address of the room’s calendar.',
    listsRooms: true,
  },
  ics: {
    label: 'Published feed',
    about:
      'Each room gets the address of its own iCalendar feed. A feed is read-only, so what is done at a door stays in Doorplate.',
    fields: [],
    resourceHint: 'The address of the room’s feed, starting with https:// or webcal://.',
    listsRooms: false,
  },
  records: {
    label: 'Other groupware',
    about: 'For a service of your own that serves booking records as JSON.',
    fields: [
      {
        name: 'url',
        label: 'Service address',
        kind: 'address',
        placeholder: 'https://groupware.example.com/doorplate',
      },
      {
        name: 'token',
        label: 'Token',
        kind: 'newPassword',
        hint: 'Optional. It is sent as a bearer token.',
      },
    ],
    resourceHint: 'The resourceId in this room’s records.',
    listsRooms: false,
  },
};
