import NetInfo from "@react-native-community/netinfo";

// Left alone, netinfo polls an outside address to test the connection.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function watchOffline(onChange: (offline: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected === false));
}
