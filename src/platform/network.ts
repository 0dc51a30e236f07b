import NetInfo from '@react-native-community/netinfo';
import { fetch } from 'expo/fetch';

// Left to itself, netinfo pings a third party's server to learn whether the internet is reachable.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** A GET past every cache, whose body arrives as a stream. */
export function request(url: string, headers: Record<string, string>, signal: AbortSignal): Promise<Response> {
  return fetch(url, {
    headers: { ...headers, 'Cache-Control': 'no-cache, no-store', 'Accept-Encoding': 'identity' },
    credentials: 'omit',
    signal,
  });
}

/** True only when the system knows that there is no connection. */
export async function isOffline(): Promise<boolean> {
  return (await NetInfo.fetch()).isConnected === false;
}

/** Calls the listener each time a lost connection comes back. Returns a function that stops it. */
export function onReconnect(listener: () => void): () => void {
  let wasOffline = false;
  return NetInfo.addEventListener(({ isConnected }) => {
    if (wasOffline && isConnected) listener();
    wasOffline = isConnected === false;
  });
}
