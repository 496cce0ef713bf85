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
    const clampedNumber = Math.max(1, Math.min(targetNumber, pageCount));
    if (clampedNumber === pageNumber) return;
    updateParams({ page: String(clampedNumber) });
    scrollTo(0, 0);
  }

  // A button with the disabled attribute would lose the keyboard focus on the first or last page.
  return (
    <div className="row">
      <small className="fill">{t('dashboard.pagePosition', { pageNumber, pageCount })}</small>
      <Button aria-disabled={pageNumber <= 1} onClick={() => openPage(pageNumber - 1)}>
        {t('dashboard.previousPage')}
      </Button>
      <Button aria-disabled={pageNumber >= pageCount} onClick={() => openPage(pageNumber + 1)}>
        {t('dashboard.nextPage')}
      </Button>
    </div>
  );
}
