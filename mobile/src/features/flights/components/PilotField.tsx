import { getMemberName, isTeamManager } from '@vencejo/core';
import type { Flight } from '@vencejo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyValueRow, SelectField } from '../../../components/ui';
import { useProfile, useRecord, useRecordStore, useTeam, useUser } from '../../../store';

interface PilotFieldProps {
  flight: Flight;
  onChange(fields: Pick<Flight, 'pilotId' | 'pilotName'>): void;
}

/** A picker for the owner of a flight who can name another pilot, and plain text for anyone else. */
export function PilotField({ flight, onChange }: PilotFieldProps): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const profile = useProfile();
  const team = useTeam().data;
  const drone = useRecord('drone', flight.droneId);
  const isOwnRecord = useRecordStore().isOwnRecord(flight.id);
  const pilotId = flight.pilotId ?? user.id;
  const candidates =
    team?.isActive && isTeamManager(user) ? team.members : [{ ...user, name: profile.name }];
  const options = candidates.map(member => ({ value: member.id, label: getMemberName(member) }));
  if (!options.some(({ value }) => value === pilotId))
    options.push({ value: pilotId, label: flight.pilotName });

  function getHint(): string | undefined {
    if (pilotId === user.id || !team) return undefined;
    if (!team.members.some(({ id }) => id === pilotId)) return t('team.pilotField.formerMember');
    if (drone?.teamId === null) return t('team.pilotField.privateDrone');
    return flight.teamId === null ? t('team.pilotField.sharedOnSubmit') : undefined;
  }

  function selectPilot(memberId: string): void {
    const member = candidates.find(({ id }) => id === memberId);
    if (member) onChange({ pilotId: member.id, pilotName: member.name });
  }

  const label = t('flights.fields.pilot');
  if (!isOwnRecord || options.length === 1)
    return <KeyValueRow label={label} value={flight.pilotName || profile.name} />;
  return (
    <SelectField
      label={label}
      options={options}
      value={pilotId}
      hint={getHint()}
      onChange={selectPilot}
    />
  );
}
