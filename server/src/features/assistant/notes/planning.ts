import { APP_CITATION, citeDecree, citeRegulation, ENAIRE_CITATION } from './note';
import type { Note } from './note';

export const PLANNING_NOTES: Note[] = [
  {
    id: 'planning',
    citations: [citeRegulation('UAS.OPEN.050–060'), APP_CITATION],
    en: {
      title: 'Planning a flight',
      text: 'Start with the place, because permissions take longest. Tap New flight, draw the area and set the height and time: Vencejo lists the published zones and NOTAMs that apply.\n\nAllow five calendar days for an urban notice and up to two months for a coordination. Then check the drone, your papers and the forecast in the briefing, and check it all again on the day.',
      keywords:
        'plan, prepare, organise, where can i fly, where to fly, where i can fly, fly here, fly there, first flight, steps, where am i allowed, where is it legal, where can i take, somewhere to fly, place to fly, spot, get started, where do i start, planner',
    },
    es: {
      title: 'Planificar un vuelo',
      text: 'Empieza por el lugar, porque los permisos son lo más lento. Toca Nuevo vuelo, dibuja la zona y fija altura y hora: Vencejo te muestra las zonas y los NOTAM publicados que te afectan.\n\nCuenta con cinco días naturales para la comunicación urbana y hasta dos meses para una coordinación. Luego revisa dron, papeles y previsión en el briefing, y vuelve a comprobarlo todo el mismo día.',
      keywords:
        'planificar, planear, preparar, organizar, dónde puedo volar, dónde se puede volar, dónde volar, volar aquí, volar allí, primer vuelo, pasos a seguir, sitio para volar, lugar para volar, dónde está permitido, por dónde empiezo, en qué sitios, planifico, planificación, organizo',
    },
  },
  {
    id: 'layers',
    citations: [citeDecree('art. 36.3'), ENAIRE_CITATION],
    en: {
      title: 'The map’s seven layers',
      text: 'The map shows geographical zones (red), controlled airspace (violet), airfields (orange), NOTAMs (pink), infrastructure (grey), protected nature (green) and photography zones (teal).\n\nWhere zones overlap, all of them apply. Hiding a layer does not take it out of the check. The official map is drones.enaire.es.',
      keywords:
        'layer, map, colour, color, legend, overlap, types of zone, kinds of zone, enaire, purple, violet, orange, pink, grey, teal, green area, green zone, shaded',
    },
    es: {
      title: 'Las siete capas del mapa',
      text: 'El mapa muestra zonas geográficas (rojo), espacio aéreo controlado (violeta), aeródromos (naranja), NOTAM (rosa), infraestructuras (gris), espacios naturales (verde) y vuelo fotográfico (turquesa).\n\nSi varias zonas se solapan, se aplican todas. Ocultar una capa no la quita de la comprobación. El mapa oficial es drones.enaire.es.',
      keywords:
        'capa, mapa, colores, leyenda, solapan, superponen, tipos de zona, enaire, morada, violeta, lila, naranja, rosa, gris, turquesa, zona verde, sombreada',
    },
  },
  {
    id: 'verdicts',
    citations: [APP_CITATION],
    en: {
      title: 'What the airspace result means',
      text: '• Prohibited: move the area.\n• Permission needed: a zone requires authorisation or coordination.\n• Conditions apply: read the zone’s rules.\n• Check incomplete: data is missing or stale (NOTAMs after 2 hours, zones after 7 days).\n• Not covered: the area leaves Spain, and I know nothing about the rules there.\n• No published restriction found: nothing in the data applies. It is not a permission.',
      keywords:
        'verdict, result, check incomplete, not covered, no published restriction, conditions apply, stale, offline, no signal, up to date, abroad, outside spain, permission needed, how old, how fresh, no internet, portugal, france, andorra, gibraltar',
    },
    es: {
      title: 'Qué significa el resultado del espacio aéreo',
      text: '• Prohibido: mueve la zona de vuelo.\n• Requiere permiso: una zona exige autorización o coordinación.\n• Con condiciones: lee las normas de la zona.\n• Comprobación incompleta: faltan datos o son antiguos (2 horas los NOTAM, 7 días las zonas).\n• Área no cubierta: sale de España, y no conozco las normas de allí.\n• No consta restricción publicada: nada en los datos te afecta. No es un permiso.',
      keywords:
        'veredicto, resultado, comprobación incompleta, no cubierta, no consta restricción, con condiciones, desactualizado, sin conexión, sin cobertura, extranjero, fuera de españa, requiere permiso, actualizan, sin internet, portugal, francia, andorra, gibraltar',
    },
  },
  {
    id: 'zoneFloors',
    citations: [citeDecree('art. 41.1'), ENAIRE_CITATION],
    en: {
      title: 'A zone’s lower and upper limits',
      text: 'The lower limit is the one that matters: a 100 m flight enters a zone that runs from 45 m to 900 m. AGL is measured from the ground and AMSL from sea level.\n\nAround aerodromes and heliports, heights count from the facility’s reference point. On ground 30 m higher than that, a 45 m floor is only 15 m above you. When an elevation is unknown, Vencejo says that the zone may apply.',
      keywords:
        'floor, ceiling, lower limit, upper limit, agl, amsl, sea level, reference point, 45 m, 900, may apply, zone starts, under zone',
    },
    es: {
      title: 'Límites inferior y superior de una zona',
      text: 'El que importa es el inferior: un vuelo a 100 m entra en una zona que va de 45 a 900 m. AGL se mide desde el terreno y AMSL desde el nivel del mar.\n\nJunto a aeródromos y helipuertos, las alturas cuentan desde su punto de referencia. Si tu terreno está 30 m más alto, un límite de 45 m queda a solo 15 m sobre ti. Cuando falta una elevación, Vencejo indica que la zona puede afectarte.',
      keywords:
        'límite inferior, límite superior, techo, agl, amsl, nivel de mar, punto de referencia, 45 m, 900, zona empieza, debajo de zona',
    },
  },
  {
    id: 'coordination',
    citations: [citeDecree('art. 43')],
    en: {
      title: 'Asking for coordination',
      text: 'Write to the contact in the zone’s details; ENAIRE takes requests at planea.enaire.es. Give your reasons, identity, contact details, operator number, serial numbers and remote ID status.\n\nEach of its two stages can take a month. Everyone involved must expressly agree, and silence means refusal. Keep the papers for three years.',
      keywords:
        'coordination, coordination take, request permission, ask for permission, get permission, apply for permission, no reply, no answer, never replied, silence, planea, never answered, not answered, not replied, t answer, t reply, request, who do i contact, who do i ask, lead time, who do i email, who do i write',
    },
    es: {
      title: 'Pedir una coordinación',
      text: 'Escribe al contacto que figura en la zona; ENAIRE recibe las solicitudes en planea.enaire.es. Indica motivos, identidad, datos de contacto, número de operador, números de serie y si llevas identificación a distancia.\n\nCada una de sus dos fases puede tardar un mes. Hace falta el acuerdo expreso de todos, y el silencio equivale a una negativa. Guarda los documentos tres años.',
      keywords:
        'coordinación, coordinar, tarda coordinación, pedir permiso, pido permiso, solicitar permiso, no contestan, no responden, silencio, solicitud, no me contestan, no me responden, sin respuesta, a quién pido, pedir autorización, solicitar autorización, a quién escribo, den permiso, conseguir permiso',
    },
  },
  {
    id: 'risk',
    citations: [citeRegulation('UAS.OPEN.060, UAS.SPEC.060'), APP_CITATION],
    en: {
      title: 'Assessing the risk',
      text: 'Go through four things:\n\n• Ground: people, roads, buildings and obstacles.\n• Air: zones, NOTAMs and other aircraft.\n• Conditions: wind at your height, rain, light and Kp.\n• You and the drone: fitness, battery and maintenance.\n\nA lower height, a smaller area or a quieter hour reduces most risks. Decide beforehand where to land in an emergency or after a lost link.',
      keywords:
        'risk, risky, hazard, safe, safety, dangerous, assessment, mitigate, go wrong, emergency landing, lost link, lose signal, worry, emergency, signal loss, lose connection, precaution, watch out',
    },
    es: {
      title: 'Evaluar el riesgo',
      text: 'Repasa cuatro cosas:\n\n• Tierra: personas, carreteras, edificios y obstáculos.\n• Aire: zonas, NOTAM y otras aeronaves.\n• Condiciones: viento a tu altura, lluvia, luz y Kp.\n• Tú y el dron: estado físico, batería y mantenimiento.\n\nMenos altura, una zona menor o una hora más tranquila reducen casi todos los riesgos. Decide antes dónde aterrizar en una emergencia o si pierdes el enlace.',
      keywords:
        'riesgo, arriesgado, peligro, es seguro, con seguridad, de seguridad, evaluar, mitigar, salir mal, aterrizaje de emergencia, pierdo señal, pérdida de enlace, emergencia, precauciones, pierde señal, pierdo conexión, peligroso, cuidado',
    },
  },
  {
    id: 'preFlight',
    citations: [citeRegulation('UAS.OPEN.060, UAS.SPEC.060')],
    en: {
      title: 'Before take-off',
      text: '• Be fit to fly, and carry proof of your training.\n• Check the zones again, and look for obstacles and people.\n• Check the drone’s condition, mass, battery, remote ID and geo-awareness data.\n• Brief any observer and participants.\n• Stay on the ground if an emergency response is under way nearby.\n\nEach flight’s checklist adds the items for its category and site.',
      keywords:
        'checklist, preflight, pre flight, before take off, before takeoff, before i take off, check before, documents, papers, paperwork, bring, alcohol, beer, drunk, tired, wildfire, firefighters, rescue, before taking off, before flying, before flight, before i fly, carry with me, drink, wine, fire, ill',
    },
    es: {
      title: 'Antes de despegar',
      text: '• Vuela solo si estás en condiciones y lleva la prueba de tu formación.\n• Vuelve a mirar las zonas y busca obstáculos y personas.\n• Revisa estado, masa, batería, identificación a distancia y geoconsciencia del dron.\n• Informa al observador y a los participantes.\n• No despegues si hay un operativo de emergencia cerca.\n\nLa lista de cada vuelo añade los puntos de su categoría y su entorno.',
      keywords:
        'checklist, lista de comprobación, prevuelo, antes de despegar, revisar antes, comprobar antes, documentos, documentación, papeles, llevar encima, alcohol, cerveza, cansado, incendio, bomberos, rescate, antes de volar, antes de vuelo, antes de despegue, beber, bebido, fuego',
    },
  },
  {
    id: 'postFlight',
    citations: [citeRegulation('art. 19, UAS.SPEC.050'), APP_CITATION],
    en: {
      title: 'After landing',
      text: 'Secure the drone, inspect it and its batteries, and log the flight. That is good practice in Open; in Specific you must record the flight and any anomaly. Close any coordination as agreed, keep its papers, and consider whether anything has to be reported as an occurrence.',
      keywords:
        'postflight, post flight, after landing, after flight, after flying, after i land, finish flying, landed, when i finish, afterwards, once i land',
    },
    es: {
      title: 'Después de aterrizar',
      text: 'Asegura el dron, revísalo junto con las baterías y anota el vuelo. En abierta es una buena práctica; en específica debes registrar el vuelo y cualquier anomalía. Cierra la coordinación como se acordó, guarda sus documentos y valora si hay algún suceso que notificar.',
      keywords:
        'posvuelo, postvuelo, después de aterrizar, tras aterrizar, después de vuelo, después de volar, tras vuelo, terminar vuelo, acabar vuelo, a aterrizar, a terminar, a acabar, he aterrizado, cerrar vuelo',
    },
  },
];
