import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { ActionButton } from '../../../components/controls/ActionButton';
import { Typography } from '../../../components/display/Typography';
import { BannerCard } from '../../../components/layout/BannerCard';
import { EmptyListMessage } from '../../../components/states/EmptyListMessage';
import { MIN_ROUND_PROJECT_COUNT } from '../../../domain/tasks/rounds';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppStores } from '../../../hooks/useAppStores';
import { formatCount } from '../../../utils/formatCount';

/** The banner above the tasks, or the message that none is due. */
export const TodaySummary = observer(function TodaySummary(): ReactElement {
  const { dueTasks, unfinishedProjectCount } = useAppStores().tasks;
  const navigation = useAppNavigation();
  const canStartRound = unfinishedProjectCount >= MIN_ROUND_PROJECT_COUNT;
  const dueProjectCount = new Set(dueTasks.map(({ project }) => project.id))
    .size;
  const roundButton = canStartRound && (
    <ActionButton
      label="Start a round"
      emphasis={dueProjectCount > 0 ? 'primary' : 'outlined'}
      onPress={() => navigation.navigate('RoundSetup')}
    />
  );

  if (unfinishedProjectCount === 0) {
    return (
      <EmptyListMessage
        title="Nothing on the go"
        message="Start a batch, and this list tells you when to turn, water or check it."
      >
        <ActionButton
          label="Start a batch"
          onPress={() => navigation.navigate('ProjectForm', {})}
        />
      </EmptyListMessage>
    );
  }
  if (dueProjectCount === 0) {
    return (
      <EmptyListMessage
        title="Nothing to do"
        message="Your compost is getting on with it. Enjoy the day."
      >
        {roundButton}
      </EmptyListMessage>
    );
  }
  return (
    <BannerCard>
      <Typography role="heading" variant="heading">
        {`${formatCount(dueProjectCount, 'batch needs', 'batches need')} you`}
      </Typography>
      <Typography variant="caption" color="mutedText">
        {canStartRound
          ? 'Walk your batches and log as you go.'
          : 'When a job is done, one tap ticks it off.'}
      </Typography>
      {roundButton}
    </BannerCard>
  );
});
