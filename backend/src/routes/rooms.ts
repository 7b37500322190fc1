import {
  device,
  doneReply,
  idParams,
  liveRoomList,
  newRoom,
  pairRequest,
  room,
  roomChange,
} from '@doorplate/core';
import { pairWithRoom } from '../services/pairing';
import { listLiveRooms } from '../services/room-states';
import { createRoom, deleteRoom, updateRoom } from '../services/rooms';
import { DONE, type Routes } from './route-plugin';

const tags = ['Rooms'];

export const roomRoutes: Routes = async (app, { context }) => {
  app.get('/rooms', {
    schema: {
      tags,
      summary: 'List the rooms with their live state',
      response: { 200: liveRoomList },
    },
    handler: async ({ admin }) => ({ rooms: await listLiveRooms(context, admin.orgId) }),
  });

  app.post('/rooms', {
    schema: { tags, summary: 'Add a room', body: newRoom, response: { 200: room } },
    handler: ({ admin, body }) => createRoom(context, admin.orgId, body),
  });

  app.patch('/rooms/:id', {
    schema: {
      tags,
      summary: 'Change a room',
      params: idParams,
      body: roomChange,
      response: { 200: room },
    },
    handler: ({ admin, params, body }) => updateRoom(context, admin.orgId, params.id, body),
  });

  app.delete('/rooms/:id', {
    schema: {
      tags,
      summary: 'Delete a room, keeping its log',
      params: idParams,
      response: { 200: doneReply },
    },
    handler: ({ admin, params }) => deleteRoom(context, admin.orgId, params.id).then(() => DONE),
  });

  app.post('/rooms/:id/pair', {
    schema: {
      tags,
      summary: 'Pair the tablet that shows this code',
      params: idParams,
      body: pairRequest,
      response: { 200: device },
    },
    handler: ({ admin, params, body }) => pairWithRoom(context, admin.orgId, params.id, body.code),
  });
};
