import type {MemoryDisk} from './MemoryDisk';

export type FaultKind = 'crash' | 'storageFull';

/** The asynchronous boundary that each storage call crosses. It counts calls and injects faults. */
export class NativeBridge {
  callCount = 0;
  /** Awaited before a successful call resolves. */
  onCallEnd: (() => Promise<void>) | null = null;
  private hasCrashed = false;
  private fault: {kind: FaultKind; callIndex: number} | null = null;
  private readonly disk: MemoryDisk;

  constructor(disk: MemoryDisk) {
    this.disk = disk;
  }

  async runCall<Result>(operation: () => Result | Promise<Result>): Promise<Result> {
    if (this.fault?.callIndex === this.callCount) {
      this.triggerFault(this.fault.kind);
    }
    this.callCount += 1;
    if (this.hasCrashed) {
      throw new Error('Simulated crash: every storage call fails until restart()');
    }
    const result = await operation();
    await this.onCallEnd?.();
    return result;
  }

  scheduleFault(kind: FaultKind, successfulCallCount: number): void {
    this.fault = {kind, callIndex: this.callCount + successfulCallCount};
  }

  clearFault(): void {
    this.fault = null;
    this.hasCrashed = false;
  }

  private triggerFault(kind: FaultKind): void {
    if (kind === 'crash') {
      this.hasCrashed = true;
    } else {
      this.disk.freeSpace = 0;
    }
  }
}

export interface StandInStorage {
  disk: MemoryDisk;
  bridge: NativeBridge;
}
