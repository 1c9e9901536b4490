import { act, configure, render } from '@testing-library/react-native';
import { VirtualizedList } from 'react-native';
import { setUpTests } from 'react-native-reanimated';
import { App } from '../../App';
import type { FakeServices } from '../../dev/fakes/createFakeServices';
import type { RecordBody } from '../../src/domain/records/recordKinds';
import type { AppStores } from '../../src/stores/createAppStores';
import { pressButton } from './actions/userActions';
import { insertProject, openStores } from './openStores';

setUpTests();
configure({ asyncUtilTimeout: 10_000 });
// A list's batching timer would fire outside `act`. Without layout events it
// renders no further rows, so it is postponed beyond any test's duration.
VirtualizedList.defaultProps = { updateCellsBatchingPeriod: 3_600_000 };

interface RenderOptions {
  services?: Partial<FakeServices>;
  /** Stores records before the first render. */
  seedData?: (stores: AppStores) => Promise<unknown>;
}

/** Renders the whole app on fake services, at the project list. */
export async function renderApp({ services, seedData }: RenderOptions = {}) {
  const app = await openStores(services);
  await seedData?.(app.stores);
  render(<App stores={app.stores} />);
  await act(async () => {});
  return app;
}

/** Renders the app with one project, and opens that project's detail screen. */
export async function renderProjectDetail(
  fields: Partial<RecordBody<'project'>> = {},
  services?: Partial<FakeServices>,
) {
  let projectId = '';
  const app = await renderApp({
    services,
    seedData: async (stores) => {
      projectId = await insertProject(stores, fields);
    },
  });
  await pressButton(app.stores.projects.getProject(projectId).name);
  return { ...app, projectId };
}
