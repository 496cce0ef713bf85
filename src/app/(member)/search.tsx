import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  Header,
  NoResultsState,
  RecordList,
  Screen,
  SearchField,
} from '@/components/common';
import { ContactRow } from '@/components/contacts/ContactRow';
import { useContactSearch } from '@/hooks/useContacts';

export default function SearchScreen(): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const header = (
    <Header title={t('common.search')}>
      <SearchField
        placeholder={t('contacts.searchPlaceholder')}
        value={query}
        onChange={setQuery}
        autoFocus
      />
    </Header>
  );
  return (
    <Screen header={header}>
      {query.trim() ? (
        <SearchResults query={query} onClear={() => setQuery('')} />
      ) : (
        <EmptyState
          icon="search-outline"
          title={t('contacts.searchTitle')}
          message={t('contacts.searchMessage')}
        />
      )}
    </Screen>
  );
}

function SearchResults({ query, onClear }: { query: string; onClear(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <RecordList
      {...useContactSearch({ query })}
      scrollResetKey={query}
      renderRow={(contact) => <ContactRow contact={contact} />}
      emptyState={<NoResultsState clearLabel={t('common.clearSearch')} onClear={onClear} />}
    />
  );
}
