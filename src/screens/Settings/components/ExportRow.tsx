import type { ReactElement } from 'react';
import { ListRow } from '../../../components/controls/ListRow';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

export function ExportRow(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon="export-variant"
      title="Export"
      detail="A zip of your batches, readings and photos"
      onPress={() => navigation.navigate('Export')}
    />
  );
}
