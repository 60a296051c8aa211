import {
  deriveNoticeDetails,
  formatCoordinates,
  getLastFilingDate,
  getSiteTimeZone,
  MS_PER_MINUTE,
} from '@vencejo/core';
import type { Flight, NoticeSources } from '@vencejo/core';
import type { permits } from '../../i18n/en/permits';
import { Formatter } from '../../i18n/format';
import { i18n } from '../../i18n/i18n';

type FieldId = keyof typeof permits.fields;
type SectionId = keyof typeof permits.sections;
type FieldValues = Partial<Record<FieldId, string | null>>;

/** The official form's sections, in its order. */
const SECTION_IDS: SectionId[] = ['operator', 'pilot', 'operation', 'area', 'aircraft', 'observer'];
export const SIGNING_STEPS = ['prepare', 'signIn', 'fill', 'sign', 'keep'] as const;

/** The form is in Spanish and metric, whatever the pilot's language and units. */
const translateToSpanish = i18n.getFixedT('es');
const spanishFormatter = new Formatter('es', {
  speedUnit: 'ms',
  heightUnit: 'metres',
  temperatureUnit: 'celsius',
});
const FORM_DATE_FORMAT = 'DD/MM/YYYY';

export interface FormField {
  id: FieldId;
  /** The form's Spanish label, followed by its translation if the pilot reads another language. */
  label: string;
  /** Null if the pilot's records lack it. */
  value: string | null;
}

export interface FormSection {
  id: SectionId;
  title: string;
  fields: FormField[];
  /** What else the section asks for, which Vencejo never stores. */
  otherItems: string | null;
}

function createLabel(key: `permits.fields.${FieldId}` | `permits.sections.${SectionId}`): string {
  const label = translateToSpanish(key);
  const translation = i18n.t(key);
  return translation === label ? label : `${label} · ${translation}`;
}

function getScheduleValues({ plannedStart, durationMin, geometry }: Flight): FieldValues {
  const timeZone = getSiteTimeZone(geometry);
  const endMs = Date.parse(plannedStart) + durationMin * MS_PER_MINUTE;
  const date = spanishFormatter.formatInstant(plannedStart, FORM_DATE_FORMAT, timeZone);
  const endDate = spanishFormatter.formatInstant(endMs, FORM_DATE_FORMAT, timeZone);
  return {
    date,
    startTime: spanishFormatter.formatTime(plannedStart, timeZone),
    ...(endDate !== date && { endDate }),
    endTime: spanishFormatter.formatTime(endMs, timeZone),
    duration: String(durationMin),
  };
}

function getFieldValues(sources: NoticeSources): Record<SectionId, FieldValues> {
  const { flight, drone, profile, email } = sources;
  const { operatorNumber, registrationMark, pilotName, certificates, circle } =
    deriveNoticeDetails(sources);
  const { date, ...times } = getScheduleValues(flight);
  return {
    operator: { operatorName: profile.name, phone: profile.phone, email, operatorNumber },
    pilot: {
      pilotName,
      certificate: certificates.map(({ type, number }) => `${type} ${number}`).join(', '),
      insuranceExpiry:
        drone?.insuranceExpiry &&
        spanishFormatter.formatInstant(drone.insuranceExpiry, FORM_DATE_FORMAT),
    },
    operation: {
      activity: flight.purpose,
      date,
      municipality: flight.site?.municipality,
      province: flight.site?.province,
      region: flight.site?.region,
      ...times,
    },
    area: {
      coordinates: formatCoordinates(circle.coordinates),
      radius: String(circle.radiusM),
      height: String(flight.maxHeightM),
    },
    aircraft: {
      manufacturer: drone?.manufacturer,
      model: drone?.model ?? flight.droneName,
      serial: drone?.serial,
      ...(registrationMark && { registrationMark }),
      mass: drone && spanishFormatter.formatNumber(drone.massGrams / 1000, 3),
    },
    observer: {},
  };
}

export function buildFormSections(sources: NoticeSources): FormSection[] {
  const values = getFieldValues(sources);
  return SECTION_IDS.map(sectionId => ({
    id: sectionId,
    title: createLabel(`permits.sections.${sectionId}`),
    fields: (Object.keys(values[sectionId]) as FieldId[]).map(id => ({
      id,
      label: createLabel(`permits.fields.${id}`),
      value: values[sectionId][id] || null,
    })),
    otherItems: sectionId === 'operation' ? null : i18n.t(`permits.otherItems.${sectionId}`),
  }));
}

function formatSection({ title, fields, otherItems }: FormSection): string {
  const lines = fields.map(
    ({ label, value }) => `${label}: ${value ?? `(${i18n.t('permits.missingValue')})`}`,
  );
  return [title.toUpperCase(), ...lines, otherItems].filter(Boolean).join('\n');
}

export function formatSummary(
  flight: Flight,
  sections: FormSection[],
  formatter: Formatter,
): string {
  const deadline = i18n.t('permits.deadline', {
    date: formatter.formatDate(getLastFilingDate(flight)),
  });
  return [`${flight.title}\n${deadline}`, ...sections.map(formatSection)].join('\n\n');
}

export function formatSigningSteps(): string {
  const lines = SIGNING_STEPS.map(
    (step, index) => `${index + 1}. ${i18n.t(`permits.signing.${step}`)}`,
  );
  return [i18n.t('permits.steps.sign.title').toUpperCase(), ...lines].join('\n');
}
