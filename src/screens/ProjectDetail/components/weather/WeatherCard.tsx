import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { ListRow } from '../../../../components/controls/ListRow';
import { IconTile } from '../../../../components/display/IconTile';
import { RowsCard } from '../../../../components/layout/Card';
import { WEATHER_ADVICE_TEXT } from '../../../../data/weatherText';
import type { Assessment } from '../../../../domain/assessment/assessProject';
import { localizeTemperatures } from '../../../../domain/format/formatQuantities';
import { describeForecast } from '../../../../domain/weather/describeForecast';
import {
  findForecastCell,
  isExposedToWeather,
} from '../../../../domain/weather/forecast';
import { selectWeatherAdvice } from '../../../../domain/weather/weatherAdvice';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import { useAppStores } from '../../../../hooks/useAppStores';
import { ForecastFooter } from './ForecastFooter';

export const WeatherCard = observer(function WeatherCard({
  assessment,
}: {
  assessment: Assessment;
}): ReactElement | null {
  const { forecasts, preferences, time } = useAppStores();
  const navigation = useAppNavigation();
  const { project } = assessment;

  if (isExposedToWeather(project) && !findForecastCell(project)) {
    return (
      <RowsCard>
        <ListRow
          leading={
            <IconTile icon="map-marker-outline" color="moistureSeries" />
          }
          title="Get weather advice"
          detail="Set a location to hear about rain, heat and frost a day ahead."
          onPress={() =>
            navigation.navigate('ProjectForm', { projectId: project.id })
          }
        />
      </RowsCard>
    );
  }

  const snapshot = forecasts.findSnapshot(project);
  if (!snapshot || assessment.conditions.isFireRisk) {
    return null;
  }
  const summary = describeForecast(snapshot, time.now, preferences.format);
  const advice = selectWeatherAdvice(assessment, snapshot);
  // The summary starts with the rainfall, so it reads best under that advice.
  const adviceWithSummary =
    advice.find(({ id }) => id === 'coverPile') ?? advice[0];
  return (
    <RowsCard>
      {advice.length === 0 && (
        <ListRow
          leading={
            <IconTile icon="weather-partly-cloudy" color="moistureSeries" />
          }
          title="No weather worries"
          detail={summary}
        />
      )}
      {advice.map(({ id, severity }) => {
        const { icon, title, body } = WEATHER_ADVICE_TEXT[id];
        const instruction = localizeTemperatures(body, preferences.format);
        const color =
          severity === 'problem' ? 'statusProblem' : 'moistureSeries';
        return (
          <ListRow
            key={id}
            leading={<IconTile icon={icon} color={color} />}
            title={title}
            detail={
              id === adviceWithSummary?.id
                ? `${summary}\n${instruction}`
                : instruction
            }
          />
        );
      })}
      <ForecastFooter snapshot={snapshot} />
    </RowsCard>
  );
});
