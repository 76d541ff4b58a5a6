import {Platform} from 'react-native';

const pathOf = (uri) => uri.replace(/^file:\/\//, '');

/** The phone's files outside the database, its share sheet and its file picker. */
export const files = {
  /** Bytes by path. */
  stored: new Map(),
  /** The text of each file that reached the share sheet. */
  shared: [],
  shareCancelled: false,
  picked: null,
  under: (folder) =>
    [...files.stored.keys()].filter((path) => path.startsWith(pathOf(folder))),
  /** What the user will choose in the picker. */
  offer(content, size = Buffer.byteLength(content)) {
    const [uri, path] = Platform.select({
      ios: ['file:///tmp/Inbox/my%20breaks.json', '/tmp/Inbox/my breaks.json'],
      android: Array(2).fill('content://downloads/document/msf%3A12'),
    });
    files.stored.set(path, Buffer.from(content));
    files.picked = {uri, size};
  },
};

const mockFileSystem = {
  CachesDirectoryPath: '/caches',
  mkdir: jest.fn(async () => {}),
  exists: jest.fn(async (path) => files.under(path).length > 0),
  unlink: jest.fn(async (path) =>
    files.under(path).forEach((file) => files.stored.delete(file)),
  ),
  writeFile: jest.fn(async (path, text) =>
    files.stored.set(path, Buffer.from(text)),
  ),
  readFile: jest.fn(async (uri) => files.stored.get(pathOf(uri)).toString()),
};

async function mockShare({url, failOnCancel = true}) {
  if (!files.shareCancelled) {
    files.shared.push(await mockFileSystem.readFile(url));
  } else if (failOnCancel) {
    throw new Error('User did not share');
  }
}

const mockPick = async () => ({
  canceled: !files.picked,
  assets: files.picked && [files.picked],
});

jest.mock('@dr.pogodin/react-native-fs', () => mockFileSystem);
jest.mock('react-native-share', () => ({
  __esModule: true,
  default: {open: jest.fn(mockShare)},
}));
jest.mock('expo-document-picker', () => ({getDocumentAsync: mockPick}));

beforeEach(() => {
  files.stored.clear();
  Object.assign(files, {shared: [], shareCancelled: false, picked: null});
});
