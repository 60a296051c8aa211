import type { Flight } from '@vencejo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Row, Stack, Text } from '../../../components/ui';
import { describeSiteTime, useFormatter } from '../../../i18n';
import { RecordSyncNotice } from '../../sync';
import { ApprovalNotice, ReviewPrompt } from './ApprovalNotice';
import { FlightStatusBadge } from './FlightStatusBadge';

interface FlightHeadingProps {
  flight: Flight;
  /** True on the approval screen, which needs no link to itself. */
  isUnderReview?: boolean;
}

export function FlightHeading({ flight, isUnderReview }: FlightHeadingProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <>
      <Stack gap="xs">
        <Text variant="title" role="heading">
          {flight.title}
        </Text>
        <Row wrap>
          <FlightStatusBadge status={flight.status} />
          <Text color="textSecondary">{describeSiteTime(flight, formatter)}</Text>
        </Row>
      </Stack>
      <RecordSyncNotice recordId={flight.id} />
      {!isUnderReview && <ReviewPrompt flight={flight} />}
      <ApprovalNotice flight={flight} />
      {flight.flownWhile && (
        <Banner
          tone="warning"
          message={t('flights.flownWhile', {
            status: t(`common.flightStatus.${flight.flownWhile}`),
          })}
        />
      )}
    </>
  );
}
