import { Emitter } from '@/utils/emitter';

/** State that lives outside React and that screens follow with `useObserved`. */
export class Observable<State> {
  private readonly changes = new Emitter();
  readonly subscribe = this.changes.subscribe;

  constructor(private current: State) {}

  get state(): State {
    return this.current;
  }

  protected update(change: Partial<State>): void {
    this.current = { ...this.current, ...change };
    this.changes.emit();
  }
}
