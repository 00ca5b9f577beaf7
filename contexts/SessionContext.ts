import { createContext, useSyncExternalStore } from 'react';
import type { SessionManager, SessionState } from '../services/account/SessionManager';
import { useRequiredContext } from './useRequiredContext';

export const SessionContext = createContext<SessionManager | null>(null);

export function useSessionManager(): SessionManager {
  return useRequiredContext(SessionContext, 'SessionContext');
}

export function useSessionState(): SessionState {
  const { state } = useSessionManager();
  return useSyncExternalStore(state.subscribe, state.getValue);
}
