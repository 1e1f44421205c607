import type { ConnectivityService } from '@/services/connectivity-service';

export class FakeConnectivity implements ConnectivityService {
  private readonly listeners = new Set<(isOnline: boolean) => void>();

  constructor(private online = true) {}

  async isOnline(): Promise<boolean> {
    return this.online;
  }

  subscribe(listener: (isOnline: boolean) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  setOnline(isOnline: boolean): void {
    this.online = isOnline;
    this.listeners.forEach((listener) => listener(isOnline));
  }
}
