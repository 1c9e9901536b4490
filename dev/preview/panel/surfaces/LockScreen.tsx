import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import {
  formatClockTime,
  formatWeekdayDate,
} from '../../../../src/domain/format/formatDates';
import type { AppStores } from '../../../../src/stores/createAppStores';
import type { FakeReminderServices } from '../../../fakes/reminders/createFakeReminderServices';
import { DynamicIsland, LiveActivityBanner } from './LiveActivityViews';
import {
  CircularWidget,
  HomeScreenWidget,
  RectangularWidget,
  type WidgetProps,
} from './WidgetViews';

export interface SurfaceProps {
  stores: AppStores;
  fakes: FakeReminderServices;
}

/** Returns each project on the snapshot's first day, the default one first. */
function listWidgetProps({
  widgets,
  links,
}: FakeReminderServices): WidgetProps[] {
  return (widgets.snapshot?.projects ?? [])
    .flatMap((project) =>
      project.days.slice(0, 1).map((day) => ({
        project,
        day,
        onClick: () => links.emitUrl(project.url),
      })),
    )
    .sort(
      (first, second) =>
        Number(second.day.isDefault) - Number(first.day.isDefault),
    );
}

export const LockScreen = observer(function LockScreen({
  stores,
  fakes,
}: SurfaceProps): ReactElement {
  const { time, preferences } = stores;
  const activityState = fakes.liveActivity?.state;
  const [defaultWidget, ...otherWidgets] = listWidgetProps(fakes);
  return (
    <section className="lock-screen" aria-label="Widgets and pinned status">
      <DynamicIsland state={activityState} />
      <p>
        {formatWeekdayDate(time.today, preferences.format)}
        <time>
          {formatClockTime(time.now, {
            ...preferences.format,
            uses24HourClock: true,
          })}
        </time>
      </p>
      {defaultWidget && (
        <div className="accessories">
          <RectangularWidget {...defaultWidget} />
          {otherWidgets.slice(0, 2).map((props) => (
            <CircularWidget key={props.project.id} {...props} />
          ))}
        </div>
      )}
      {activityState ? (
        <LiveActivityBanner
          state={activityState}
          onClick={() => fakes.links.emitUrl(activityState.url)}
        />
      ) : (
        <p className="placeholder">Pin a batch to see its live status here.</p>
      )}
      <p>Home screen</p>
      {defaultWidget ? (
        <div className="home-screen">
          {otherWidgets.slice(-2).map((props) => (
            <HomeScreenWidget key={props.project.id} size="small" {...props} />
          ))}
          <HomeScreenWidget size="medium" {...defaultWidget} />
        </div>
      ) : (
        <p className="placeholder">Start a batch to see its widgets here.</p>
      )}
    </section>
  );
});
