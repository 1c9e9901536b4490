import type { GuidanceText } from './guidanceText';

/** Every method and phase can receive these, so none of them advises turning. */
export const WEATHER_ADVICE_TEXT = {
  shadeBin: {
    icon: 'sun-thermometer-outline',
    title: 'Heat coming: cool or shade the bin',
    body: 'Worms start to die above 30°C. Move it somewhere cool now.',
  },
  insulateBin: {
    icon: 'snowflake',
    title: 'Insulate the bin',
    body: 'Frost is coming. Wrap it in straw or a blanket, or bring it inside.',
  },
  coverPile: {
    icon: 'weather-pouring',
    title: 'Cover the pile',
    body: 'A tarp or lid stops it getting soaked.',
  },
  waterToday: {
    icon: 'watering-can-outline',
    title: 'Water today',
    body: 'It is already dry, and the heat will dry it further.',
  },
} satisfies Record<string, GuidanceText>;

export type WeatherAdviceId = keyof typeof WEATHER_ADVICE_TEXT;

/** The data's CC BY 4.0 licence requires this link wherever it is shown. */
export const WEATHER_CREDIT = {
  label: 'Weather data by Open-Meteo.com',
  url: 'https://open-meteo.com/',
};
