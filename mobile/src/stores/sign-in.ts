import { create } from 'zustand';
import { adminToken } from '@/services/secrets';

interface SignIn {
  /** False until the stored token has been read. */
  known: boolean;
  token: string | null;
  /** The server ended the last sign-in, not the administrator. */
  expired: boolean;
}

export const useSignIn = create<SignIn>(() => ({ known: false, token: null, expired: false }));

export async function restoreSignIn(): Promise<void> {
  const token = await adminToken.read().catch(() => null);
  if (!useSignIn.getState().known) useSignIn.setState({ known: true, token });
}

export async function keepSignIn(token: string): Promise<void> {
  await adminToken.write(token);
  useSignIn.setState({ known: true, token, expired: false });
}

export async function forgetSignIn({ expired = false } = {}): Promise<void> {
  useSignIn.setState({ known: true, token: null, expired });
  await adminToken.clear();
}
