import {
  doneReply,
  passwordChange,
  setupRequest,
  setupStatus,
  signInReply,
  signInRequest,
} from '@doorplate/core';
import { OPEN } from '../middleware/guards';
import { needsSetup, setUp } from '../services/setup';
import { changePassword, openSignIn, signIn, signOut } from '../services/sign-ins';
import { DONE, type Routes } from './route-plugin';

const tags = ['Sign-in'];

export const authRoutes: Routes = async (app, { context }) => {
  const signedIn = (signInId: string) => ({
    token: app.jwt.sign({ signInId }),
    role: 'admin' as const,
  });

  app.get('/auth/setup', {
    config: OPEN,
    schema: {
      tags,
      summary: 'Ask whether set-up is still to be done',
      response: { 200: setupStatus },
    },
    handler: async () => ({ needed: await needsSetup(context.db) }),
  });

  app.post('/auth/setup', {
    config: OPEN,
    schema: {
      tags,
      summary: 'Create the organisation and its first administrator',
      body: setupRequest,
      response: { 200: signInReply },
    },
    handler: async ({ body }) => signedIn(await openSignIn(context, await setUp(context, body))),
  });

  app.post('/auth/login', {
    config: OPEN,
    schema: { tags, summary: 'Sign in', body: signInRequest, response: { 200: signInReply } },
    handler: async ({ body }) => signedIn(await signIn(context, body)),
  });

  app.post('/auth/logout', {
    schema: { tags, summary: 'End this sign-in', response: { 200: doneReply } },
    handler: ({ admin }) => signOut(context, admin).then(() => DONE),
  });

  app.post('/auth/password', {
    schema: {
      tags,
      summary: 'Change your password, and end your other sign-ins',
      body: passwordChange,
      response: { 200: doneReply },
    },
    handler: ({ admin, body }) => changePassword(context, admin, body).then(() => DONE),
  });
};
