import { citeRegulation } from './note';
import type { Note } from './note';

export const CATEGORY_NOTES: Note[] = [
  {
    id: 'openCategory',
    citations: [citeRegulation('art. 4, UAS.OPEN.020–040')],
    en: {
      title: 'The Open category',
      text: 'Open flights stay in sight and within 120 m of the surface, with a drone below 25 kg. They never pass over crowds, drop anything or carry dangerous goods.\n\n• A1: light drones (C0, C1), near people.\n• A2: C2 only, 30 m from bystanders.\n• A3: away from people, and 150 m from residential, commercial, industrial and leisure areas.\n\nGeographical zones apply on top of this.',
      keywords:
        'open category, subcategory, a1, a2, a3, basic rules, general rules, main rules, drone rules, drone laws, beginner, drop, dangerous goods, rules in spain, regulations, legislation, law, hobby, recreational, tourist, holiday, new to drones, deliver, carry package, rundown, summary, overview, basics, what are rules, rules here',
    },
    es: {
      title: 'La categoría abierta',
      text: 'En abierta se vuela a la vista, a no más de 120 m de la superficie y con menos de 25 kg. Nunca sobre concentraciones de personas, ni soltando objetos, ni con mercancías peligrosas.\n\n• A1: drones ligeros (C0, C1), cerca de personas.\n• A2: solo C2, a 30 m de personas no participantes.\n• A3: lejos de personas y a 150 m de zonas residenciales, comerciales, industriales y recreativas.\n\nAdemás se aplican las zonas geográficas.',
      keywords:
        'categoría abierta, abierta, subcategoría, a1, a2, a3, normas básicas, reglas básicas, normativa básica, normativa de drones, ley de drones, principiante, novato, soltar, lanzar, mercancías peligrosas, normativa, legislación, ley, recreativo, hobby, aficionado, turista, transportar, resumen, lo básico, qué normas, cuáles son normas',
    },
  },
  {
    id: 'height',
    citations: [citeRegulation('art. 4(1), UAS.OPEN.010, UAS.STS-01.010')],
    en: {
      title: 'Maximum height',
      text: 'The limit is 120 m from the surface, not from your take-off point, in Open and in the standard scenarios. Within 50 m of a structure taller than 105 m, it rises to 15 m above the top if the structure’s manager asks for the flight.\n\nAnything higher needs an operational authorisation. A zone can set a much lower limit, often 45 m or 60 m.',
      keywords:
        'height, altitude, how high, higher, maximum height, 120, 400 ft, 400 feet, mountain, hill, cliff, tall, max height, height limit, climb, go up',
    },
    es: {
      title: 'Altura máxima',
      text: 'El límite es de 120 m sobre la superficie, no sobre el punto de despegue, tanto en abierta como en los escenarios estándar. A menos de 50 m de una estructura de más de 105 m, sube hasta 15 m por encima de ella si lo pide su responsable.\n\nPara ir más alto hace falta una autorización operacional. Una zona puede imponer un límite mucho menor, a menudo 45 o 60 m.',
      keywords:
        'altura, altitud, altura máxima, subir, más alto, de alto, tan alto, 120, montaña, acantilado, ladera, metros de altura, cuántos metros, elevar, ascender, límite de altura',
    },
  },
  {
    id: 'people',
    citations: [citeRegulation('art. 4(1), UAS.OPEN.020–040')],
    en: {
      title: 'Distance from people',
      text: 'No Open flight passes over a crowd.\n\n• A1: with a C1, plan so that you do not expect to overfly bystanders.\n• A2: keep 30 m from bystanders, or 5 m in low-speed mode.\n• A3: endanger no bystander, and keep 150 m from residential, commercial, industrial and leisure areas.\n\nPeople count as participants only if they have agreed to take part.',
      keywords:
        'people, person, crowd, bystander, uninvolved, pedestrian, gathering, concert, festival, wedding, stadium, guests, low speed, spectator, audience, match, event, demonstration, protest, parade, marathon, children, hiker, swimmer, someone, sunbather, cyclist, passers, walker, stranger, friends, family, kids playing',
    },
    es: {
      title: 'Distancia a las personas',
      text: 'En abierta nunca se sobrevuelan concentraciones de personas.\n\n• A1: con un C1, planifica para no sobrevolar a personas no participantes.\n• A2: mantén 30 m, o 5 m en modo de baja velocidad.\n• A3: no pongas a nadie en peligro y mantén 150 m con zonas residenciales, comerciales, industriales y recreativas.\n\nSolo es participante quien ha dado su consentimiento.',
      keywords:
        'personas, gente, multitud, aglomeración, concentración, peatones, participantes, concierto, festival, fiestas, procesión, boda, estadio, invitados, baja velocidad, manifestación, público, espectadores, partido, evento, desfile, cabalgata, carrera, feria, niños, bañistas, senderistas, ciclistas, transeúntes, viandantes, amigos, familia, alguien',
    },
  },
  {
    id: 'lineOfSight',
    citations: [citeRegulation('art. 4(1), UAS.OPEN.020, UAS.OPEN.060, UAS.STS-02.020')],
    en: {
      title: 'Keeping the drone in sight',
      text: 'Open and STS-01 flights stay within visual line of sight. If you use an observer, stay in contact throughout. Follow-me mode in A1 is limited to 50 m.\n\nFlying beyond sight belongs in Specific: STS-02 reaches 1 km, or 2 km with airspace observers, and anything further needs an operational authorisation.',
      keywords:
        'line of sight, sight, vlos, bvlos, how far away, how far can, range, see drone, see it, observer, spotter, fpv, goggles, follow me, out of view, how far from me, maximum distance, max distance, binoculars, behind, able to see, t see, eyes on, visual, visible, screen only',
    },
    es: {
      title: 'Volar con el dron a la vista',
      text: 'En abierta y en STS-01 el dron se mantiene dentro del alcance visual. Si tienes un observador, mantén el contacto todo el vuelo. El modo sígueme en A1 se limita a 50 m.\n\nVolar fuera de la vista es categoría específica: STS-02 llega a 1 km, o a 2 km con observadores del espacio aéreo, y más allá hace falta una autorización operacional.',
      keywords:
        'alcance visual, línea de visión, de vista, a vista, vlos, bvlos, alejar, lejos, distancia máxima, ver dron, verlo, observador, fpv, gafas, sígueme, perder de vista, prismáticos, alcance, no lo veo, viéndolo, viendo, visual, solo pantalla',
    },
  },
  {
    id: 'specificCategory',
    citations: [citeRegulation('art. 12, UAS.SPEC.020, UAS.SPEC.050–060')],
    en: {
      title: 'The Specific category',
      text: 'A flight that breaks any Open limit is no longer Open. In Specific you either declare a standard scenario (STS-01 or STS-02) or get an operational authorisation from AESA first.\n\nEither way you need operator registration, insurance, remote ID, the required training, operating procedures and three years of records.',
      keywords:
        'specific, specific category, operational authorisation, operational authorization, operations manual, sora, over 25 kg, spray, exceed, crop spraying, luc, pdra, agricultural',
    },
    es: {
      title: 'La categoría específica',
      text: 'Un vuelo que incumple cualquier límite de la abierta queda fuera de ella. En específica, o declaras un escenario estándar (STS-01 o STS-02) u obtienes antes una autorización operacional de AESA.\n\nEn ambos casos necesitas registro de operador, seguro, identificación a distancia, la formación exigida, procedimientos de operación y tres años de registros.',
      keywords:
        'específica, categoría específica, autorización operacional, manual de operaciones, sora, más de 25 kg, fumigar, fumigación, luc, pdra, agrícola',
    },
  },
  {
    id: 'standardScenarios',
    citations: [citeRegulation('art. 23(4), UAS.STS-01.010–020, UAS.STS-02.010–020')],
    en: {
      title: 'Standard scenarios',
      text: 'Both stay within 120 m, over a controlled ground area.\n\n• STS-01, with a C5: in sight and below 5 m/s. Add a 10 m contingency margin and a buffer of 10, 15, 20 or 25 m for heights of 30, 60, 90 or 120 m (20, 30, 45 or 60 m above 10 kg).\n• STS-02, with a C6: sparsely populated ground and over 5 km of visibility, out to 1 km, or 2 km with observers.\n\nThe national STS-ES declarations reportedly ended on 31 December 2025.',
      keywords:
        'sts, sts 01, sts 02, sts es, standard scenario, national scenario, controlled ground, buffer, contingency',
    },
    es: {
      title: 'Escenarios estándar',
      text: 'Ambos llegan a 120 m y exigen una zona terrestre controlada.\n\n• STS-01, con un C5: a la vista y a menos de 5 m/s. Suma 10 m de contingencia y un margen de 10, 15, 20 o 25 m para alturas de 30, 60, 90 o 120 m (20, 30, 45 o 60 m con más de 10 kg).\n• STS-02, con un C6: zona poco poblada y más de 5 km de visibilidad, hasta 1 km, o 2 km con observadores.\n\nSegún fuentes secundarias, las declaraciones nacionales STS-ES terminaron el 31 de diciembre de 2025.',
      keywords:
        'sts, sts 01, sts 02, sts es, escenario estándar, escenario nacional, zona terrestre controlada, margen, contingencia',
    },
  },
  {
    id: 'night',
    citations: [citeRegulation('art. 2(34), UAS.OPEN.060(2), UAS.SPEC.050(1)')],
    en: {
      title: 'Flying at night',
      text: 'At night the drone must show a green flashing light, in Open and in Specific. Night runs from the end of evening civil twilight to the start of morning civil twilight. Every daytime rule still applies, including keeping the drone in sight.',
      keywords:
        'night, nighttime, dark, dusk, dawn, sunset, sunrise, twilight, green light, flashing, strobe, evening, lights, midnight, after dark, fireworks, 10 pm, 11 pm, stars',
    },
    es: {
      title: 'Vuelo nocturno',
      text: 'De noche el dron debe llevar encendida una luz verde intermitente, en abierta y en específica. La noche va del final del crepúsculo civil vespertino al comienzo del matutino. Siguen valiendo todas las normas del día, incluida la de tener el dron a la vista.',
      keywords:
        'noche, nocturno, oscuro, anochecer, atardecer, amanecer, madrugada, puesta de sol, crepúsculo, luz, luces, estroboscópica, oscuridad, anochece, ocaso, fuegos artificiales',
    },
  },
];
