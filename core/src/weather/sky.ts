const SKY_CODES = [
  ['clear', [0, 1]],
  ['partlyCloudy', [2]],
  ['overcast', [3]],
  ['fog', [45, 48]],
  ['drizzle', [51, 53, 55]],
  ['freezingRain', [56, 57, 66, 67]],
  ['rain', [61, 63, 65]],
  ['snow', [71, 73, 75, 77, 85, 86]],
  ['showers', [80, 81, 82]],
  ['thunderstorm', [95, 96, 97, 98, 99]],
] as const;

export type SkyCondition = (typeof SKY_CODES)[number][0] | 'unknown';

export function getSkyCondition(weatherCode: number | null): SkyCondition {
  const entry = SKY_CODES.find(([, codes]) => codes.some(code => code === weatherCode));
  return entry?.[0] ?? 'unknown';
}
