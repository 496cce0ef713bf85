import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { NumberColumn } from '@/domain/dncImport';
import { useFormat } from '@/hooks/useFormat';

import { CheckMark, ListRow, RowGroup, Section, Touchable } from '../common';

const PREVIEW_PHONE_COUNT = 2;

interface NumberColumnPickerProps {
  columns: NumberColumn[];
  selectedIndexes: number[];
  onChange(selectedIndexes: number[]): void;
}

export function NumberColumnPicker(props: NumberColumnPickerProps): ReactNode {
  const { columns, selectedIndexes, onChange } = props;
  const { t } = useTranslation();
  const { formatPhone } = useFormat();
  return (
    <Section title={t('dncImport.columns')}>
      <RowGroup>
        {columns.map(({ index, header, samplePhones }) => {
          const isSelected = selectedIndexes.includes(index);
          const otherIndexes = selectedIndexes.filter((selectedIndex) => selectedIndex !== index);
          const preview = samplePhones.slice(0, PREVIEW_PHONE_COUNT).map(formatPhone).join(', ');
          return (
            <Touchable
              key={index}
              role="checkbox"
              aria-checked={isSelected}
              onPress={() => onChange(isSelected ? otherIndexes : [...otherIndexes, index])}
            >
              <ListRow
                title={header || t('csvImport.numberedColumn', { position: index + 1 })}
                detail={samplePhones.length > PREVIEW_PHONE_COUNT ? `${preview}, …` : preview}
                trailing={<CheckMark isChecked={isSelected} />}
              />
            </Touchable>
          );
        })}
      </RowGroup>
    </Section>
  );
}
