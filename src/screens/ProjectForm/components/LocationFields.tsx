import { observer } from 'mobx-react-lite';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../../../components/controls/ActionButton';
import { ChipGroup } from '../../../components/controls/ChipGroup';
import { InlineMessage } from '../../../components/display/InlineMessage';
import { DecimalField } from '../../../components/forms/DecimalField';
import { LabeledField } from '../../../components/forms/LabeledField';
import { Card } from '../../../components/layout/Card';
import { layoutStyles } from '../../../components/layout/layoutStyles';
import { WrappingRow } from '../../../components/layout/WrappingRow';
import { PermissionDeniedMessage } from '../../../components/states/PermissionDeniedMessage';
import { formatFieldNumber } from '../../../domain/forms/fieldSchemas';
import {
  COORDINATE_DECIMAL_COUNT,
  type ProjectFormValues,
} from '../../../domain/project/projectForm';
import type { SchemaForm } from '../../../hooks/forms/useSchemaForm';
import { useAppStores } from '../../../hooks/useAppStores';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { LocationResult } from '../../../services/LocationProvider';

const UNAVAILABLE_MESSAGE =
  'Tilth couldn’t find where you are. Try again in the open, or type the coordinates.';

const PLACEMENT_OPTIONS = [
  { value: true, label: 'Outdoor' },
  { value: false, label: 'Indoor' },
];

export const LocationFields = observer(function LocationFields({
  form,
  onPlacementChange,
}: {
  form: SchemaForm<ProjectFormValues>;
  onPlacementChange: () => void;
}): ReactElement {
  const { preferences, services } = useAppStores();
  const { isOutdoor, lat } = form.values;
  const [areCoordinatesVisible, setAreCoordinatesVisible] = useState(
    lat !== '',
  );
  const [requestStatus, setRequestStatus] =
    useState<LocationResult['status']>();

  const locationRequest = useAsyncAction(async () => {
    const result = await services.location.requestLocation();
    setRequestStatus(result.status);
    setAreCoordinatesVisible(true);
    if (result.status === 'found') {
      form.setValues({
        lat: formatFieldNumber(
          result.lat,
          preferences.format,
          COORDINATE_DECIMAL_COUNT,
        ),
        lon: formatFieldNumber(
          result.lon,
          preferences.format,
          COORDINATE_DECIMAL_COUNT,
        ),
      });
    }
  }, UNAVAILABLE_MESSAGE);

  return (
    <Card>
      <ChipGroup
        label="Location"
        options={PLACEMENT_OPTIONS}
        isStretched
        value={isOutdoor}
        onChange={(value) => {
          form.setValues({ isOutdoor: value });
          onPlacementChange();
        }}
      />
      {isOutdoor && (
        <>
          <LabeledField label="Location for weather advice (optional)">
            <WrappingRow>
              <ActionButton
                label="Use my location"
                icon="crosshairs-gps"
                emphasis="tonal"
                isCompact
                isBusy={locationRequest.isRunning}
                onPress={locationRequest.runAction}
                style={layoutStyles.grow}
              />
              {!areCoordinatesVisible && (
                <ActionButton
                  label="Type coordinates"
                  emphasis="tonal"
                  isCompact
                  onPress={() => setAreCoordinatesVisible(true)}
                  style={layoutStyles.grow}
                />
              )}
            </WrappingRow>
          </LabeledField>
          {requestStatus === 'denied' && (
            <PermissionDeniedMessage text="Tilth isn’t allowed to use your location. Allow it in Settings, or type the coordinates." />
          )}
          {requestStatus === 'unavailable' && (
            <InlineMessage status="attention" text={UNAVAILABLE_MESSAGE} />
          )}
          {areCoordinatesVisible && (
            <WrappingRow style={styles.coordinates}>
              <DecimalField
                label="Latitude"
                isSigned
                style={styles.coordinate}
                {...form.getFieldProps('lat')}
              />
              <DecimalField
                label="Longitude"
                isSigned
                style={styles.coordinate}
                {...form.getFieldProps('lon')}
              />
            </WrappingRow>
          )}
        </>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  coordinates: { alignItems: 'flex-start' },
  coordinate: { flexGrow: 1, flexBasis: 140 },
});
