import type { Background } from '@/device/background';
import type { Haptic, System } from '@/device/system';
import { Emitter } from '@/utils/emitter';
import { Observable } from '@/utils/observable';
import { localDecimalMark } from '@/utils/text';

export class FakeSystem extends Observable<Record<Haptic, number>> implements System {
  readonly decimalMark = localDecimalMark();
  readonly visibility = new Emitter<boolean>();
  readonly onVisibilityChange = this.visibility.subscribe;
  readonly onBackButton = new Emitter().subscribe;

  constructor(
    readonly version = 'test',
    readonly share: System['share'] = async () => undefined,
  ) {
    super({ press: 0, success: 0, error: 0 });
  }

  keepAwake(): () => void {
    return () => undefined;
  }

  haptic(kind: Haptic): void {
    this.update({ [kind]: this.state[kind] + 1 });
  }
}

export class FakeBackground implements Background {
  continuesWhenHidden = true;
  isHeld = false;

  async hold(): Promise<void> {
    this.isHeld = true;
  }

  async release(): Promise<void> {
    this.isHeld = false;
  }
}
