import { citeDecree } from './note';
import type { Note } from './note';

export const URBAN_NOTES: Note[] = [
  {
    id: 'urban',
    citations: [citeDecree('art. 40')],
    en: {
      title: 'Towns, buildings and beaches',
      text: 'Urban means built-up areas, serviced residential, commercial or industrial land, and public leisure areas with facilities, such as city parks and equipped beaches.\n\nThere, an operator who has to register must notify the Interior Ministry five calendar days ahead. In Open, do not pass over buildings or their yards, and keep 5 m from them with a C1 of 250 g or more, or 30 m with a C2 (5 m at low speed). A building’s owner or manager can waive these building limits.',
      keywords:
        'urban, city, town, village, downtown, built up, building, house, roof, garden, backyard, yard, neighbour, neighbourhood, street, beach, city park, local park, residential, home, property, balcony, terrace, apartment, suburb, estate, square, centre, neighbor, public park, in park, villa, flat, hotel, facade, real estate, center, old town',
    },
    es: {
      title: 'Ciudades, edificios y playas',
      text: 'Son entorno urbano los núcleos de población, el suelo residencial, comercial o industrial urbanizado y las áreas públicas de ocio con instalaciones, como parques municipales y playas equipadas.\n\nAllí, el operador obligado a registrarse debe comunicarlo a Interior con cinco días naturales de antelación. En abierta, no sobrevueles edificios ni sus patios, y mantén 5 m con un C1 de 250 g o más, o 30 m con un C2 (5 m a baja velocidad). El propietario o gestor del edificio puede eximirte de estos límites.',
      keywords:
        'urbano, ciudad, pueblo, población, urbanización, edificio, casa, vivienda, tejado, jardín, patio, vecino, barrio, calle, playa, parque municipal, polígono industrial, casco urbano, chalet, parcela, propiedad, terraza, balcón, azotea, plaza, fachada, en parque, inmobiliaria, piso, nave industrial, pleno centro, centro de, casco antiguo',
    },
  },
  {
    id: 'urbanNotice',
    citations: [citeDecree('art. 40.3')],
    en: {
      title: 'Notifying the Interior Ministry',
      text: 'An operator who has to register must notify any flight in an urban area or over a gathering, in any category, at least five calendar days ahead: filing on the 7th covers the 12th.\n\nOne notice can list several flights, each with its date and time slot; to be safe, keep them within four days of the first. It is not a permit, so nothing is granted, but the authorities can limit or forbid the flight.',
      keywords:
        'interior, ministry, notify, notification, police, guardia civil, days notice, much notice, five days, 5 days, prior communication, urban permit, days before, days ahead, in advance, tell police, inform, home office',
    },
    es: {
      title: 'Comunicación previa a Interior',
      text: 'El operador obligado a registrarse debe comunicar todo vuelo en entorno urbano o sobre concentraciones de personas, en cualquier categoría, con al menos cinco días naturales: si la presentas el 7, vale para el 12.\n\nUna comunicación puede incluir varios vuelos, cada uno con su fecha y franja horaria; por prudencia, que no pasen de cuatro días tras el primero. No es un permiso y no se concede nada, pero la autoridad puede limitar o prohibir el vuelo.',
      keywords:
        'a interior, de interior, ministerio, comunicar, comunicación, comunicación previa, avisar, policía, guardia civil, cinco días, 5 días, permiso urbano, días antes, días de antelación, comunicar a interior, notificar a interior, aviso a, interior',
    },
  },
  {
    id: 'urbanFiling',
    citations: [
      citeDecree('art. 40.3'),
      {
        en: 'Pilots’ accounts of sede.interior.gob.es, unverified',
        es: 'Descripciones de sede.interior.gob.es hechas por pilotos, sin verificar',
      },
    ],
    en: {
      title: 'Filing the Interior Ministry’s form',
      text: 'As pilots describe it, you sign in at sede.interior.gob.es with a digital certificate or DNIe, choose “Alta comunicación”, enter the operator, pilot, flight, area and drone, and sign with AutoFirma. Keep the receipt and its number. The site may have changed.\n\nUrban permits, under More, prepares your answers for copying. It does not file them.',
      keywords:
        'form, ministry form, fill in, fill out, file notice, file notification, submit notice, submit notification, how do i file, autofirma, digital certificate, dnie, website, receipt, online form, sign form, portal, clave',
    },
    es: {
      title: 'Presentar el formulario de Interior',
      text: 'Según cuentan los pilotos, entras en sede.interior.gob.es con certificado digital o DNIe, eliges «Alta comunicación», rellenas operador, piloto, operación, zona y aeronave, y firmas con AutoFirma. Guarda el justificante y su número. La web puede haber cambiado.\n\nPermisos urbanos, en Más, te prepara los datos para copiarlos. No los presenta por ti.',
      keywords:
        'formulario, rellenar, presentar comunicación, enviar comunicación, firmar, autofirma, certificado digital, dnie, sede electrónica, justificante, trámite, tramitar, clave, página web, presento',
    },
  },
  {
    id: 'regionalNotices',
    citations: [
      citeDecree('art. 40'),
      { en: 'Catalan Order INT/67/2019', es: 'Orden catalana INT/67/2019' },
    ],
    en: {
      title: 'Catalonia, the Basque Country and town halls',
      text: 'The decree names only the Interior Ministry, so send it the urban notice wherever you fly. Catalonia set up its own notice to the Mossos d’Esquadra under the former decree, and the Ertzaintza may have one. I cannot confirm that either is in force, so ask them. Some town halls reportedly add a permit of their own.',
      keywords:
        'catalonia, catalunya, mossos, notify mossos, basque, euskadi, ertzaintza, town hall, city hall, council, regional, barcelona, girona, bilbao, donostia, san sebastian, catalan, municipal',
    },
    es: {
      title: 'Cataluña, País Vasco y ayuntamientos',
      text: 'El real decreto solo menciona a Interior, así que envíale la comunicación vueles donde vueles. Cataluña creó un aviso propio a los Mossos d’Esquadra con el decreto anterior, y puede que la Ertzaintza tenga otro. No puedo confirmar que sigan vigentes: pregúntales. Al parecer, algunos ayuntamientos añaden su propio permiso.',
      keywords:
        'cataluña, catalunya, mossos, a mossos, país vasco, euskadi, ertzaintza, a ertzaintza, ayuntamiento, ordenanza, autonómica, barcelona, girona, bilbao, donostia, san sebastián, comunidad autónoma, permiso municipal',
    },
  },
];
