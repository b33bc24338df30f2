import { Directory, File, Paths } from 'expo-file-system';
import * as Linking from 'expo-linking';
import * as Sharing from 'expo-sharing';
import type { EmitterSubscription } from 'react-native';
import type { IncomingFile, IncomingFileSource } from '../incomingFiles';
import { createAndroidIncomingFileSource } from './androidIncomingFiles';
import { createDeviceFileStore } from './deviceFileStore';
import { createIosIncomingFileSource } from './iosIncomingFiles';

jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: {},
  randomUUID: () => crypto.randomUUID(),
  digestStringAsync: async (_algorithm: string, text: string) => Buffer.from(text).toString('hex'),
}));
jest.mock('expo-linking');
jest.mock('expo-sharing');

const FILE_BYTES = Uint8Array.of(1, 2, 3);
const MAX_BYTES = 3;

const fileStore = createDeviceFileStore(new Directory(Paths.document, 'leeway'));

/** The state that the native modules keep until it is cleared. */
let nativeState: { url: string | null; payloads: Sharing.SharePayload[] };
let urlListener: Linking.URLListener | null;
let files: IncomingFile[];

beforeEach(() => {
  nativeState = { url: null, payloads: [] };
  urlListener = null;
  files = [];
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
  jest.mocked(Linking.getLinkingURL).mockImplementation(() => nativeState.url);
  jest.mocked(Linking.clearInitialURL).mockImplementation(() => void (nativeState.url = null));
  jest.mocked(Linking.addEventListener).mockImplementation((_type, listener) => {
    urlListener = listener;
    return { remove: (): void => void (urlListener = null) } as EmitterSubscription;
  });
  jest.mocked(Sharing.getSharedPayloads).mockImplementation(() => nativeState.payloads);
  jest
    .mocked(Sharing.clearSharedPayloads)
    .mockImplementation(() => void (nativeState.payloads = []));
});

function writeFile(uri: string): File {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  file.write(FILE_BYTES);
  return file;
}

function openUrl(url: string): void {
  nativeState.url = url;
  urlListener?.({ url });
}

/** Resolves to the unsubscribe function, once the launch's files are reported. */
async function subscribeToFiles(source: IncomingFileSource): Promise<() => void> {
  const unsubscribe = source.subscribeToFiles((file) => files.push(file));
  await new Promise((resolve) => setTimeout(resolve));
  return unsubscribe;
}

/** Stages every reported file, and resolves to the staged sizes. */
async function stageFiles(maxBytes = MAX_BYTES): Promise<(number | null)[]> {
  const stagedFiles = await Promise.all(files.splice(0).map((file) => file.stageFile(maxBytes)));
  return stagedFiles.map(({ path }) => fileStore.getSize(path));
}

describe('iOS', () => {
  const INBOX_URI = 'file:///mock/document/Inbox';
  const POLICY_URI = `${INBOX_URI}/policy.pdf`;

  function launchApp(): Promise<() => void> {
    return subscribeToFiles(createIosIncomingFileSource(fileStore));
  }

  it('stages the file of a cold start once', async () => {
    openUrl(writeFile(POLICY_URI).uri);
    await launchApp();
    expect(await stageFiles()).toEqual([3]);
  });

  it('reports a file that arrives while running, under its decoded name', async () => {
    await launchApp();
    openUrl(writeFile(`${INBOX_URI}/P%C3%B3liza%202027.pdf`).uri);
    expect(files).toMatchObject([{ name: 'Póliza 2027.pdf', isRepeated: false }]);
  });

  it('stages each of two files that arrive together once', async () => {
    await launchApp();
    const inboxFiles = [writeFile(POLICY_URI), writeFile(`${INBOX_URI}/receipt.pdf`)];
    for (const { uri } of inboxFiles) openUrl(uri);
    expect(await stageFiles()).toEqual([3, 3]);
  });

  it('reports a second file with the name of a staged one', async () => {
    await launchApp();
    openUrl(writeFile(POLICY_URI).uri);
    await stageFiles();
    openUrl(writeFile(POLICY_URI).uri);
    expect(files).toHaveLength(1);
  });

  it('reports a file that an interrupted launch left in the Inbox', async () => {
    writeFile(POLICY_URI);
    await launchApp();
    expect(files).toMatchObject([{ name: 'policy.pdf' }]);
  });

  it.each([MAX_BYTES, MAX_BYTES - 1])('empties the Inbox when maxBytes is %i', async (maxBytes) => {
    openUrl(writeFile(POLICY_URI).uri);
    await launchApp();
    await stageFiles(maxBytes);
    expect(new Directory(INBOX_URI).list()).toEqual([]);
  });

  it('empties the Inbox when staging fails', async () => {
    openUrl(writeFile(POLICY_URI).uri);
    await launchApp();
    jest.spyOn(fileStore, 'importFile').mockRejectedValueOnce(new Error('ENOSPC'));
    await expect(stageFiles()).rejects.toThrow('ENOSPC');
    expect(new Directory(INBOX_URI).list()).toEqual([]);
  });

  it("copies a file from the user's own directory named Inbox", async () => {
    const original = writeFile('file:///mock/iCloud/Inbox/policy.pdf');
    openUrl(original.uri);
    await launchApp();
    expect([await stageFiles(), original.exists]).toEqual([[3], true]);
  });

  it.each(['https://example.com/policy.pdf', 'leeway://expo-sharing'])(
    'ignores %s',
    async (url) => {
      openUrl(url);
      await launchApp();
      expect(files).toEqual([]);
    },
  );
});

