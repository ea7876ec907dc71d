import { buildWrite } from '@/domain/records/writes';
import { selectUploads } from '@/store/mediaSelectors';
import { buildOwner } from '@test/support/builders';
import { buildDocument, buildMediaFile } from '@test/support/mediaBuilders';
import { MemoryServer } from '@test/support/memoryServer';
import { TestPhone } from '@test/support/testPhone';

const CONTENT = new Uint8Array([7, 8, 9]);
const file = buildMediaFile();
const { mediaId } = file;
let server: MemoryServer;
let phone: TestPhone;

const runUploads = () => phone.account.uploads.requestRun();
const listUploads = () => selectUploads(phone.getState());
const findLocalUri = () => phone.account.media.findLocalUri(mediaId);

async function addFile() {
  const { uri } = phone.fileStore.addTemporaryFile(file.name, file.mime, CONTENT);
  await phone.account.media.importFile(uri, mediaId);
  await phone.account.uploads.enqueueFiles([file]);
}

async function restartApp() {
  await phone.launch();
  await runUploads();
}

beforeEach(async () => {
  server = new MemoryServer();
  phone = await new TestPhone(server).launch();
});

describe('an upload', () => {
  it('leaves the queue once the server has its bytes', async () => {
    await addFile();
    await runUploads();
    expect(server.files.get(mediaId)).toEqual(CONTENT);
    expect(listUploads()).toEqual([]);
  });

  it('survives a restart and starts by itself on reconnection', async () => {
    phone.setOnline(false);
    await addFile();
    await restartApp();

    phone.setOnline(true);
    await new Promise<void>((resolve) =>
      phone.account.store.subscribe(() => listUploads().length === 0 && resolve()),
    );

    expect(server.files.get(mediaId)).toEqual(CONTENT);
  });

  it('is not reported as queued if its entry cannot be written', async () => {
    phone.storage.remainingWriteCount = 0;
    await expect(addFile()).rejects.toThrow();
    expect(listUploads()).toEqual([]);
  });

  it.each([
    [503, undefined],
    [200, {}],
  ])('stays pending after status %d with body %j', async (status, body) => {
    server.handlers.set('POST /media', () => [status, body]);
    await addFile();
    await runUploads();
    expect(listUploads()).toMatchObject([{ mediaId, refusal: null }]);
  });

  it('is repeated with a new token after a 401', async () => {
    server.expireAccessTokens();
    await addFile();
    await runUploads();
    expect(server.files.get(mediaId)).toEqual(CONTENT);
  });

  it('reports its progress', async () => {
    let progress;
    server.handlers.set('POST /media', ({ onUploadProgress }) => {
      onUploadProgress!({ progress: 0.42, loaded: 42, bytes: 42, lengthComputable: true });
      progress = phone.getState().uploads.progress;
      return [200, { mediaId }];
    });
    await addFile();
    await runUploads();
    expect(progress).toEqual({ mediaId, pct: 42 });
  });

  it('does not delay a record', async () => {
    let ownerCountDuringUpload;
    server.handlers.set('POST /media', async () => {
      await phone.account.sync.saveWrites([buildWrite('save', 'owners', buildOwner())]);
      await phone.syncRecords();
      ownerCountDuringUpload = server.listRecords('owners').length;
      return [200, { mediaId }];
    });
    await addFile();
    await runUploads();
    expect(ownerCountDuringUpload).toBe(1);
  });

  it.each([
    [402, 'subscription', undefined],
    [413, 'tooLarge', undefined],
    [422, 'quota', { detail: [{ type: 'quota_exceeded' }] }],
    [400, 'refused', undefined],
  ])(
    'refused with %d keeps its file and the reason %s after a restart',
    async (status, refusal, body) => {
      server.handlers.set('POST /media', () => [status, body]);
      await addFile();
      await runUploads();
      server.handlers.clear();

      await restartApp();

      expect(listUploads()).toMatchObject([{ refusal }]);
      expect(await phone.account.media.loadBytes(mediaId)).toEqual(CONTENT);
    },
  );

  it('that was refused is sent on Retry', async () => {
    server.profile.subscription = 'none';
    await addFile();
    await runUploads();
    server.profile.subscription = 'active';

    await phone.account.uploads.enqueueFiles(listUploads());
    await runUploads();

    expect(server.files.get(mediaId)).toEqual(CONTENT);
  });
});

describe('a download', () => {
  beforeEach(() => void server.files.set(mediaId, CONTENT));

  it('stays available offline after a restart', async () => {
    server.storeRecord('documents', buildDocument({ mediaId }));
    await phone.syncRecords();
    await phone.account.media.loadUri(mediaId);
    phone.setOnline(false);

    await restartApp();

    expect(await phone.account.media.loadBytes(mediaId)).toEqual(CONTENT);
  });

  it('is shared by concurrent readers', async () => {
    await Promise.all([phone.account.media.loadUri(mediaId), phone.account.media.loadUri(mediaId)]);
    expect(server.requests.filter((request) => request.includes(mediaId))).toHaveLength(1);
  });

  it('is not stored if a captive portal answers', async () => {
    server.handlers.set(`GET /media/${mediaId}`, () => [200, '<html>Sign in to Wi-Fi</html>']);
    await expect(phone.account.media.loadUri(mediaId)).rejects.toThrow('content-type');
    expect(await findLocalUri()).toBeNull();
  });

  it('is removed at the next launch if no record refers to it', async () => {
    await phone.account.media.loadUri(mediaId);
    await restartApp();
    expect(await findLocalUri()).toBeNull();
  });
});

it('removes every file on sign-out', async () => {
  await addFile();
  await phone.account.signOut();
  expect(await findLocalUri()).toBeNull();
});
