import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';
import { getCollectionPath } from '@/lib/api/records';
import type { CollectionName, FieldError, Profile, SyncedRecord, TokenPair } from '@/lib/api/types';
import { COLLECTION_NAMES, mapCollections } from '@/store/collections';
import { buildProfile, NOW_MS } from './builders';

export type SeedRecords = { [Name in CollectionName]?: SyncedRecord<Name>[] };
type Reply = [status: number, body?: unknown];

const TOKEN_LIFETIME_SECONDS = 900;

/** An in-memory stand-in for one account on the API, with switches for its failures. */
export class MemoryServer {
  apiUrl = 'https://api.example.com';
  nowMs = NOW_MS;
  epoch = 1;
  pageSize = 1000;
  /** Every request is answered with this status. */
  failureStatus: number | null = null;
  /** The next request is applied, and its response is lost. */
  dropsNextResponse = false;
  isRefreshRevoked = false;
  isAccountDeleted = false;
  validateRecord: (record: SyncedRecord) => FieldError[] = () => [];

  profile: Profile;
  revision = 0;
  readonly records = mapCollections(() => new Map<string, SyncedRecord>());
  readonly files = new Map<string, Uint8Array>();
  /** Each request as "METHOD /path". */
  readonly requests: string[] = [];
  /** Further routes, keyed by "METHOD /path". */
  readonly handlers = new Map<
    string,
    (config: InternalAxiosRequestConfig) => Reply | Promise<Reply>
  >();
  private readonly accessTokens = new Set<string>();
  private tokenCount = 0;

  constructor(seed: SeedRecords = {}, profile: Partial<Profile> = {}) {
    this.profile = buildProfile(profile);
    for (const collection of COLLECTION_NAMES) {
      for (const record of seed[collection] ?? []) this.storeRecord(collection, record);
    }
  }

  storeRecord(collection: CollectionName, record: SyncedRecord): SyncedRecord {
    this.revision += 1;
    const stored = { ...record, revision: this.revision };
    this.records[collection].set(record.id, stored);
    return stored;
  }

  listRecords<Name extends CollectionName>(collection: Name): SyncedRecord<Name>[] {
    return [...this.records[collection].values()].filter(({ deletedAt }) => !deletedAt);
  }

  issueTokens(): TokenPair {
    this.tokenCount += 1;
    const iat = this.nowMs / 1000;
    const claims = { sub: this.profile.userId, iat, exp: iat + TOKEN_LIFETIME_SECONDS };
    const accessToken = `header.${btoa(JSON.stringify(claims))}.${this.tokenCount}`;
    this.accessTokens.add(`Bearer ${accessToken}`);
    return { accessToken, refreshToken: 'refresh-token' };
  }

  expireAccessTokens(): void {
    this.accessTokens.clear();
  }

  readonly adapter: AxiosAdapter = async (config) => {
    const [status, body = null] = await this.routeRequest(config);
    if (this.dropsNextResponse) {
      this.dropsNextResponse = false;
      throw new AxiosError('Timeout', AxiosError.ETIMEDOUT, config);
    }
    const content =
      body instanceof Uint8Array
        ? { headers: { 'content-type': 'application/octet-stream' }, data: body }
        : { headers: {}, data: JSON.stringify(body) };
    const response = { status, statusText: '', config, ...content };
    if (status >= 400) throw new AxiosError(`status=${status}`, undefined, config, null, response);
    return response;
  };

  private async routeRequest(config: InternalAxiosRequestConfig): Promise<Reply> {
    const request = `${config.method?.toUpperCase()} ${config.url}`;
    this.requests.push(request);
    if (this.failureStatus) return [this.failureStatus];
    if (this.isAccountDeleted) return [401, { detail: 'account_deleted' }];
    if (request === 'POST /auth/refresh' && this.isRefreshRevoked) return [401];
    if (request.startsWith('POST /auth/')) return [200, this.issueTokens()];
    if (!this.accessTokens.has(String(config.headers.Authorization))) return [401];

    const handler = this.handlers.get(request);
    if (handler) return handler(config);
    if (request === 'GET /sync') return this.readPage(config.params.since);
    if (request === 'PUT /profile')
      return [200, Object.assign(this.profile, JSON.parse(config.data))];
    if (config.url?.startsWith('/media')) return this.routeMedia(config);
    return this.routeWrite(config);
  }

  private async routeMedia({ url = '', data }: InternalAxiosRequestConfig): Promise<Reply> {
    const [, , id] = url.split('/');
    if (id === 'usage') return [200, { usedBytes: 0, quotaBytes: 1024 ** 3 }];
    if (id) return this.files.has(id) ? [200, this.files.get(id)] : [404];
    if (this.profile.subscription === 'none') return [402];
    const [[mediaId], [file]] = [data.getAll('mediaId'), data.getAll('file')];
    this.files.set(mediaId, new Uint8Array(await file.arrayBuffer()));
    return [200, { mediaId }];
  }

  private routeWrite({ method, url = '', data }: InternalAxiosRequestConfig): Reply {
    const collection = COLLECTION_NAMES.find((name) =>
      [getCollectionPath(name), `/sync/deletions/${name}`].includes(url),
    );
    if (!collection) return [404];
    if (this.profile.subscription === 'none') return [402];

    const body = JSON.parse(data);
    if (url.startsWith('/sync/deletions/'))
      return [200, body.map((deletion: SyncedRecord) => this.deleteRecord(collection, deletion))];
    if (method === 'put')
      return [200, body.map((record: SyncedRecord) => this.putRecord(collection, record))];
    const stored = this.records[collection].get(body.id);
    return [200, stored && !stored.deletedAt ? stored : this.putRecord(collection, body).record];
  }

  private putRecord(collection: CollectionName, record: SyncedRecord) {
    const stored = this.records[collection].get(record.id);
    if (stored && record.updatedAt <= stored.updatedAt) {
      return {
        status: record.updatedAt === stored.updatedAt ? 'stored' : 'superseded',
        record: stored,
        errors: [],
      };
    }
    const errors = this.validateRecord(record);
    if (errors.length > 0) return { status: 'invalid', record: null, errors };
    return {
      status: 'stored',
      record: this.storeRecord(collection, { ...record, deletedAt: null }),
      errors,
    };
  }

  private deleteRecord(collection: CollectionName, { id, updatedAt }: SyncedRecord) {
    const stored = this.records[collection].get(id);
    if (!stored) return { status: 'stored', record: null, errors: [] };
    const record =
      updatedAt > stored.updatedAt
        ? this.storeRecord(collection, { ...stored, updatedAt, deletedAt: updatedAt })
        : stored;
    return { status: record.deletedAt ? 'stored' : 'superseded', record, errors: [] };
  }

  private readPage(cursor: string): Reply {
    const [epoch, sinceRevision] = cursor === '0' ? [this.epoch, 0] : cursor.split('.').map(Number);
    if (epoch !== this.epoch) return [409];
    const revision = Math.min(this.revision, sinceRevision + this.pageSize);
    const changes = mapCollections((collection) =>
      [...this.records[collection].values()].filter(
        (record) => record.revision > sinceRevision && record.revision <= revision,
      ),
    );
    return [
      200,
      {
        changes,
        revision,
        cursor: `${epoch}.${revision}`,
        hasMore: revision < this.revision,
        profile: this.profile,
      },
    ];
  }
}
