export interface NetworkService {
  /** Reads the connection state without sending a request. */
  isConnected(): Promise<boolean>;
}
