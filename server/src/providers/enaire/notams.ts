import { METRES_PER_NAUTICAL_MILE, padBbox, parseCoordinates } from '@vencejo/core';
import type { Bbox } from '@vencejo/core';
import { computeArcMarginM } from './arcMargin';
import { readInstant, readText } from './attributes';
import { SPANISH_AIRSPACE_BBOX } from './geometry';
import { findContacts } from './text';
import type { Attributes, SourceReader } from './types';
import { readNotamBand } from './zoneLimits';

const Q_LINE_CODE = /\bQ\)\s*\w{4}\/(Q\w{4})\//;
const Q_LINE_CIRCLE = /\bQ\).*\/(\d{4}[NS]\d{5}[EW])(\d{3})/;
/** The Q-line rounds its centre to whole minutes of arc. */
const Q_LINE_ROUNDING_NM = 1;

function isRestriction(attributes: Attributes): boolean {
  const code =
    readText(attributes, 'qcode') || Q_LINE_CODE.exec(readText(attributes, 'icaoFormatText'))?.[1];
  return /^Q?R/i.test(code ?? '');
}

/** A NOTAM with an estimated end stays in force until it is cancelled or replaced. */
function hasOpenEnd(attributes: Attributes): boolean {
  return (
    /PERM|EST/.test(readText(attributes, 'itemCstr')) ||
    /\bC\) ?(PERM|\d{10} ?EST)\b/.test(readText(attributes, 'icaoFormatText'))
  );
}

/** Item E is hard-wrapped. Blank lines, list items and `LABEL:` lines keep their breaks. */
function unwrapLines(text: string): string {
  return text
    .replace(/[^\S\n]+/g, ' ')
    .replace(/ ?\n ?/g, '\n')
    .replace(/(?<!\n)\n(?!\n|- |[A-Z ]{1,20}:)/g, ' ')
    .replace(/\n{3,}/g, '\n\n');
}

function readShapelessBbox(attributes: Attributes): Bbox {
  const [, center = '', radiusNm] =
    Q_LINE_CIRCLE.exec(readText(attributes, 'icaoFormatText')) ?? [];
  const coordinates = parseCoordinates(center);
  if (coordinates?.status !== 'valid') return SPANISH_AIRSPACE_BBOX;
  const radiusM = (Number(radiusNm) + Q_LINE_ROUNDING_NM) * METRES_PER_NAUTICAL_MILE;
  return padBbox([...coordinates.position, ...coordinates.position], radiusM);
}

export const notamReader: SourceReader = {
  isRecognized: attributes => 'notamId' in attributes,
  readShapelessBbox,
  readContent(attributes, { geometry }) {
    const message = unwrapLines(readText(attributes, 'itemE', 'icaoFormatText'));
    // `DIN` plus the NOTAM's own number marks an area that the NOTAM itself defines.
    const affectedIdentifier = readText(attributes, 'affectedElement').replace(/^DIN.*/, '');
    return {
      layer: 'notams',
      type: isRestriction(attributes) ? 'notamRestriction' : 'notamWarning',
      identifier: readText(attributes, 'notamId'),
      name: readText(attributes, 'areaSactaName') || affectedIdentifier,
      message,
      ...readNotamBand(attributes),
      contacts: findContacts(message),
      marginM: geometry ? computeArcMarginM(geometry) : 0,
      validFrom: readInstant(attributes, 'itemB'),
      validTo: hasOpenEnd(attributes) ? null : readInstant(attributes, 'itemC'),
      schedule: readText(attributes, 'itemD') || null,
      affectedIdentifier: affectedIdentifier || null,
    };
  },
};
