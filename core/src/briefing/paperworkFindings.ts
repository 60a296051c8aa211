import { getCredentialExpiryState } from '../fleet';
import { getFlightDate } from '../flights';
import { checkNoticeFiling } from '../permits/notice';
import type {
  Credential,
  CredentialType,
  Drone,
  Finding,
  Flight,
  PermitApplication,
} from '../records';
import { sortWorstFirst } from './levels';
import { getFlightObligations, isExemptFromUrbanNotice } from './obligations';

interface PaperworkInput {
  flight: Flight;
  drone: Drone | undefined;
  operatorRegNo: string | null;
  /** Null when the pilot is someone else, whose credentials are private. */
  credentials: readonly Credential[] | null;
  /** The flight's notices to the Interior Ministry. */
  permits: readonly PermitApplication[];
  today: string;
}

function checkCertificate(
  credentials: readonly Credential[],
  credentialType: CredentialType,
  flightDate: string,
): Finding | null {
  const held = credentials.filter(
    ({ type, issuedOn }) => type === credentialType && issuedOn <= flightDate,
  );
  if (held.some(credential => getCredentialExpiryState(credential, flightDate) !== 'expired'))
    return null;
  const date = held
    .flatMap(credential => credential.expiresOn ?? [])
    .sort()
    .at(-1);
  return date
    ? { code: 'certificateExpired', level: 'high', credentialType, date }
    : { code: 'certificateMissing', level: 'high', credentialType };
}

function checkCertificates({ flight, drone, credentials }: PaperworkInput): (Finding | null)[] {
  const obligations = getFlightObligations(drone, flight.category);
  if (!obligations.trainingA1A3) return [];
  if (!credentials) return [{ code: 'certificatesUnknown', level: 'unknown' }];
  const flightDate = getFlightDate(flight);
  // An operational authorisation sets its own competence, so a missing STS certificate is no breach.
  const lacksSts =
    flight.category === 'specific' && checkCertificate(credentials, 'STS', flightDate) !== null;
  return [
    checkCertificate(credentials, 'A1/A3', flightDate),
    obligations.certificateA2 ? checkCertificate(credentials, 'A2', flightDate) : null,
    lacksSts ? { code: 'specificCompetence', level: 'caution' } : null,
  ];
}

function checkOperatorNumber({ flight, drone, operatorRegNo }: PaperworkInput): Finding | null {
  const isRequired = getFlightObligations(drone, flight.category).operatorRegistration;
  return isRequired && !operatorRegNo && !drone?.regNo
    ? { code: 'operatorNumberMissing', level: 'high' }
    : null;
}

function checkInsurance({ flight, drone }: PaperworkInput): Finding | null {
  const isRequired = getFlightObligations(drone, flight.category).insurance;
  const date = drone?.insuranceExpiry;
  if (!date) return isRequired ? { code: 'insuranceMissing', level: 'high' } : null;
  return date < getFlightDate(flight)
    ? { code: 'insuranceExpired', level: isRequired ? 'high' : 'caution', date }
    : null;
}

function checkUrbanNotice({ flight, drone, permits, today }: PaperworkInput): Finding | null {
  if (flight.isUrban === false || isExemptFromUrbanNotice(drone, flight.category)) return null;
  if (flight.isUrban === null) return { code: 'urbanUnanswered', level: 'unknown' };
  return checkNoticeFiling(flight, permits, today);
}

/** The registration, certificates, insurance and notices missing on the flight's date. Worst first. */
export function findPaperworkFindings(input: PaperworkInput): Finding[] {
  const findings: (Finding | null)[] = [
    input.drone ? null : { code: 'requirementsUnknown', level: 'unknown' },
    checkOperatorNumber(input),
    ...checkCertificates(input),
    checkInsurance(input),
    checkUrbanNotice(input),
  ];
  return sortWorstFirst(findings.filter(finding => finding !== null));
}
