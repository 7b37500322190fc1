import {
  device,
  deviceChange,
  deviceList,
  doneReply,
  idParams,
  pairRequest,
  pairStartReply,
  pairStartRequest,
  pairStatusReply,
} from '@doorplate/core';
import { bearerOf, OPEN } from '../middleware/guards';
import { listDevices, renameDevice, unpairDevice } from '../services/devices';
import { pairingStatus, startPairing } from '../services/pairing';
import { DONE, type Routes } from './route-plugin';

const tags = ['Devices'];

export const deviceRoutes: Routes = async (app, { context }) => {
  app.post('/devices/pair-start', {
    config: OPEN,
    schema: {
      tags,
      summary: 'Get a pairing code to show',
      body: pairStartRequest,
      response: { 200: pairStartReply },
    },
    handler: ({ body }) => startPairing(context, body.appVersion),
  });

  app.get('/devices/pair-status', {
    config: OPEN,
    schema: {
      tags,
      summary: 'Ask whether the code has been paired, with the pollToken as bearer',
      querystring: pairRequest,
      response: { 200: pairStatusReply },
    },
    handler: (request) => pairingStatus(context, request.query.code, bearerOf(request)),
  });

  app.get('/devices', {
    schema: { tags, summary: 'List the paired tablets', response: { 200: deviceList } },
    handler: async ({ admin }) => ({ devices: await listDevices(context, admin.orgId) }),
  });

  app.patch('/devices/:id', {
    schema: {
      tags,
      summary: 'Rename a tablet',
      params: idParams,
      body: deviceChange,
      response: { 200: device },
    },
    handler: ({ admin, params, body }) => renameDevice(context, admin.orgId, params.id, body.label),
  });

  app.post('/devices/:id/unpair', {
    schema: { tags, summary: 'Unpair a tablet', params: idParams, response: { 200: doneReply } },
    handler: ({ admin, params }) => unpairDevice(context, admin.orgId, params.id).then(() => DONE),
  });
};
