import { createEnclosingCircle } from '../areaImport/enclosingCircle';
import { getCredentialExpiryState } from '../fleet';
import { getFlightDate } from '../flights/schedule';
import { operatorNumberSchema } from '../records';
import type { CircleArea, Credential, Drone, Flight, Profile } from '../records';

export interface NoticeSources {
  flight: Flight;
  drone: Drone | undefined;
  /** The account that files the notice, with its address and credentials. */
  profile: Profile;
  email: string;
  credentials: readonly Credential[];
}

interface NoticeDetails {
  operatorNumber: string | null;
  /** Only aircraft of certified design have one. */
  registrationMark: string | null;
  pilotName: string;
  /** The pilot's competence certificates that are valid on the flight's date. */
  certificates: Credential[];
  /** The form takes a centre and a radius, so a polygon is enclosed in a circle. */
  circle: CircleArea;
}

/** The values of the official form that no record holds directly. */
export function deriveNoticeDetails({
  flight,
  drone,
  profile,
  credentials,
}: NoticeSources): NoticeDetails {
  const { geometry } = flight;
  const flightDate = getFlightDate(flight);
  const isOwnFlight = (flight.pilotId ?? profile.id) === profile.id;
  const droneRegNo = drone?.regNo ?? null;
  const isOperatorNumber = operatorNumberSchema.safeParse(droneRegNo).success;
  const isValidCertificate = (credential: Credential): boolean =>
    credential.type !== 'radio' &&
    credential.type !== 'other' &&
    credential.issuedOn <= flightDate &&
    getCredentialExpiryState(credential, flightDate) !== 'expired';
  return {
    operatorNumber: profile.operatorRegNo ?? (isOperatorNumber ? droneRegNo : null),
    registrationMark: isOperatorNumber ? null : droneRegNo,
    pilotName: isOwnFlight ? profile.name : flight.pilotName,
    certificates: isOwnFlight ? credentials.filter(isValidCertificate) : [],
    circle:
      geometry.type === 'Point' ? geometry : createEnclosingCircle(geometry.coordinates.flat()),
  };
}
