export interface Keystore {
  /** Null means that there is no such entry. A keystore that can't tell rejects. */
  get(name: string): Promise<string | null>;
  set(name: string, value: string): Promise<void>;
  remove(name: string): Promise<void>;
}
