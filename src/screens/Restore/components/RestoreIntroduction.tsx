import type { ReactElement } from 'react';
import { ListRow } from '../../../components/controls/ListRow';
import { IconTile } from '../../../components/display/IconTile';
import { RowsCard } from '../../../components/layout/Card';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { EmptyListMessage } from '../../../components/states/EmptyListMessage';

export function RestoreIntroduction(): ReactElement {
  return (
    <ScrollContent>
      <EmptyListMessage
        title="Bring your batches back"
        message="Choose a zip that you exported from Tilth, on this phone or another."
      />
      <RowsCard>
        <ListRow
          leading={<IconTile icon="eye-outline" color="moistureSeries" />}
          title="Look first"
          detail="See what’s inside before anything changes"
        />
        <ListRow
          leading={<IconTile icon="shield-check-outline" color="statusOk" />}
          title="Nothing is deleted"
          detail="Your newer entries and edits stay"
        />
        <ListRow
          leading={<IconTile icon="repeat" color="statusAttention" />}
          title="Safe to repeat"
          detail="The same file never adds anything twice"
        />
      </RowsCard>
    </ScrollContent>
  );
}
