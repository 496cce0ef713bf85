import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoClose } from 'react-icons/io5';

import { STAGES } from '@/domain/contacts';

import { api } from '../api/client';
import { useApiQuery } from '../api/queries';
import { Button } from '../components/Button';
import { Select } from '../components/fields';
import { RepFilter } from '../components/filters';
import { useUrlParams } from '../hooks/useUrlParams';

export function ContactFilters(): ReactNode {
  const { t } = useTranslation();
  const [params, updateParams] = useUrlParams();
  const tags = useApiQuery(['tags'], () => api.request('get', '/contacts/tags')).data?.tags ?? [];

  function setFilter(name: string, value: string): void {
    updateParams({ [name]: value, page: undefined });
  }

  return (
    <div role="search" className="row wrap">
      <input
        type="search"
        aria-label={t('common.search')}
        placeholder={t('contacts.searchPlaceholder')}
        maxLength={100}
        value={params.q ?? ''}
        onChange={(event) => setFilter('q', event.target.value)}
      />
      <Select
        aria-label={t('contactFields.stage')}
        emptyLabel={t('dashboard.allStages')}
        options={STAGES.map((value) => ({ value, label: t(`stageTabs.${value}`) }))}
        value={params.stage}
        onChange={(value) => setFilter('stage', value)}
      />
      <RepFilter />
      <Select
        aria-label={t('contactFields.tags')}
        emptyLabel={t('dashboard.allTags')}
        options={tags.map((tag) => ({ value: tag, label: tag }))}
        value={params.tag}
        onChange={(value) => setFilter('tag', value)}
      />
      {params.import && (
        <Button icon={IoClose} onClick={() => setFilter('import', '')}>
          {t('dashboard.justImported')}
        </Button>
      )}
    </div>
  );
}
