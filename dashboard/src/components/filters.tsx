import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PERIOD_PRESETS } from '@/domain/periods';

import { Select } from './fields';
import type { PeriodState } from '../hooks/usePeriod';
import { useActiveMemberOptions } from '../hooks/useSession';
import { useUrlParams } from '../hooks/useUrlParams';

export function PeriodPicker({ period, preset }: PeriodState): ReactNode {
  const { t } = useTranslation();
  const [, updateParams] = useUrlParams();
  const range = { period: undefined, from: period.startDate, to: period.endDate };

  function renderDateInput(name: 'from' | 'to', label: string): ReactNode {
    return (
      <input
        type="date"
        aria-label={label}
        defaultValue={range[name]}
        min="2000-01-01"
        onChange={({ target }) =>
          target.value && target.validity.valid && updateParams({ ...range, [name]: target.value })
        }
      />
    );
  }

  return (
    <>
      <div className="segments">
        {PERIOD_PRESETS.map((value) => (
          <button
            key={value}
            type="button"
            aria-pressed={value === preset}
            onClick={() => updateParams({ period: value, from: undefined, to: undefined })}
          >
            {t(`periods.${value}`)}
          </button>
        ))}
        <button
          type="button"
          aria-pressed={preset === 'custom'}
          onClick={() => updateParams(range)}
        >
          {t('periods.custom')}
        </button>
      </div>
      {preset === 'custom' && renderDateInput('from', t('periods.startDate'))}
      {preset === 'custom' && renderDateInput('to', t('periods.endDate'))}
    </>
  );
}

/** Edits the URL parameter `rep`. */
export function RepFilter(): ReactNode {
  const { t } = useTranslation();
  const [{ rep }, updateParams] = useUrlParams();
  return (
    <Select
      aria-label={t('roles.rep')}
      emptyLabel={t('reports.allReps')}
      options={useActiveMemberOptions()}
      value={rep}
      onChange={(value) => updateParams({ rep: value, page: undefined })}
    />
  );
}
