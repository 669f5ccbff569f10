import NetInfo from "@react-native-community/netinfo";

export const network = {
  subscribe(serverUrl, onChange) {
    // NetInfo probes a Google address by default, and configure() drops existing listeners.
    NetInfo.configure({
      reachabilityUrl: `${serverUrl}/healthz`,
      reachabilityTest: async (response) => response.status === 200,
    });
    return NetInfo.addEventListener((state) =>
      onChange(state.isConnected !== false),
    );
  },
};
