import {
  type StaticScreenProps,
  useFocusEffect,
} from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { ActionButton } from '../../components/controls/ActionButton';
import { PileIllustration } from '../../components/display/PileIllustration';
import { Typography } from '../../components/display/Typography';
import { YieldValue } from '../../components/display/YieldValue';
import { StarRating } from '../../components/indicators/StarRating';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { ScrollContent } from '../../components/layout/ScrollContent';
import {
  type FinishedProjectProps,
  HarvestGate,
} from '../../components/states/HarvestGate';
import { formatYield } from '../../domain/harvest/formatYield';
import { useIsCompactHeight } from '../../hooks/layout/useIsCompactHeight';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppStores } from '../../hooks/useAppStores';
import { spacingScale } from '../../theme/metrics';
import { formatCount } from '../../utils/formatCount';
import { LeafParticles } from './components/LeafParticles';
import { SpringEntrance } from './components/SpringEntrance';

const CELEBRATION_DURATION_MS = 4000;
const TITLE = 'You made compost!';

const Celebration = observer(function Celebration({
  assessment,
  harvest,
}: FinishedProjectProps): ReactElement {
  const { preferences, services } = useAppStores();
  const navigation = useAppNavigation();
  const isMotionReduced = useReducedMotion();
  const isCompactHeight = useIsCompactHeight();
  const { format } = preferences;
  const { project, dayCount } = assessment;

  const openSummary = useCallback(
    () => navigation.replace('RunSummary', { projectId: project.id }),
    [navigation, project.id],
  );
  useFocusEffect(
    useCallback(
      () => services.clock.startTimer(openSummary, CELEBRATION_DURATION_MS),
      [openSummary, services.clock],
    ),
  );
  useAnnouncement(`${TITLE} ${formatYield(harvest, format)}.`);

  return (
    <ScreenLayout
      footer={<ActionButton label="See Run Summary" onPress={openSummary} />}
    >
      <ScrollContent>
        <View style={styles.content}>
          <View>
            {!isMotionReduced && <LeafParticles />}
            <SpringEntrance delayMs={0}>
              <PileIllustration width={isCompactHeight ? 160 : 264} />
            </SpringEntrance>
          </View>
          <SpringEntrance delayMs={300}>
            <Typography role="heading" variant="title" align="center">
              {TITLE}
            </Typography>
          </SpringEntrance>
          <SpringEntrance delayMs={600}>
            <YieldValue amount={harvest} format={format} />
          </SpringEntrance>
          <SpringEntrance delayMs={850}>
            <StarRating rating={harvest.rating} size={32} />
          </SpringEntrance>
          <SpringEntrance delayMs={1100}>
            <Typography color="mutedText" align="center">
              {dayCount === 0
                ? `${project.name} is ready for the garden.`
                : `${project.name} went from scraps to soil in ${formatCount(dayCount, 'day')}.`}
            </Typography>
          </SpringEntrance>
        </View>
      </ScrollContent>
    </ScreenLayout>
  );
});

export function HarvestCelebrationScreen({
  route,
}: StaticScreenProps<{ projectId: string }>): ReactElement {
  return (
    <HarvestGate projectId={route.params.projectId}>
      {(props) => <Celebration {...props} />}
    </HarvestGate>
  );
}

const styles = StyleSheet.create({
  // Extends over the screen margins, so that particles are clipped at the edge.
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacingScale.md,
    marginHorizontal: -spacingScale.lg,
    paddingHorizontal: spacingScale.xl,
    overflow: 'hidden',
  },
});
