import {
  doneReply,
  doorEvent,
  freeRoomList,
  pollQuery,
  pollReply,
  snapshot,
} from '@doorplate/core';
import type { FastifyReply } from 'fastify';
import { TABLET } from '../middleware/guards';
import { unpairDevice } from '../services/devices';
import { recordDoorEvent, syncForTablet } from '../services/kiosk/events';
import { answerPoll } from '../services/kiosk/poll';
import { listFreeRooms } from '../services/room-states';
import { DONE, type Routes } from './route-plugin';

const tags = ['Tablet'];

/** Snapshots are cached as JSON, which Fastify sends as it is. */
const sendJson = (reply: FastifyReply, json: Buffer) =>
  reply.type('application/json; charset=utf-8').send(json);

export const kioskRoutes: Routes = async (app, { context }) => {
  app.get('/kiosk/bookings', {
    config: TABLET,
    // Asking for bookings can release a no-show, which a HEAD must not.
    exposeHeadRoute: false,
    schema: {
      tags,
      summary: "Get the room's snapshot, or wait for it to change",
      querystring: pollQuery,
      response: { 200: pollReply },
    },
    handler: async ({ tablet, query }, reply) =>
      sendJson(reply, await answerPoll(context, tablet, query)),
  });

  app.post('/kiosk/events', {
    config: TABLET,
    schema: {
      tags,
      summary: 'Record what happened at the door. A repeat is harmless',
      body: doorEvent,
      response: { 200: snapshot },
    },
    handler: async ({ tablet, body }, reply) =>
      sendJson(reply, await recordDoorEvent(context, tablet, body)),
  });

  app.post('/kiosk/sync', {
    config: TABLET,
    schema: { tags, summary: "Import this room's calendar now", response: { 200: snapshot } },
    handler: async ({ tablet }, reply) => sendJson(reply, await syncForTablet(context, tablet)),
  });

  app.get('/kiosk/free-rooms', {
    config: TABLET,
    schema: {
      tags,
      summary: 'List up to three other rooms that are free now',
      response: { 200: freeRoomList },
    },
    handler: async ({ tablet }) => ({ rooms: await listFreeRooms(context, tablet) }),
  });

  app.post('/kiosk/unpair', {
    config: TABLET,
    schema: { tags, summary: "End this tablet's pairing", response: { 200: doneReply } },
    handler: ({ tablet }) => unpairDevice(context, tablet.orgId, tablet.id).then(() => DONE),
  });
};
