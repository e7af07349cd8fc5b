import { Image } from 'expo-image';
import { create } from 'zustand';

import { getAdapters } from '@/adapters/registry';

import { eraseUserData, loadUserData } from './userStorage';

interface Session {
  token: string;
  userId: string;
}

export const useSession = create<{ session: Session | null }>(() => ({ session: null }));

async function activateSession(session: Session): Promise<void> {
  await loadUserData(session.userId);
  getAdapters().crashReporter.setUserId(session.userId);
  useSession.setState({ session });
}

export async function restoreSession(): Promise<void> {
  const storedSession = await getAdapters().sessionStorage.read();
  if (storedSession) await activateSession(JSON.parse(storedSession) as Session);
}

export async function startSession(session: Session): Promise<void> {
  await getAdapters().sessionStorage.write(JSON.stringify(session));
  await activateSession(session);
}

export async function endSession(): Promise<void> {
  const { session } = useSession.getState();
  if (!session) return;
  useSession.setState({ session: null });
  getAdapters().crashReporter.setUserId(undefined);
  await Promise.all([
    getAdapters().sessionStorage.erase(),
    eraseUserData(session.userId),
    Image.clearDiskCache(),
    Image.clearMemoryCache(),
  ]);
}
