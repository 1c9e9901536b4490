import { ImportReadingsScreen } from '../../screens/ImportReadings/ImportReadingsScreen';

export const importRoutes = {
  ImportReadings: { screen: ImportReadingsScreen },
};
