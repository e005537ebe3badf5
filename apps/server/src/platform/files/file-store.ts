/** Where uploads are kept. Keys are ids that the server made. */
export interface FileStore {
  /** Resolves once the bytes are durable. */
  put(key: string, bytes: Uint8Array): Promise<void>;
  get(key: string): Promise<Uint8Array>;
  remove(key: string): Promise<void>;
}
