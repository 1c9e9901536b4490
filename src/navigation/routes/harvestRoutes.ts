import { AnalyticsScreen } from '../../screens/Analytics/AnalyticsScreen';
import { ChangePhaseScreen } from '../../screens/ChangePhase/ChangePhaseScreen';
import { PlannedLengthScreen } from '../../screens/ChangePhase/PlannedLengthScreen';
import { CompareScreen } from '../../screens/Compare/CompareScreen';
import { HarvestScreen } from '../../screens/Harvest/HarvestScreen';
import { HarvestCelebrationScreen } from '../../screens/HarvestCelebration/HarvestCelebrationScreen';
import { RunSummaryScreen } from '../../screens/RunSummary/RunSummaryScreen';
import { FORM_OPTIONS, SHEET_OPTIONS, TAB_OPTIONS } from '../screenOptions';

export const harvestRoutes = {
  ChangePhase: { screen: ChangePhaseScreen, options: SHEET_OPTIONS },
  PlannedLength: { screen: PlannedLengthScreen, options: SHEET_OPTIONS },
  Harvest: { screen: HarvestScreen, options: FORM_OPTIONS },
  HarvestCelebration: {
    screen: HarvestCelebrationScreen,
    options: { animation: 'fade' } as const,
  },
  RunSummary: { screen: RunSummaryScreen, options: FORM_OPTIONS },
  Analytics: { screen: AnalyticsScreen, options: TAB_OPTIONS },
  Compare: { screen: CompareScreen },
};
