import { citeDecree, ENAIRE_CITATION } from './note';
import type { Note } from './note';

export const ZONE_NOTES: Note[] = [
  {
    id: 'geozones',
    citations: [citeDecree('art. 37, 38'), ENAIRE_CITATION],
    en: {
      title: 'Prohibited, restricted and military zones',
      text: 'Stay out of a prohibited area (LEP). For a restricted one (LER), get authorisation from the responsible body first, and ask that body too about a danger (LED) or segregated area (TSA, TRA). One without a published schedule may be active at any time.\n\nMilitary and state security sites need express permission from their holder or the Defence Ministry.',
      keywords:
        'prohibited, restricted area, restricted zone, no fly, geozone, geographical zone, red zone, danger area, segregated, military, army, barracks, lep, ler, tsa, forbidden zone, banned area, restricted airspace, air base, naval, firing range, prison, red area, led',
    },
    es: {
      title: 'Zonas prohibidas, restringidas y militares',
      text: 'No entres en una zona prohibida (LEP). En una restringida (LER) necesitas antes la autorización del organismo responsable; consúltale también en las peligrosas (LED) y las segregadas (TSA, TRA). Si no tiene horario publicado, puede estar activa en cualquier momento.\n\nLas instalaciones militares y de seguridad del Estado exigen permiso expreso de su titular o de Defensa.',
      keywords:
        'zona prohibida, zona restringida, área restringida, zona geográfica, geozona, zona roja, zona peligrosa, segregada, militar, ejército, cuartel, defensa, lep, tsa, ler, base aérea, campo de tiro, cárcel, prisión, área prohibida, en rojo, led',
    },
  },
  {
    id: 'controlled',
    citations: [citeDecree('art. 42')],
    en: {
      title: 'Controlled airspace',
      text: 'In controlled airspace or a flight information zone (FIZ), no coordination is needed if you stay in sight, at 60 m or lower and outside every aerodrome and heliport zone. Otherwise coordinate with air traffic services, and file a flight plan unless they waive it.\n\nA TMA usually starts far above a drone, so go by its floor.',
      keywords:
        'controlled airspace, ctr, atz, tma, fiz, atc, air traffic, control zone, control tower, 60 m, file flight plan, tower, cta, call tower',
    },
    es: {
      title: 'Espacio aéreo controlado',
      text: 'En espacio aéreo controlado o en una zona de información de vuelo (FIZ) no hay que coordinar si vuelas a la vista, a 60 m o menos y fuera de toda zona de aeródromo o helipuerto. En otro caso, coordina con los servicios de tránsito aéreo y presenta plan de vuelo, salvo que te eximan.\n\nUn TMA suele empezar muy por encima de un dron: fíjate en su límite inferior.',
      keywords:
        'espacio aéreo controlado, espacio controlado, zona controlada, ctr, atz, tma, fiz, atc, tránsito aéreo, control aéreo, torre de control, 60 m, plan de vuelo, controlador, cta, llamar a torre, avisar a torre',
    },
  },
  {
    id: 'airfields',
    citations: [citeDecree('art. 41')],
    en: {
      title: 'Airports, aerodromes and heliports',
      text: 'Inside their zones, coordinate first with the manager and any air traffic service.\n\nAt a public or military aerodrome the zone starts at the ground for 6 km beyond each runway end and 5 km to each side, and at 45 m out to 10 km and 7.5 km. For restricted-use aerodromes it is 3 × 3 km, then 5 × 4.5 km. For heliports it is 2.5 km, then 3.3 km from 90 m up.\n\nAt a model flying field, talk to the club.',
      keywords:
        'airport, aerodrome, airfield, airstrip, runway, heliport, helipad, hospital, model field, model club, from airport, near airport, barajas, prat, landing strip, planes',
    },
    es: {
      title: 'Aeropuertos, aeródromos y helipuertos',
      text: 'Dentro de sus zonas, coordina antes con el gestor y, si lo hay, con el servicio de tránsito aéreo.\n\nEn un aeródromo público o militar, la zona parte del suelo hasta 6 km desde cada cabecera y 5 km a cada lado, y de 45 m hasta 10 km y 7,5 km. En los de uso restringido son 3 × 3 km y después 5 × 4,5 km. En helipuertos, 2,5 km y después 3,3 km a partir de 90 m.\n\nEn un campo de aeromodelismo, habla con el club.',
      keywords:
        'aeropuerto, aeródromo, pista de aterrizaje, helipuerto, hospital, aeromodelismo, ultraligeros, de aeropuerto, barajas, prat, elipuerto, aviones',
    },
  },
  {
    id: 'notams',
    citations: [citeDecree('art. 37.3'), ENAIRE_CITATION],
    en: {
      title: 'NOTAMs',
      text: 'A NOTAM is a temporary notice that either restricts an area or warns of activity in it. Its dates and hours are in UTC, and Vencejo compares them with your flight. If one restricts your area, fly outside its hours or get authorisation from the body it names.\n\nNew ones appear at any time, so check again on the day. The official source is ICARO XXI (notampib.enaire.es).',
      keywords:
        'notam, temporary, temporary restriction, notice to airmen, icaro, utc, zulu, tfr, airspace closed, closure',
    },
    es: {
      title: 'NOTAM',
      text: 'Un NOTAM es un aviso temporal que restringe una zona o advierte de una actividad en ella. Sus fechas y horas van en UTC, y Vencejo las compara con tu vuelo. Si uno restringe tu zona, vuela fuera de su horario o pide autorización al organismo que indique.\n\nPueden salir nuevos en cualquier momento: compruébalo otra vez el mismo día. La fuente oficial es ICARO XXI (notampib.enaire.es).',
      keywords:
        'notam, notams, restricción temporal, aviso temporal, icaro, utc, zulú, cierre de espacio',
    },
  },
  {
    id: 'infrastructure',
    citations: [citeDecree('art. 39')],
    en: {
      title: 'Roads, railways and other infrastructure',
      text: 'Roads, railways, ports, and energy, water, fuel and telecommunications sites are protected. Without the manager’s express permission, keep 25 m to the side of linear ones and 10 m from the rest, unless you are more than 50 m above their top.\n\nThe rule holds even where the map shows nothing, and much of this infrastructure may be unmapped.',
      keywords:
        'infrastructure, road, motorway, highway, railway, railroad, tracks, train line, train tracks, train station, port, harbour, power line, power plant, power station, pylon, substation, wind turbine, wind farm, solar farm, dam, antenna, bridge, train, rail, cables, mast, reservoir, marina, refinery, pipeline, solar panels, high voltage, electricity, telecom',
    },
    es: {
      title: 'Carreteras, vías y otras infraestructuras',
      text: 'Están protegidas las carreteras, las vías de tren, los puertos y las instalaciones de energía, agua, combustible y telecomunicaciones. Sin permiso expreso de su gestor, mantén 25 m en horizontal con las lineales y 10 m con las demás, salvo que vayas más de 50 m por encima.\n\nLa norma vale aunque el mapa no muestre nada, y puede que muchas no figuren en él.',
      keywords:
        'infraestructura, carretera, autovía, autopista, tren, ferrocarril, vía, vías, adif, puerto, línea eléctrica, tendido, alta tensión, central eléctrica, subestación, aerogenerador, parque eólico, planta solar, presa, antena, puente, ave, renfe, cercanías, estación, cables, torreta, molinos, embalse, pantano, refinería, gasolinera, placas solares, líneas de alta tensión, repetidor',
    },
  },
  {
    id: 'nature',
    citations: [citeDecree('art. 37'), ENAIRE_CITATION],
    en: {
      title: 'Protected nature',
      text: 'National parks, other protected areas and Natura 2000 sites, such as ZEPA bird areas, each set their own rules, from a ban to no limit at all. Ask the site’s manager before you go. Some parks are also restricted airspace, which needs an authorisation of its own.',
      keywords:
        'nature, national park, natural park, nature reserve, protected area, natura, zepa, bird, wildlife, wetland, environmental, reserve, conservation, nesting, animals, forest, donana, teide, picos de europa, ordesa',
    },
    es: {
      title: 'Espacios naturales protegidos',
      text: 'Los parques nacionales, los demás espacios protegidos y la Red Natura 2000, como las ZEPA, tienen cada uno sus normas: desde la prohibición hasta ningún límite. Pregunta a su gestor antes de ir. Algunos parques son además espacio aéreo restringido, que exige su propia autorización.',
      keywords:
        'parque nacional, parque natural, espacio natural, espacio protegido, zona protegida, reserva natural, natura, zepa, aves, pájaros, fauna, humedal, medio ambiente, reserva, paraje, nidos, animales, bosque, doñana, teide, picos de europa, ordesa, lic',
    },
  },
  {
    id: 'photography',
    citations: [citeDecree('art. 37'), ENAIRE_CITATION],
    en: {
      title: 'Restricted photography zones',
      text: 'A restricted photography zone (ZRVF) limits taking images, not the flight itself. Get authorisation before you photograph or film there. ENAIRE’s zone texts direct you to CECAF; confirm the procedure with it. Other zones at the same place still apply.',
      keywords:
        'photography, photograph, photo, picture, film, video, footage, imagery, zrvf, rvf, cecaf',
    },
    es: {
      title: 'Zonas restringidas al vuelo fotográfico',
      text: 'Una zona restringida al vuelo fotográfico (ZRVF) limita la captación de imágenes, no el vuelo en sí. Pide autorización antes de fotografiar o grabar allí. Los textos de ENAIRE remiten al CECAF; confirma con él el trámite. Las demás zonas del lugar siguen aplicándose.',
      keywords:
        'fotografía, fotográfico, vuelo fotográfico, foto, grabar, filmar, vídeo, imágenes, zrvf, rvf, cecaf',
    },
  },
];
