import { WEATHER_LIMITS } from '@vencejo/core';
import { APP_CITATION } from './note';
import type { Citation, Note } from './note';

const {
  windMs,
  gustMs,
  precipitationPercent,
  minTemperatureC,
  maxTemperatureC,
  cautionKp,
  highKp,
} = WEATHER_LIMITS;
const visibilityKm = WEATHER_LIMITS.visibilityM / 1000;

export const FORECAST_CITATION: Citation = {
  en: 'Weather data by Open-Meteo.com',
  es: 'Datos meteorológicos de Open-Meteo.com',
};
export const KP_CITATION: Citation = { en: 'Kp by NOAA SWPC', es: 'Kp de NOAA SWPC' };

export const WEATHER_NOTES: Note[] = [
  {
    id: 'wind',
    citations: [APP_CITATION],
    en: {
      title: 'Wind and gusts',
      text: `Vencejo warns from ${windMs} m/s of wind, or your drone’s own limit if it is lower, and from ${gustMs} m/s in gusts. It uses the strongest wind up to your flight’s height, which is often well above what you feel on the ground.\n\nStay within the maker’s limit, and head out into the wind so that the way back takes less battery.`,
      keywords: 'wind, windy, gust, gusty, breeze, breezy, blowing, knots, gale, turbulence',
    },
    es: {
      title: 'Viento y rachas',
      text: `Vencejo avisa desde ${windMs} m/s de viento, o desde el límite de tu dron si es menor, y desde ${gustMs} m/s en rachas. Usa el viento más fuerte hasta la altura de tu vuelo, que suele superar con mucho al que notas en el suelo.\n\nRespeta el límite del fabricante y sal contra el viento, para que la vuelta gaste menos batería.`,
      keywords:
        'viento, racha, ráfaga, ventoso, mucho aire, hace aire, sopla, cierzo, tramontana, vendaval, nudos, turbulencia, levante',
    },
  },
  {
    id: 'precipitation',
    citations: [APP_CITATION],
    en: {
      title: 'Rain, fog and thunderstorms',
      text: `Vencejo warns when the chance of rain or snow reaches ${precipitationPercent}%, and advises caution for thunderstorms and for visibility below ${visibilityKm} km. Unless its maker says otherwise, assume that your drone is not waterproof. In fog or cloud you cannot keep it in sight.`,
      keywords:
        'rain, rainy, drizzle, wet, snow, fog, foggy, mist, cloud, visibility, storm, thunderstorm, lightning, waterproof, shower, hail, thunder, haze, humidity',
    },
    es: {
      title: 'Lluvia, niebla y tormentas',
      text: `Vencejo avisa cuando la probabilidad de lluvia o nieve llega al ${precipitationPercent} %, y pide precaución con tormenta o con visibilidad inferior a ${visibilityKm} km. Salvo que el fabricante diga otra cosa, da por hecho que tu dron no resiste el agua. Con niebla o entre nubes no lo tendrás a la vista.`,
      keywords:
        'lluvia, llueve, llover, lloviendo, llovizna, chispea, mojar, nieve, nevando, niebla, nubes, visibilidad, tormenta, rayos, chubasco, granizo, bruma, calima, humedad, nublado',
    },
  },
  {
    id: 'temperature',
    citations: [APP_CITATION],
    en: {
      title: 'Cold and heat',
      text: `Vencejo warns below ${minTemperatureC} °C and above ${maxTemperatureC} °C. Cold shortens battery life and can ice the propellers, so keep batteries warm and land early. In heat, keep the drone and batteries in the shade. The maker’s range comes first if it is narrower.`,
      keywords:
        'temperature, cold, freezing, ice, frost, winter, hot, heat, heatwave, degrees, below zero, celsius, overheat, icing',
    },
    es: {
      title: 'Frío y calor',
      text: `Vencejo avisa por debajo de ${minTemperatureC} °C y por encima de ${maxTemperatureC} °C. El frío acorta la batería y puede helar las hélices: lleva las baterías templadas y aterriza antes. Con calor, deja el dron y las baterías a la sombra. Si el margen del fabricante es menor, manda el suyo.`,
      keywords:
        'temperatura, frío, helada, hielo, invierno, calor, grados, bajo cero, calienta, sobrecalentamiento, congelar',
    },
  },
  {
    id: 'kp',
    citations: [APP_CITATION, KP_CITATION],
    en: {
      title: 'The Kp index',
      text: `Kp measures geomagnetic disturbance from 0 to 9. When it is high, satellite positioning can be less reliable. Vencejo advises caution at ${cautionKp} and warns from ${highKp}, where NOAA’s storm scale starts. Then be ready to take manual control, and do not rely on return-to-home.\n\nNOAA forecasts about three days; later days use its rougher 27-day outlook.`,
      keywords:
        'kp, k index, geomagnetic, solar storm, solar flare, solar activity, magnetic, magnetic storm, space weather, gps, gnss, satellite, compass, aurora',
    },
    es: {
      title: 'El índice Kp',
      text: `El Kp mide la perturbación geomagnética de 0 a 9. Cuando es alto, el posicionamiento por satélite puede ser menos fiable. Vencejo pide precaución con ${cautionKp} y avisa desde ${highKp}, donde empieza la escala de tormentas de la NOAA. En ese caso, prepárate para pilotar a mano y no te fíes del regreso automático.\n\nLa NOAA prevé unos tres días; para los siguientes se usa su estimación a 27 días.`,
      keywords:
        'kp, geomagnética, tormenta solar, tormenta geomagnética, llamarada, actividad solar, magnética, gps, gnss, satélite, brújula, aurora',
    },
  },
  {
    id: 'forecast',
    citations: [APP_CITATION, FORECAST_CITATION],
    en: {
      title: 'The forecast',
      text: 'Vencejo checks the hours of your flight against a five-day forecast for its site: wind, gusts, rain, temperature, visibility, thunderstorms and Kp. If there is a warning, the flight’s details suggest better times.\n\nBeyond five days, or without data, the weather is unknown, not good. Confirm it with AEMET and at the site.',
      keywords:
        'weather, forecast, aemet, best time, better time, good day, when should i fly, conditions like, best day',
    },
    es: {
      title: 'La previsión meteorológica',
      text: 'Vencejo compara las horas de tu vuelo con la previsión a cinco días del lugar: viento, rachas, lluvia, temperatura, visibilidad, tormentas y Kp. Si hay un aviso, el detalle del vuelo te propone mejores horas.\n\nA más de cinco días, o sin datos, el tiempo es desconocido, no bueno. Confírmalo con AEMET y sobre el terreno.',
      keywords:
        'qué tiempo, buen tiempo, mal tiempo, estará tiempo, meteorología, meteorológica, meteo, clima, previsión, pronóstico, aemet, mejor hora, mejor momento, buen día, tiempo hará, tiempo hace, mejor día, parte meteorológico',
    },
  },
];
