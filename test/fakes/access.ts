import type { Access, AccessState, Capability } from '@/device/access';
import { Observable } from '@/utils/observable';

interface AccessFacts {
  state: AccessState;
  /** What the user will say to the next prompt. */
  answer: AccessState;
  prompts: number;
  settingsOpened: number;
}

export class FakeAccess extends Observable<AccessFacts> implements Access {
  constructor(readonly capability: Capability) {
    super({ state: 'notAsked', answer: 'granted', prompts: 0, settingsOpened: 0 });
  }

  set(facts: Partial<AccessFacts>): void {
    this.update(facts);
  }

  async read(): Promise<AccessState> {
    return this.state.state;
  }

  async request(): Promise<AccessState> {
    const { state, answer, prompts } = this.state;
    if (state === 'notAsked' || state === 'denied') this.update({ state: answer, prompts: prompts + 1 });
    return this.state.state;
  }

  async openSettings(): Promise<void> {
    this.update({ settingsOpened: this.state.settingsOpened + 1 });
  }
}
