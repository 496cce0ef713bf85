import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import type { ApiRecord } from '@/domain/apiTypes';
import { getActivityDetails, getActivityTitle } from '@/i18n/activityText';
import { getActivityHue } from '@/theme/hues';

import { Dot } from './badges';
import { useFormat } from '../hooks/useSession';

type ActivityEntry = ApiRecord<'activity'> & { contactName?: string | null };

export function ActivityList({ activities }: { activities: ActivityEntry[] }): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormat();

  function getDetailLine({ repId, at, meta = {} }: ActivityEntry): string {
    return [
      formatters.formatMemberName(repId),
      formatters.formatDateTime(at),
      ...getActivityDetails(formatters, meta),
    ].join(' · ');
  }

  return (
    <ol className="timeline">
      {activities.map((activity) => (
        <li key={activity.id}>
          <Dot hue={getActivityHue(activity)} />
          <div className="fill">
            <div className="timeline-title">
              <strong>{getActivityTitle(t, activity)}</strong>
              {activity.contactName && (
                <Link to={`/contacts?contact=${activity.contactId}`}>{activity.contactName}</Link>
              )}
            </div>
            <small>{getDetailLine(activity)}</small>
            {activity.meta?.note && <div className="note">{activity.meta.note}</div>}
          </div>
        </li>
      ))}
    </ol>
  );
}
