import { ProcessRecordScreen } from '../../screens/ProcessRecord/ProcessRecordScreen';

export const processRecordRoutes = {
  ProcessRecord: { screen: ProcessRecordScreen },
};
