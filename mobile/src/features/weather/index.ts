export { WEATHER_APPEARANCES } from './appearance';
export { BetterTimes } from './components/BetterTimes';
export { WeatherCard } from './components/WeatherCard';
export { WeatherSnapshotCard } from './components/WeatherSnapshotCard';
export { useWeather } from './hooks/useWeather';
export type { WeatherState } from './hooks/useWeather';
export { listWeatherSnapshotRows } from './snapshotText';
export { describeWeatherLevel, describeWeatherWarnings, summarizeWeather } from './warningText';
