// Only native code is replaced, so each library's own JavaScript runs as it does on a phone.
import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';
import 'react-native-unistyles/mocks';
import { NativeModules } from 'react-native';
import { netInfoModule } from './network';
import zipArchive from './zip-archive';

jest.mock('../../node_modules/expo-file-system/build/ExpoFileSystem', () => require('./file-system'));
jest.mock('../../node_modules/expo-sqlite/build/ExpoSQLite', () => require('./sqlite'));
jest.mock('../../node_modules/expo-sqlite/build/SQLiteDevToolsClient', () => ({
  registerDatabaseForDevToolsAsync() {},
  unregisterDatabaseForDevToolsAsync() {},
}));

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

jest.mock('expo-clipboard', () => ({
  getStringAsync: async () => require('./phone').phone().clipboard,
  async setStringAsync(text: string) {
    require('./phone').phone().clipboard = text;
    return true;
  },
}));

// Metro would turn the shipped zip into an asset; here the import is its path.
jest.mock('../../dist/fixture/bundle.zip', () => require.resolve('../../dist/fixture/bundle.zip'));
jest.mock('../../node_modules/expo-asset/build/Asset', () => {
  const { Asset } = jest.requireActual('../../node_modules/expo-asset/build/Asset');
  const fromModule = Asset.fromModule;
  Asset.fromModule = (source: unknown) =>
    String(source).endsWith('.zip')
      ? { downloadAsync: async () => ({ localUri: require('node:url').pathToFileURL(source).href }) }
      : fromModule(source);
  return { Asset };
});

jest.mock('../../node_modules/expo/build/winter/fetch/ExpoFetchModule', () => ({
  ExpoFetchModule: require('./network').fetchModule,
}));

Object.defineProperties(NativeModules, { RNZipArchive: { value: zipArchive }, RNCNetInfo: { value: netInfoModule } });
Object.assign(NativeModules.StatusBarManager, { addListener() {}, removeListeners() {} });
