import { citeDecree, citeRegulation } from './note';
import type { Note } from './note';

export const OPERATOR_NOTES: Note[] = [
  {
    id: 'operatorRegistration',
    citations: [citeRegulation('art. 14'), citeDecree('art. 49')],
    en: {
      title: 'Registering as an operator',
      text: 'Register with AESA if your drone has a maximum take-off mass of 250 g or more, can strike with over 80 J, or carries a camera, microphone or other sensor that captures personal data. Any Specific flight needs it too.\n\nSo a 249 g camera drone does need registration, unless it is legally a toy (Directive 2009/48/EC). A C0 mark alone does not make it one.',
      keywords:
        'register, registration, sign up, operator, aesa, toy, need operator number, need operator id, sub 250, under 250, 249, enrol, enroll',
    },
    es: {
      title: 'Registro de operador',
      text: 'Regístrate en AESA si tu dron tiene una masa máxima al despegue de 250 g o más, puede impactar con más de 80 J o lleva cámara, micrófono u otro sensor que capte datos personales. En categoría específica es siempre obligatorio.\n\nAsí que un dron de 249 g con cámara sí exige registro, salvo que sea legalmente un juguete (Directiva 2009/48/CE). El marcado C0 no basta para serlo.',
      keywords:
        'registro, registrarme, darme de alta, darse de alta, inscribirme, inscripción, operador, aesa, juguete, necesito número de operador, sub 250, menos de 250, 249, de alta, apuntarme en',
    },
  },
  {
    id: 'operatorNumber',
    citations: [citeRegulation('art. 14(6), 14(8)')],
    en: {
      title: 'The operator number',
      text: 'You get one operator number, and it must be shown on every drone you operate.\n\nAccording to secondary sources it has 16 characters: the country code (ESP), twelve letters or digits and a check character. The three characters after the hyphen are secret, so leave them off the label. A number that starts ESP-RP appears to be a pilot’s, not an operator’s.',
      keywords:
        'operator number, operator id, registration number, sticker, label, plate, display, write on, secret, hyphen, esp rp, stick on, put on drone, qr code, dash, operator code, esp',
    },
    es: {
      title: 'El número de operador',
      text: 'Tienes un único número de operador y debe figurar en todos los drones que operes.\n\nSegún fuentes secundarias tiene 16 caracteres: el país (ESP), doce letras o cifras y un carácter de control. Los tres que siguen al guion son secretos: no los pongas en la etiqueta. Un número que empieza por ESP-RP parece ser de piloto, no de operador.',
      keywords:
        'número de operador, número de registro, pegatina, etiqueta, placa, chapa, identificativa, secreto, guion, esp rp, pegar, poner en dron, rotular, código de operador, qr, ignífuga, esp',
    },
  },
  {
    id: 'aircraftRegistration',
    citations: [citeRegulation('art. 14(7)'), citeDecree('art. 52; BOE-A-2025-14308')],
    en: {
      title: 'Registering the drone itself',
      text: 'Normally the operator registers, not the drone. Only an aircraft with a certified design gets a registration of its own. The Supreme Court annulled the Interior Ministry’s register of drones on 19 June 2025.',
      keywords:
        'register each drone, register every drone, drone itself, aircraft register, second drone, tail number, supreme court, annulled, own registration, another drone, each drone, two drones, several drones, register both',
    },
    es: {
      title: 'Matrícula del dron',
      text: 'Lo normal es que se registre el operador, no el dron. Solo se matriculan las aeronaves de diseño certificado. El Tribunal Supremo anuló el registro de drones del Ministerio del Interior el 19 de junio de 2025.',
      keywords:
        'matrícula, matricular, registrar cada dron, registro de aeronaves, registro de drones, segundo dron, tribunal supremo, anulado, otro dron, cada dron, dos drones, varios drones',
    },
  },
  {
    id: 'insurance',
    citations: [citeDecree('art. 8')],
    en: {
      title: 'Insurance',
      text: 'Liability insurance is compulsory for every flight in A2, Specific or Certified, and for any drone of 20 kg or more. A1 and A3 flights below 20 kg are exempt. A policy taken out per flight is valid.',
      keywords: 'insurance, uninsured, policy, liability, third party, cover, damage',
    },
    es: {
      title: 'Seguro',
      text: 'El seguro de responsabilidad civil es obligatorio en todo vuelo en A2, específica o certificada, y con cualquier dron de 20 kg o más. Los vuelos en A1 y A3 con menos de 20 kg están exentos. Vale una póliza contratada por vuelo.',
      keywords:
        'seguro, asegurar, aseguradora, póliza, responsabilidad civil, rc, terceros, daños, cobertura de seguro',
    },
  },
  {
    id: 'training',
    citations: [citeRegulation('UAS.OPEN.020–040, UAS.STS-01.020, UAS.STS-02.020')],
    en: {
      title: 'Pilot training and certificates',
      text: '• C0, or unmarked below 250 g, in A1: know the maker’s manual.\n• C1 to C4, 250 g or more, or any flight in A3: the A1/A3 certificate.\n• Flying in A2: the A2 certificate as well.\n• Standard scenarios: STS theory, plus practical training for that scenario.\n• Other Specific flights: what the authorisation sets.',
      keywords:
        'licence, license, certificate, training, course, exam, qualification, competency, a1 a3, a2 certificate, a2 licence, test, qualified, pilot card, theory',
    },
    es: {
      title: 'Formación y certificados de piloto',
      text: '• C0, o sin marcado y de menos de 250 g, en A1: conocer el manual del fabricante.\n• De C1 a C4, desde 250 g o cualquier vuelo en A3: el certificado A1/A3.\n• Para volar en A2: además, el certificado A2.\n• Escenarios estándar: teórico STS y formación práctica de ese escenario.\n• Resto de específica: lo que fije la autorización.',
      keywords:
        'licencia, carnet, carné, certificado, título, titulación, formación, curso, examen, a1 a3, certificado a2, sacarme, test, prueba, acreditación, habilitación, teórico',
    },
  },
  {
    id: 'validity',
    citations: [
      citeRegulation('UAS.OPEN.070, UAS.STS-01.020, UAS.SPEC.080–085'),
      citeDecree('art. 51'),
    ],
    en: {
      title: 'How long documents last',
      text: '• A1/A3 and A2: five years. A refresher renews them only before they expire.\n• STS theory: five years. No term is stated for the practical.\n• STS declaration: two years, according to secondary sources.\n• Operational authorisation: the term it states.\n• Operator registration: it can lapse after three years, so go by its printed date.',
      keywords:
        'expire, expiry, renew, valid, validity, lapse, refresher, certificate last, licence last, registration last, certificate expire, licence expire, registration expire, certificate valid, out of date certificate, run out, ran out, runs out, good for, how many years, a3 last, a2 last, a3 expire, a3 run out, a3 valid, still good, still valid, still current',
    },
    es: {
      title: 'Vigencia de los documentos',
      text: '• A1/A3 y A2: cinco años. El curso de actualización solo los renueva antes de que caduquen.\n• Teórico STS: cinco años. Para el práctico no se fija plazo.\n• Declaración STS: dos años, según fuentes secundarias.\n• Autorización operacional: el plazo que indique.\n• Registro de operador: puede caducar a los tres años; guíate por la fecha impresa.',
      keywords:
        'caduca, caducidad, renovar, renovación, renuevo, vigencia, validez, vence, dura certificado, dura carnet, dura licencia, dura registro, caduca certificado, caduca registro, caduca carnet, caducado, cuánto dura, cuántos años, en vigor, renovar a1, caduca a1, sigue valiendo, sigue siendo válido, me vale todavía, sigue vigente',
    },
  },
  {
    id: 'radio',
    citations: [citeDecree('art. 34, 42, 43')],
    en: {
      title: 'Radio',
      text: 'Talking to air traffic services by radio takes a radio operator’s qualification. Its theory does not expire, and its practical lasts two years. Certificates issued under Royal Decree 1036/2017 lapsed in June 2026. Carry the equipment agreed in the coordination, and include “No tripulado” in your first call.',
      keywords:
        'radio, radiotelephony, radio operator, radio licence, radio certificate, call sign, airband, vhf, air band, talk to tower, frequency',
    },
    es: {
      title: 'Radiofonista',
      text: 'Para hablar por radio con los servicios de tránsito aéreo hace falta la formación de radiofonista. La teórica no caduca y la práctica dura dos años. Los certificados del Real Decreto 1036/2017 caducaron en junio de 2026. Lleva el equipo acordado en la coordinación y di «No tripulado» en la primera llamada.',
      keywords:
        'radio, radiofonista, radiotelefonía, emisora, banda aérea, indicativo, vhf, certificado de radiofonista, hablar con torre, frecuencia, walkie',
    },
  },
  {
    id: 'occurrences',
    citations: [citeRegulation('art. 19(2)'), citeRegulation('art. 3, 4', '376/2014')],
    en: {
      title: 'Reporting an accident or incident',
      text: 'You must report when someone is killed or seriously injured, or a crewed aircraft is involved. An operational authorisation can add other events.\n\nAESA’s guidance gives 72 hours from when you learn of it, to tell your organisation or else AESA, and says that accidents and serious incidents also go to the CIAIAC, probably at once. Confirm both deadlines with AESA. Recording it under Incidents does not report it.',
      keywords:
        'accident, incident, crash, occurrence, injury, injured, hurt, hit, collision, near miss, flyaway, fell, report to aesa, ciaiac, 72 hours, report it, must i report, have to report, helicopter, airprox, close call, lost drone, fly away, flew away, fall, cut, struck, smashed, bumped, wound, bleeding, broke',
    },
    es: {
      title: 'Notificar un accidente o incidente',
      text: 'Es obligatorio notificar si hay un fallecido o un herido grave, o si está implicada una aeronave tripulada. Una autorización operacional puede añadir otros sucesos.\n\nLas guías de AESA dan 72 horas desde que lo sabes, para avisar a tu organización o, si no tienes, a AESA, e indican que los accidentes e incidentes graves van también a la CIAIAC, probablemente de inmediato. Confirma ambos plazos con AESA. Anotarlo en Incidentes no lo notifica.',
      keywords:
        'accidente, incidente, suceso, estrellado, herido, lesión, golpe, choque, chocado, colisión, caído, cayó, flyaway, notificar a aesa, ciaiac, 72 horas, dar parte, notificar, reportar, avioneta, helicóptero, perdido dron, cae, caída, susto, corte, he dado a, golpeado, roto, sangre, hecho daño',
    },
  },
  {
    id: 'records',
    citations: [citeRegulation('UAS.OPEN.050, UAS.SPEC.050'), citeDecree('art. 43.10')],
    en: {
      title: 'Logbook and records',
      text: 'The Open category imposes no logbook. In Specific, keep records of flights, unusual events and maintenance for three years, and staff qualifications until three years after the person leaves the post. Keep coordination papers for three years in any category.\n\nA log usually holds the drone, pilot, times, places, inspection and any defects. Export your reports before you delete your account.',
      keywords:
        'logbook, log, keep records, flight records, records, retain, retention, archive, maintenance, diary, write down, flight hours',
    },
    es: {
      title: 'Libro de vuelo y registros',
      text: 'La categoría abierta no exige libro de vuelo. En específica, conserva tres años los registros de vuelos, sucesos inusuales y mantenimiento, y las cualificaciones del personal hasta tres años después de que deje el puesto. Los documentos de coordinación se guardan tres años en cualquier categoría.\n\nLo habitual es anotar dron, piloto, horas, lugares, inspección y averías. Exporta tus informes antes de eliminar la cuenta.',
      keywords:
        'libro de vuelo, diario de vuelo, logbook, bitácora, registro de vuelos, registrar vuelos, apuntar, anotar, conservar, guardar, archivar, mantenimiento, horas de vuelo, cuaderno, historial',
    },
  },
];
