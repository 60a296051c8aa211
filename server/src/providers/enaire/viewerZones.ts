import { readText } from './attributes';
import { convertHtmlToText, findContacts } from './text';
import type { SourceReader } from './types';
import { readViewerBand } from './zoneLimits';

/** ENAIRE's two nature layers, followed by the fields of the Community of Madrid's files. */
const SITE_NAME_FIELDS = ['SITENAME', 'SITE_NAME', 'DS_ZEPA', 'DS_ZONA', 'parque'];
const SITE_CODE_FIELDS = ['SITECODE', 'SITE_CODE', 'CD_ZEPA'];

const DANGER_AREA_IDENTIFIER = /^(LE|GC|GE)-?D ?\d/;

export const natureReader: SourceReader = {
  isRecognized: attributes => SITE_NAME_FIELDS.some(field => field in attributes),
  readContent: attributes => ({
    layer: 'nature',
    type: 'nature',
    identifier: readText(attributes, ...SITE_CODE_FIELDS),
    name: convertHtmlToText(readText(attributes, ...SITE_NAME_FIELDS)),
    message: convertHtmlToText(readText(attributes, 'DS_TIPO_ZONA')),
    lowerM: 0,
  }),
};

/** Takes only danger areas from the viewer's layers: the `aero` source holds their other zones. */
export const dangerReader: SourceReader = {
  isRecognized: attributes => 'IDENT_TXT' in attributes,
  isExcluded: attributes => !DANGER_AREA_IDENTIFIER.test(readText(attributes, 'IDENT_TXT')),
  readContent(attributes) {
    const html = ['REMARKS_TXT', 'WORKHRRMK_TXT']
      .map(field => readText(attributes, field))
      .join('<p>');
    const message = convertHtmlToText(html);
    return {
      layer: 'geozones',
      type: 'danger',
      identifier: readText(attributes, 'IDENT_TXT'),
      name: convertHtmlToText(readText(attributes, 'NAME_TXT')),
      message,
      ...readViewerBand(attributes),
      contacts: findContacts(message, html),
    };
  },
};
