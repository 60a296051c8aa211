import { citeRegulation } from './note';
import type { Note } from './note';

export const AIRCRAFT_NOTES: Note[] = [
  {
    id: 'classes',
    citations: [citeRegulation('UAS.OPEN.020–040'), citeRegulation('C0–C6', '2019/945')],
    en: {
      title: 'Class marks',
      text: '• C0, below 250 g: A1.\n• C1, below 900 g: A1.\n• C2, below 4 kg: A2 or A3.\n• C3 and C4, below 25 kg: A3.\n• C5: STS-01. C6: STS-02.\n\nThe mass that counts is the maker’s maximum at take-off (MTOM), payload included, not what your scales show. Confirm the class and its limit in the drone’s declaration of conformity.',
      keywords:
        'class, class mark, class label, c0, c1, c2, c3, c4, c5, c6, mtom, weight, weigh, mass, heavy, payload, which subcategory, ce mark, which category, what category',
    },
    es: {
      title: 'Marcado de clase',
      text: '• C0, menos de 250 g: A1.\n• C1, menos de 900 g: A1.\n• C2, menos de 4 kg: A2 o A3.\n• C3 y C4, menos de 25 kg: A3.\n• C5: STS-01. C6: STS-02.\n\nCuenta la masa máxima al despegue (MTOM) que fija el fabricante, con la carga de pago, no lo que marque tu báscula. Confirma la clase y su límite en la declaración de conformidad del dron.',
      keywords:
        'clase, marcado de clase, etiqueta de clase, c0, c1, c2, c3, c4, c5, c6, mtom, peso, masa máxima, carga de pago, qué subcategoría, qué categoría, marcado ce',
    },
  },
  {
    id: 'unmarked',
    citations: [citeRegulation('art. 20, UAS.OPEN.020, UAS.OPEN.040')],
    en: {
      title: 'Drones without a class mark',
      text: 'An older unmarked drone or a home-built one belongs in A1 if it is below 250 g (and, if home-built, slower than 19 m/s). Otherwise it belongs in A3, below 25 kg and with the A1/A3 certificate. A2 is closed to both.\n\n“Older” reportedly means marketed before 2024. Any other unmarked drone needs a Specific authorisation.',
      keywords:
        'legacy, unmarked, no class, without class, no class mark, without class mark, no class label, old drone, older drone, home built, homebuilt, homemade, self built, built, diy, no c label, no c mark, no label, no marking, without label, without marking, custom, phantom, soldered, inch quad, made myself, assembled, spark, mavic 2, mavic pro',
    },
    es: {
      title: 'Drones sin marcado de clase',
      text: 'Un dron antiguo sin marcado o de construcción privada va en A1 si no llega a 250 g (ni, si es casero, a 19 m/s). En otro caso va en A3, con menos de 25 kg y el certificado A1/A3. Ninguno de los dos sirve para A2.\n\nSegún fuentes secundarias, «antiguo» es el comercializado antes de 2024. Cualquier otro dron sin marcado necesita autorización en específica.',
      keywords:
        'legacy, sin marcado, sin marcado de clase, sin clase, sin etiqueta de clase, no tiene marcado, no tiene clase, antiguo, viejo, casero, construcción privada, construido, montado, no lleva marcado, no lleva clase, sin etiqueta, sin marcaje, autoconstruido, por piezas, phantom, pulgadas, hecho por, hecho yo, fabricado, spark, mavic 2',
    },
  },
  {
    id: 'remoteId',
    citations: [citeRegulation('art. 15(1), UAS.OPEN.020–040, UAS.SPEC.050')],
    en: {
      title: 'Remote identification',
      text: 'Classes C1, C2, C3, C5 and C6 must broadcast remote ID, and so must every drone flown in Specific. C0, C4, older unmarked and home-built drones need none in Open, unless a geographical zone demands it.',
      keywords:
        'remote id, remoteid, remote identification, rid, dri, beacon, broadcast, transponder, id module, transmit, electronic id',
    },
    es: {
      title: 'Identificación a distancia',
      text: 'Las clases C1, C2, C3, C5 y C6 deben emitir la identificación a distancia, igual que todo dron que vuele en específica. Los C0, los C4, los antiguos sin marcado y los caseros no la necesitan en abierta, salvo que la exija una zona geográfica.',
      keywords:
        'remote id, remoteid, id remoto, identificación remota, identificación a distancia, rid, dri, baliza, emitir, transpondedor, módulo de identificación, transmitir, identificación electrónica',
    },
  },
  {
    id: 'serialNumber',
    citations: [citeRegulation('ANSI/CTA-2063-A', '2019/945')],
    en: {
      title: 'Serial numbers',
      text: 'Remote ID uses serials in the ANSI/CTA-2063-A format. Secondary sources describe it as four characters for the maker, one that gives the length, and then up to 15 more. Other drones can have serials in any format, so copy yours exactly as the maker gives it.',
      keywords: 'serial, serial number, cta, 2063, ansi',
    },
    es: {
      title: 'Número de serie',
      text: 'La identificación a distancia usa números de serie con formato ANSI/CTA-2063-A. Según fuentes secundarias son cuatro caracteres del fabricante, uno que indica la longitud y hasta 15 más. Otros drones pueden tener cualquier formato: copia el tuyo tal como lo da el fabricante.',
      keywords: 'número de serie, serial, cta, 2063, ansi',
    },
  },
];
