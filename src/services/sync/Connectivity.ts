export interface Connectivity {
  /**
   * Calls `listener` with the current state, possibly asynchronously, and then
   * on each network change. Returns an unsubscriber.
   */
  subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void;
}
