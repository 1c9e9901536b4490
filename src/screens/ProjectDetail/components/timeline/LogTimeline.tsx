import { observer } from 'mobx-react-lite';
import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useMemo,
  useRef,
} from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { ListRow } from '../../../../components/controls/ListRow';
import { GroupHeading } from '../../../../components/display/GroupHeading';
import { IconTile } from '../../../../components/display/IconTile';
import { CardSegment } from '../../../../components/layout/CardSegment';
import { layoutStyles } from '../../../../components/layout/layoutStyles';
import { LogLoadState } from '../../../../components/states/LogLoadState';
import { formatRelativeDate } from '../../../../domain/format/formatDates';
import { buildTimelineItems } from '../../../../domain/photos/photoEntries';
import type { Project } from '../../../../domain/project/project';
import { useAppStores } from '../../../../hooks/useAppStores';
import { spacingScale } from '../../../../theme/metrics';
import { LogEntryRow } from './LogEntryRow';

interface LogTimelineProps {
  project: Project;
  hasProblem: boolean;
  /** Content above the log, which scrolls with it. */
  children: ReactNode;
}

/** A virtualized list of a project's entries, newest first. */
export const LogTimeline = observer(function LogTimeline({
  project,
  hasProblem,
  children,
}: LogTimelineProps): ReactElement {
  const { logs, preferences, time } = useAppStores();
  const log = logs.getLog(project.id);
  const { entries } = log;
  const newestFirst = useMemo(
    () => buildTimelineItems(entries).reverse(),
    [entries],
  );

  // A new phase or problem changes the banner and advice above the log.
  const listRef = useRef<FlatList>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [project.phase, hasProblem]);

  return (
    <FlatList
      ref={listRef}
      data={newestFirst}
      keyExtractor={({ entry }) => entry.id}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0}>
          <LogEntryRow
            entry={item.entry}
            photo={item.photo}
            method={project.method}
            isProjectFinished={project.phase === 'finished'}
          />
        </CardSegment>
      )}
      tabIndex={0}
      windowSize={7}
      contentContainerStyle={layoutStyles.screenContent}
      ListHeaderComponent={
        <View style={[layoutStyles.stack, styles.header]}>
          {children}
          <GroupHeading title="Log" />
          <LogLoadState log={log} />
        </View>
      }
      ListFooterComponent={
        <CardSegment isFirst={entries.length === 0} isLast>
          <ListRow
            leading={<IconTile icon="flag-outline" />}
            title="Started"
            detail={formatRelativeDate(
              project.startedAt,
              time.today,
              preferences.format,
            )}
          />
        </CardSegment>
      }
    />
  );
});

const styles = StyleSheet.create({
  header: { marginBottom: spacingScale.md },
});
