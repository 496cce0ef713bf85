import { TZDate } from '@date-fns/tz';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import type { ApiSchemas } from '@/domain/apiTypes';
import { groupByKey } from '@/domain/collections';
import { formatCalendarDate } from '@/domain/periods';
import { formatCheckInAddress, formatDistance } from '@/i18n/locationText';

import { Identity } from '../components/badges';
import { Card } from '../components/Page';
import { useFormat, useSession } from '../hooks/useSession';

export type CheckInEntry = ApiSchemas['CheckInList']['checkIns'][number];

export function CheckInsByDay({ checkIns }: { checkIns: CheckInEntry[] }): ReactNode {
  const { formatLongDate } = useFormat();
  const { timeZone } = useSession().organization;
  const checkInsByDay = groupByKey(checkIns, ({ at }) =>
    formatCalendarDate(new TZDate(at, timeZone)),
  );
  return [...checkInsByDay].map(([day, dayCheckIns]) => (
    <Card key={day} title={formatLongDate(day)}>
      <ol className="check-ins">
        {dayCheckIns.map((checkIn) => (
          <CheckInRow key={checkIn.id} checkIn={checkIn} />
        ))}
      </ol>
    </Card>
  ));
}

function CheckInRow({ checkIn }: { checkIn: CheckInEntry }): ReactNode {
  const { t } = useTranslation();
  const { formatMemberName, formatTime } = useFormat();
  const { country, timeZone } = useSession().organization;
  return (
    <li>
      <Identity
        recordId={checkIn.repId}
        name={formatMemberName(checkIn.repId)}
        detail={formatTime(checkIn.at, timeZone)}
      />
      <div>
        <strong>
          <bdi>{formatCheckInAddress(t, checkIn)}</bdi>
        </strong>
        <small className="truncate">
          {t('checkIns.accuracy', { distance: formatDistance(t, checkIn.accuracyM, country) })}
        </small>
      </div>
      <div>
        {checkIn.contactName && (
          <Link to={`/contacts?contact=${checkIn.contactId}`}>{checkIn.contactName}</Link>
        )}
        <p className="note">{checkIn.note}</p>
      </div>
    </li>
  );
}
