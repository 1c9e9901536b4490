// Provides `crypto.getRandomValues` for uuid, so it must be imported first.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createNativeServices } from './src/adapters/createNativeServices';
import { createAppStores } from './src/stores/createAppStores';

const stores = createAppStores(createNativeServices());
stores.database.openDatabase();

function PhoneApp() {
  return <App stores={stores} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
