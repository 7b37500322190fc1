import {
  addedRooms,
  calendarLink,
  calendarStatus,
  groupwareRoomList,
  previewQuery,
  previewReply,
  previewRequest,
} from '@doorplate/core';
import {
  addGroupwareRooms,
  listGroupwareRooms,
  previewCalendar,
} from '../services/calendar/browse';
import { linkCalendar, syncNow, unlinkCalendar } from '../services/calendar/link';
import { calendarStatusOf } from '../services/calendar/status';
import type { Routes } from './route-plugin';

const tags = ['Calendar'];
const response = { 200: calendarStatus };

export const calendarRoutes: Routes = async (app, { context }) => {
  const statusAfter = (orgId: string, work: Promise<void>) =>
    work.then(() => calendarStatusOf(context, orgId));

  app.get('/calendar', {
    schema: { tags, summary: 'Read the state of the calendar link', response },
    handler: ({ admin }) => calendarStatusOf(context, admin.orgId),
  });

  app.put('/calendar', {
    schema: {
      tags,
      summary: 'Test a link to the groupware, and save it',
      body: calendarLink,
      response,
    },
    handler: ({ admin: { orgId }, body }) => statusAfter(orgId, linkCalendar(context, orgId, body)),
  });

  app.delete('/calendar', {
    schema: { tags, summary: 'Unlink the groupware', response },
    handler: ({ admin: { orgId } }) => statusAfter(orgId, unlinkCalendar(context, orgId)),
  });

  app.post('/calendar/sync', {
    schema: { tags, summary: 'Try all pending writes, then import every room', response },
    handler: ({ admin: { orgId } }) => statusAfter(orgId, syncNow(context, orgId)),
  });

  app.get('/calendar/resources', {
    schema: { tags, summary: "List the groupware's rooms", response: { 200: groupwareRoomList } },
    handler: async ({ admin }) => ({ resources: await listGroupwareRooms(context, admin.orgId) }),
  });

  app.post('/calendar/rooms', {
    schema: {
      tags,
      summary: "Add all the groupware's rooms that are not yet here",
      response: { 200: addedRooms },
    },
    handler: async ({ admin }) => ({ rooms: await addGroupwareRooms(context, admin.orgId) }),
  });

  app.get('/calendar/preview', {
    schema: {
      tags,
      summary: "Read a calendar's bookings live, storing nothing",
      querystring: previewQuery,
      response: { 200: previewReply },
    },
    handler: ({ admin, query }) => previewCalendar(context, admin.orgId, query),
  });

  app.post('/calendar/preview', {
    schema: {
      tags,
      summary: "Read a calendar's bookings live with a room's own sign-in, storing nothing",
      body: previewRequest,
      response: { 200: previewReply },
    },
    handler: ({ admin, body }) => previewCalendar(context, admin.orgId, body),
  });
};
