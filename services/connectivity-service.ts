export interface ConnectivityService {
  /** Resolves false when the state cannot be read. Never rejects. */
  isOnline(): Promise<boolean>;
  /** Calls `listener` on each network change, and returns a function that unsubscribes it. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
