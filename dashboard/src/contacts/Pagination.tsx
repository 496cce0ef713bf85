import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { useUrlParams } from '../hooks/useUrlParams';

export function Pagination({
  pageIndex,
  pageCount,
}: {
  pageIndex: number;
  pageCount: number;
}): ReactNode {
  const { t } = useTranslation();
  const [, updateParams] = useUrlParams();
  const pageNumber = pageIndex + 1;

  function openPage(targetNumber: number): void {
    updateParams({ page: String(Math.min(targetNumber, pageCount)) });
    scrollTo(0, 0);
  }

  return (
    <div className="row">
      <small className="fill">{t('dashboard.pagePosition', { pageNumber, pageCount })}</small>
      <Button disabled={pageNumber <= 1} onClick={() => openPage(pageNumber - 1)}>
        {t('dashboard.previousPage')}
      </Button>
      <Button disabled={pageNumber >= pageCount} onClick={() => openPage(pageNumber + 1)}>
        {t('dashboard.nextPage')}
      </Button>
    </div>
  );
}
