import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCloudUploadOutline, IoPeopleOutline, IoSearchOutline } from 'react-icons/io5';
import { Link } from 'react-router';

import { ContactFilters } from './ContactFilters';
import { ContactPanel } from './ContactPanel';
import { ContactTable } from './ContactTable';
import { ExportButton } from './ExportButton';
import { Pagination } from './Pagination';
import { type ContactRow, PAGE_SIZE, useContactQuery } from './useContactQuery';
import { api } from '../api/client';
import { useApiQuery } from '../api/queries';
import { Card, Page } from '../components/Page';
import { EmptyState, QueryView } from '../components/states';
import { useUrlParams } from '../hooks/useUrlParams';

export default function ContactsPage(): ReactNode {
  const { t } = useTranslation();
  const [{ contact: contactId }, updateParams] = useUrlParams();
  const { filter, order, pageIndex } = useContactQuery();
  const query = { ...filter, ...order, pageIndex, pageSize: PAGE_SIZE };
  const pageQuery = useApiQuery(['contacts', query], () =>
    api.request('get', '/contacts', { query }),
  );

  const importLink = (
    <Link to="/contacts/import" className="button primary">
      <IoCloudUploadOutline aria-hidden />
      {t('modules.import')}
    </Link>
  );
  const emptyState = Object.values(filter).some(Boolean) ? (
    <EmptyState
      icon={IoSearchOutline}
      hue="slate"
      title={t('common.noResults')}
      message={t('common.noResultsMessage')}
    >
      <Link to="/contacts" className="button outline">
        {t('common.showAll')}
      </Link>
    </EmptyState>
  ) : (
    <EmptyState
      icon={IoPeopleOutline}
      title={t('emptyStageTitles.lead')}
      message={t('dashboard.noContacts')}
    >
      {importLink}
    </EmptyState>
  );
  return (
    <Page
      title={t('tabs.contacts')}
      subtitle={pageQuery.data && t('contacts.count', { count: pageQuery.data.totalCount })}
      actions={
        <>
          <ExportButton filter={filter} />
          {importLink}
        </>
      }
      headerContent={<ContactFilters />}
    >
      <Card>
        <QueryView query={pageQuery}>
          {({ contacts, totalCount }) =>
            totalCount === 0 ? (
              emptyState
            ) : (
              <>
                <ContactTable
                  key={JSON.stringify(filter)}
                  contacts={contacts as ContactRow[]}
                  totalCount={totalCount}
                />
                <Pagination pageIndex={pageIndex} pageCount={Math.ceil(totalCount / PAGE_SIZE)} />
              </>
            )
          }
        </QueryView>
      </Card>
      {contactId && (
        <ContactPanel
          key={contactId}
          contactId={contactId}
          onClose={() => updateParams({ contact: undefined })}
        />
      )}
    </Page>
  );
}
