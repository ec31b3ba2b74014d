import type { Keystore } from '@/device/keystore';

export class FakeKeystore implements Keystore {
  /** As a locked iPhone's does, it throws instead of answering. */
  isSilent = false;

  constructor(
    readonly entries = new Map<string, string>(),
    private readonly onChange?: (entries: Map<string, string>) => void,
  ) {}

  async get(name: string): Promise<string | null> {
    return this.answering().get(name) ?? null;
  }

  async set(name: string, value: string): Promise<void> {
    if (!/^[\w.-]+$/.test(name)) throw new Error('Invalid key provided to SecureStore.');
    this.answering().set(name, value);
    this.onChange?.(this.entries);
  }

  async remove(name: string): Promise<void> {
    this.answering().delete(name);
    this.onChange?.(this.entries);
  }

  private answering(): Map<string, string> {
    if (this.isSilent) throw new Error('User interaction is not allowed.');
    return this.entries;
  }
}
