import {
  administrator,
  administratorList,
  doneReply,
  idParams,
  newAdministrator,
} from '@doorplate/core';
import {
  addAdministrator,
  listAdministrators,
  removeAdministrator,
} from '../services/administrators';
import { DONE, type Routes } from './route-plugin';

const tags = ['Administrators'];

export const administratorRoutes: Routes = async (app, { context }) => {
  app.get('/administrators', {
    schema: { tags, summary: 'List the administrators', response: { 200: administratorList } },
    handler: async ({ admin }) => ({ administrators: await listAdministrators(context.db, admin) }),
  });

  app.post('/administrators', {
    schema: {
      tags,
      summary: 'Add an administrator',
      body: newAdministrator,
      response: { 200: administrator },
    },
    handler: ({ admin, body }) => addAdministrator(context, admin.orgId, body),
  });

  app.delete('/administrators/:id', {
    schema: {
      tags,
      summary: "Remove an administrator's access, unless it is the last",
      params: idParams,
      response: { 200: doneReply },
    },
    handler: ({ admin, params }) =>
      removeAdministrator(context, admin.orgId, params.id).then(() => DONE),
  });
};
