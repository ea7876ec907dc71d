import axios, { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';
import { isRecordEntry, type RecordEntry, type RecordWrite } from '@/domain/records/writes';
import type { TokenPair } from '@/lib/api/types';
import { StorageError } from '@/sync/accountStorage';
import { Random } from '@test/support/random';
import { TestPhone } from '@test/support/testPhone';

const FAULTS = ['lostRequest', 'lostResponse', 'unavailable', 'expiredToken'] as const;
const FAULT_PERCENT = 25;

const sendRequest = axios.getAdapter('http');

function createResponseError(status: number, config: InternalAxiosRequestConfig): AxiosError {
  const response = { status, statusText: '', headers: {}, config, data: '{}' };
  return new AxiosError(`status=${status}`, undefined, config, null, response);
}

function createFaultyAdapter(random: Random, hasFaults: () => boolean): AxiosAdapter {
  return async (config) => {
    const fault =
      hasFaults() && random.generateInteger(100) < FAULT_PERCENT && random.pickItem(FAULTS);
    const timeout = new AxiosError('Timeout', AxiosError.ETIMEDOUT, config);
    if (fault === 'lostRequest') throw timeout;
    if (fault === 'unavailable') throw createResponseError(503, config);
    if (fault === 'expiredToken' && config.headers.Authorization)
      throw createResponseError(401, config);
    const response = await sendRequest(config);
    if (fault === 'lostResponse') throw timeout;
    return response;
  };
}

/** A phone on the real server, with an unreliable network. It remembers every save it reported. */
export class FaultyPhone extends TestPhone {
  hasFaults = false;
  readonly reportedSaves: RecordEntry[] = [];

  constructor(apiUrl: string, tokens: TokenPair, seed: number) {
    super({
      apiUrl,
      nowMs: Date.now(),
      issueTokens: () => tokens,
      adapter: createFaultyAdapter(new Random(seed), () => this.hasFaults),
    });
  }

  async saveWrite(write: RecordWrite): Promise<void> {
    try {
      await this.account.sync.saveWrites([write]);
    } catch (error) {
      if (error instanceof StorageError) return;
      throw error;
    }
    this.reportedSaves.push(this.getState().records.outbox.filter(isRecordEntry).at(-1)!);
  }

  /** A failed disk write stands for the app being killed, so a restart follows it. */
  async restartIfCrashed(): Promise<void> {
    if (this.storage.remainingWriteCount > 0) return;
    await this.account.close();
    this.storage.remainingWriteCount = Infinity;
    await this.launch();
  }

  async endFaults(): Promise<void> {
    await this.restartIfCrashed();
    this.hasFaults = false;
    this.storage.remainingWriteCount = Infinity;
    this.setOnline(true);
    await this.syncRecords();
  }
}