describe('Android', () => {
  const POLICY_URI = 'content://mail/attachments/policy.pdf';

  function launchApp(): Promise<() => void> {
    return subscribeToFiles(createAndroidIncomingFileSource(fileStore));
  }

  /** expo-sharing reports a CSV file as `text`, like a shared sentence. */
  function shareValue(value: string): void {
    nativeState.payloads = [{ value, shareType: 'text', mimeType: 'text/csv' }];
    urlListener?.({ url: 'leeway://expo-sharing' });
  }

  beforeEach(() => void writeFile(POLICY_URI));

  describe.each([
    ['VIEW', openUrl],
    ['SEND', shareValue],
  ])('a %s intent', (_action, sendIntent) => {
    it('stages the file of a cold start', async () => {
      sendIntent(POLICY_URI);
      await launchApp();
      expect(await stageFiles()).toEqual([3]);
    });

    it('stages a file that arrives while running', async () => {
      await launchApp();
      sendIntent(POLICY_URI);
      expect(await stageFiles()).toEqual([3]);
    });

    it('is not reported again to a later subscriber', async () => {
      sendIntent(POLICY_URI);
      (await launchApp())();
      await launchApp();
      expect(files).toHaveLength(1);
    });

    it('is marked as repeated when a relaunch replays it', async () => {
      sendIntent(POLICY_URI);
      (await launchApp())();
      sendIntent(POLICY_URI);
      await launchApp();
      expect(files).toMatchObject([{ isRepeated: false }, { isRepeated: true }]);
    });

    it('is dropped when a relaunch replays it without read access', async () => {
      sendIntent(POLICY_URI);
      (await launchApp())();
      new File(POLICY_URI).delete();
      sendIntent(POLICY_URI);
      await launchApp();
      expect(files).toHaveLength(1);
    });

    it.each(['https://example.com/policy.pdf', 'file:///mock/document/SQLite/leeway.db'])(
      'is ignored when it holds %s',
      async (url) => {
        await launchApp();
        sendIntent(url);
        expect(files).toEqual([]);
      },
    );
  });

  it('never calls the variant that fetches a shared link', async () => {
    shareValue('https://example.com/policy.pdf');
    await launchApp();
    expect(Sharing.getResolvedSharedPayloadsAsync).not.toHaveBeenCalled();
  });

  it.each([MAX_BYTES, MAX_BYTES - 1])(
    'keeps the original when maxBytes is %i',
    async (maxBytes) => {
      openUrl(POLICY_URI);
      await launchApp();
      await stageFiles(maxBytes);
      expect(new File(POLICY_URI).exists).toBe(true);
    },
  );

  it('does not copy a file above maxBytes', async () => {
    openUrl(POLICY_URI);
    await launchApp();
    expect(await stageFiles(MAX_BYTES - 1)).toEqual([null]);
  });

  it.each([
    ['content://storage/document/primary%3ADownload%2Fmy%20policy.pdf', 'my policy.pdf'],
    ['content://storage/document/primary%3Afills.xlsx', 'fills.xlsx'],
    ['content://media/external/images/media/1042', null],
  ])('reads the name of %s as %s', async (uri, expectedName) => {
    await launchApp();
    openUrl(uri);
    expect(files).toMatchObject([{ name: expectedName }]);
  });
});
