import type {MemoryDisk} from './MemoryDisk';

/**
 * `crash` fails every further call until a restart, `storageFull` fills the disk, and `ioError`
 * fails one call. A call that fails has no effect.
 */
export const FAULT_KINDS = ['crash', 'storageFull', 'ioError'] as const;

export type FaultKind = (typeof FAULT_KINDS)[number];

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
    const faultKind = this.fault?.callIndex === this.callCount ? this.fault.kind : null;
    this.callCount += 1;
    if (faultKind === 'ioError') {
      throw new Error('EIO: simulated input/output error');
    }
    if (faultKind === 'storageFull') {
      this.disk.freeSpace = 0;
    }
    this.hasCrashed ||= faultKind === 'crash';
    if (this.hasCrashed) {
      throw new Error('Simulated crash: every storage call fails until restartApp()');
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
}

export interface StandInStorage {
  disk: MemoryDisk;
  bridge: NativeBridge;
}
