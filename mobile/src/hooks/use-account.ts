import {
  administrator,
  administratorList,
  doneReply,
  setupStatus,
  signInReply,
  type NewAdministrator,
  type PasswordChange,
  type SetupRequest,
  type SignInRequest,
} from '@doorplate/core';
import { useQuery } from '@tanstack/react-query';
import { adminHttp } from '@/services/admin-http';
import { queryClient, thenRefresh } from '@/services/query-client';
import { http } from '@/services/server';
import { forgetSignIn, keepSignIn, showsTabs, useSignIn } from '@/stores/sign-in';

export const useSetupStatus = () =>
  useQuery({
    queryKey: ['setup'],
    queryFn: () => http.json('/auth/setup', setupStatus),
    gcTime: 0,
  });

async function enter(path: string, body: SetupRequest | SignInRequest) {
  const { token } = await http.json(path, signInReply, { method: 'POST', body });
  const resumesEdit = showsTabs(useSignIn.getState());
  if (!resumesEdit) queryClient.removeQueries();
  await keepSignIn(token);
  if (resumesEdit) void queryClient.invalidateQueries();
}

export const setUp = (request: SetupRequest) => enter('/auth/setup', request);
export const signIn = (request: SignInRequest) => enter('/auth/login', request);

export async function signOut() {
  await adminHttp.json('/auth/logout', doneReply, { method: 'POST' });
  await forgetSignIn();
}

export const changePassword = (body: PasswordChange) =>
  adminHttp.json('/auth/password', doneReply, { method: 'POST', body });

export const useAdministrators = () =>
  useQuery({
    queryKey: ['administrators'],
    queryFn: () => adminHttp.json('/administrators', administratorList),
  });

export const addAdministrator = (body: NewAdministrator) =>
  thenRefresh(adminHttp.json('/administrators', administrator, { method: 'POST', body }));

export const removeAdministrator = (id: string) =>
  thenRefresh(adminHttp.json(`/administrators/${id}`, doneReply, { method: 'DELETE' }));
