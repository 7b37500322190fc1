import { create } from 'zustand';
import { adminToken } from '@/services/secrets';

interface SignIn {
  /** False until the stored token has been read. */
  known: boolean;
  token: string | null;
  /** The server ended the last sign-in, not the administrator. */
  expired: boolean;
  /** A form is open with changes in it. */
  unsaved: boolean;
}

export const useSignIn = create<SignIn>(() => ({
  known: false,
  token: null,
  expired: false,
  unsaved: false,
}));

/** The tabs outlast a sign-in that ends during an edit, and the form asks for a new one. */
export const showsTabs = ({ token, expired, unsaved }: SignIn): boolean =>
  token !== null || (expired && unsaved);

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
