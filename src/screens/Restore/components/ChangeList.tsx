import type { ReactElement } from 'react';
import { ListRow } from '../../../components/controls/ListRow';
import { IconTile } from '../../../components/display/IconTile';
import { RowsCard } from '../../../components/layout/Card';
import type { MergeOutcome } from '../../../stores/restore/planMerge';
import type {
  RestoredItem,
  RestoreSummary,
} from '../../../stores/restore/summarizeRestore';
import type { ColorToken } from '../../../theme/palettes';
import type { IconName } from '../../../types/icon';
import { formatCount } from '../../../utils/formatCount';

const MAX_NAME_COUNT = 3;
const CHANGED_OUTCOMES: MergeOutcome[] = ['added', 'copied', 'updated'];

interface ItemGroup {
  kind: string;
  outcomes: MergeOutcome[];
  nouns: [singular: string, plural?: string];
  icon: IconName;
  color?: ColorToken;
}

const ITEM_GROUPS: ItemGroup[] = [
  {
    kind: 'project',
    outcomes: ['added'],
    nouns: ['batch added', 'batches added'],
    icon: 'sprout-outline',
    color: 'statusOk',
  },
  {
    kind: 'project',
    outcomes: ['copied'],
    nouns: ['deleted batch back as a copy', 'deleted batches back as copies'],
    icon: 'backup-restore',
    color: 'primaryAction',
  },
  {
    kind: 'project',
    outcomes: ['updated'],
    nouns: ['batch updated', 'batches updated'],
    icon: 'update',
    color: 'moistureSeries',
  },
  {
    kind: 'recipe',
    outcomes: CHANGED_OUTCOMES,
    nouns: ['recipe'],
    icon: 'scale-balance',
    color: 'statusAttention',
  },
  {
    kind: 'ingredient',
    outcomes: CHANGED_OUTCOMES,
    nouns: ['ingredient'],
    icon: 'leaf',
    color: 'statusOk',
  },
  {
    kind: 'setting',
    outcomes: CHANGED_OUTCOMES,
    nouns: ['setting'],
    icon: 'cog-outline',
    color: 'moistureSeries',
  },
  {
    kind: 'project',
    outcomes: ['unchanged'],
    nouns: ['batch already up to date', 'batches already up to date'],
    icon: 'check',
  },
];

function formatNames(items: RestoredItem[]): string {
  const names = items.flatMap(({ name }) => name ?? []);
  const text = names.slice(0, MAX_NAME_COUNT).join(', ');
  return names.length > MAX_NAME_COUNT
    ? `${text} and ${names.length - MAX_NAME_COUNT} more`
    : text;
}

export function ChangeList({
  summary,
}: {
  summary: RestoreSummary;
}): ReactElement | null {
  const rows = ITEM_GROUPS.map((itemGroup) => ({
    ...itemGroup,
    items: summary.items.filter(
      ({ kind, outcome }) =>
        kind === itemGroup.kind && itemGroup.outcomes.includes(outcome),
    ),
  })).filter(({ items }) => items.length > 0);
  if (rows.length === 0) {
    return null;
  }
  return (
    <RowsCard>
      {rows.map(({ icon, color, nouns, items }) => (
        <ListRow
          key={nouns[0]}
          leading={<IconTile icon={icon} color={color} />}
          title={formatCount(items.length, ...nouns)}
          detail={formatNames(items)}
        />
      ))}
      {summary.deletedEntryCount > 0 && (
        <ListRow
          leading={<IconTile icon="trash-can-outline" />}
          title={formatCount(
            summary.deletedEntryCount,
            'log entry left out',
            'log entries left out',
          )}
          detail="Entries you deleted from a batch stay deleted"
        />
      )}
    </RowsCard>
  );
}
