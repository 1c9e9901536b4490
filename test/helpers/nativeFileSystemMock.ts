/** The part of react-native-fs that the adapters use, for `jest.mock`. */
export default {
  DocumentDirectoryPath: '/data/files',
  CachesDirectoryPath: '/data/cache',
  appendFile: jest.fn(),
  copyFile: jest.fn(),
  exists: jest.fn(),
  moveFile: jest.fn(),
  readDir: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
};
