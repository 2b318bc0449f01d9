import NetInfo from '@react-native-community/netinfo';

// By default NetInfo polls a remote URL, and the app makes no network request of its own.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** An unknown state counts as online, which leaves the error to the browser. */
export async function isOnline(): Promise<boolean> {
  const { isConnected } = await NetInfo.refresh();
  return isConnected !== false;
}
