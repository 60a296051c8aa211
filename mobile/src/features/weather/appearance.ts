import type { SkyCondition, WeatherLevel, WeatherWarningKind } from '@vencejo/core';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudDrizzle from 'lucide-react-native/icons/cloud-drizzle';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import CloudHail from 'lucide-react-native/icons/cloud-hail';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudMoon from 'lucide-react-native/icons/cloud-moon';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudRainWind from 'lucide-react-native/icons/cloud-rain-wind';
import CloudSnow from 'lucide-react-native/icons/cloud-snow';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Eye from 'lucide-react-native/icons/eye';
import Magnet from 'lucide-react-native/icons/magnet';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Thermometer from 'lucide-react-native/icons/thermometer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wind from 'lucide-react-native/icons/wind';
import type { Tone } from '../../theme';

export const WEATHER_APPEARANCES: Record<WeatherLevel, { tone: Tone; icon: LucideIcon }> = {
  high: { tone: 'danger', icon: CircleAlert },
  caution: { tone: 'warning', icon: TriangleAlert },
  unknown: { tone: 'neutral', icon: CircleQuestionMark },
  clear: { tone: 'success', icon: CircleCheck },
};

export const WARNING_ICONS: Record<WeatherWarningKind | 'unknown', LucideIcon> = {
  wind: Wind,
  gusts: Wind,
  precipitation: CloudRain,
  temperature: Thermometer,
  kp: Magnet,
  visibility: Eye,
  thunderstorm: CloudLightning,
  night: Moon,
  unknown: CircleQuestionMark,
};

const DAY_SKY_ICONS: Record<SkyCondition, LucideIcon> = {
  clear: Sun,
  partlyCloudy: CloudSun,
  overcast: Cloud,
  fog: CloudFog,
  drizzle: CloudDrizzle,
  freezingRain: CloudHail,
  rain: CloudRain,
  snow: CloudSnow,
  showers: CloudRainWind,
  thunderstorm: CloudLightning,
  unknown: CircleQuestionMark,
};

export const SKY_ICONS = {
  day: DAY_SKY_ICONS,
  night: { ...DAY_SKY_ICONS, clear: Moon, partlyCloudy: CloudMoon },
};
