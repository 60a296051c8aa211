import {
  convertHeight,
  convertSpeed,
  convertTemperature,
  BYTES_PER_MB,
  getUtcOffsetMinutes,
} from '@vencejo/core';
import type { HeightUnit, Language, Profile, SpeedUnit, TemperatureUnit } from '@vencejo/core';
import moment from 'moment';
import 'moment/locale/es';

export type UnitPreferences = Pick<Profile, 'speedUnit' | 'heightUnit' | 'temperatureUnit'>;
type Instant = string | number;

export const LOCALES: Record<Language, string> = { en: 'en-GB', es: 'es-ES' };

export const UNIT_SYMBOLS: Record<SpeedUnit | HeightUnit | TemperatureUnit, string> = {
  ms: 'm/s',
  kmh: 'km/h',
  knots: 'kt',
  metres: 'm',
  feet: 'ft',
  celsius: '°C',
  fahrenheit: '°F',
};

const NO_BREAK_SPACE = '\u00a0';

/**
 * Formats metric values in the user's language and units. Instants are shown in `timeZone`, or in
 * the phone's when it is omitted. A calendar date (`YYYY-MM-DD`) takes no time zone.
 */
export class Formatter {
  private readonly numberFormat: Intl.NumberFormat;

  constructor(
    readonly language: Language,
    readonly units: UnitPreferences,
  ) {
    this.numberFormat = new Intl.NumberFormat(LOCALES[language], { maximumFractionDigits: 6 });
  }

  formatNumber(value: number, maxFractionDigits = 0): string {
    // Adding zero turns -0 into 0.
    return this.numberFormat.format(Number(value.toFixed(maxFractionDigits)) + 0);
  }

  formatQuantity(value: number, symbol: string, maxFractionDigits = 0): string {
    const separator = symbol === '%' && this.language === 'en' ? '' : NO_BREAK_SPACE;
    return this.formatNumber(value, maxFractionDigits) + separator + symbol;
  }

  formatSpeed(speedMs: number): string {
    const unit = this.units.speedUnit;
    return this.formatQuantity(
      convertSpeed(speedMs, unit),
      UNIT_SYMBOLS[unit],
      unit === 'ms' ? 1 : 0,
    );
  }

  formatHeight(heightM: number): string {
    const unit = this.units.heightUnit;
    return this.formatQuantity(convertHeight(heightM, unit), UNIT_SYMBOLS[unit]);
  }

  formatTemperature(temperatureC: number): string {
    const unit = this.units.temperatureUnit;
    return this.formatQuantity(convertTemperature(temperatureC, unit), UNIT_SYMBOLS[unit]);
  }

  formatDistance(distanceM: number): string {
    return distanceM < 10_000
      ? this.formatQuantity(distanceM, 'm')
      : this.formatQuantity(distanceM / 1000, 'km', 1);
  }

  formatArea(areaM2: number): string {
    if (areaM2 < 10_000) return this.formatQuantity(areaM2, 'm²');
    return areaM2 < 1_000_000
      ? this.formatQuantity(areaM2 / 10_000, 'ha', 2)
      : this.formatQuantity(areaM2 / 1_000_000, 'km²', 2);
  }

  formatBytes(sizeBytes: number): string {
    const sizeMb = sizeBytes / BYTES_PER_MB;
    if (sizeMb < 1) return this.formatQuantity(Math.ceil(sizeBytes / 1024), 'KB');
    return sizeMb < 1024
      ? this.formatQuantity(sizeMb, 'MB', 1)
      : this.formatQuantity(sizeMb / 1024, 'GB', 1);
  }

  formatDuration(durationMin: number): string {
    const hours = this.formatQuantity(Math.floor(durationMin / 60), 'h');
    const minutes = this.formatQuantity(durationMin % 60, 'min');
    if (durationMin < 60) return minutes;
    return durationMin % 60 === 0 ? hours : `${hours} ${minutes}`;
  }

  /** `pattern` uses Moment's tokens. */
  formatInstant(instant: Instant, pattern: string, timeZone?: string): string {
    const localMoment = moment(instant).locale(this.language);
    if (timeZone) localMoment.utcOffset(getUtcOffsetMinutes(instant, timeZone));
    return localMoment.format(pattern);
  }

  formatDate(dateOrInstant: Instant, timeZone?: string): string {
    return this.formatInstant(dateOrInstant, 'D MMM YYYY', timeZone);
  }

  formatDay(dateOrInstant: Instant, timeZone?: string): string {
    return this.formatInstant(dateOrInstant, 'ddd D MMM', timeZone);
  }

  formatTime(instant: Instant, timeZone?: string): string {
    return this.formatInstant(instant, 'HH:mm', timeZone);
  }

  formatDateTime(instant: Instant, timeZone?: string): string {
    return this.formatInstant(instant, 'D MMM YYYY, HH:mm', timeZone);
  }
}
