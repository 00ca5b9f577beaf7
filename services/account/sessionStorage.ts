import type { DeviceServices } from '../deviceServices';

const USER_KEY = 'sessionUser';

export interface Session {
  token: string;
  user: { id: string; email: string };
}

export async function loadSession(device: DeviceServices): Promise<Session | null> {
  const [token, userJson] = await Promise.all([
    device.tokenStore.getToken(),
    device.keyValueStore.getItem(USER_KEY),
  ]);
  // The iOS keychain survives a reinstall, so a token without a user is not a session.
  return token && userJson ? { token, user: JSON.parse(userJson) } : null;
}

export async function saveSession(device: DeviceServices, { token, user }: Session): Promise<void> {
  await device.tokenStore.setToken(token);
  await device.keyValueStore.setItem(USER_KEY, JSON.stringify({ id: user.id, email: user.email }));
}

export async function clearSession(device: DeviceServices): Promise<void> {
  await device.keyValueStore.removeItem(USER_KEY);
  await device.tokenStore.clearToken();
}
