import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { normalizeSearchText } from '@/domain/search';

import { CheckMark } from './Checkbox';
import { NoResultsState } from './EmptyState';
import { Column, Row } from './layout';
import type { ChoiceProps } from './option';
import { SearchField } from './SearchField';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SEARCH_THRESHOLD = 12;
const MAX_VISIBLE_OPTIONS = 50;

/** A single choice. Long lists are searchable. `children` render below the options. */
export function OptionSheet<Value extends string | number | null>({
  options,
  value,
  onChange,
  children,
  ...sheetProps
}: SheetProps & ChoiceProps<Value> & { children?: ReactNode }): ReactNode {
  function selectValue(selectedValue: Value): void {
    sheetProps.onClose();
    onChange(selectedValue);
  }

  const isSearchable = options.length > SEARCH_THRESHOLD;
  const List = isSearchable ? SearchableOptionList : OptionList;
  return (
    <Sheet {...sheetProps} isTall={isSearchable}>
      <List options={options} value={value} onChange={selectValue} />
      {children}
    </Sheet>
  );
}

function SearchableOptionList<Value>({ options, value, onChange }: ChoiceProps<Value>): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const term = normalizeSearchText(query.trim());
  const matches = options
    .filter((option) =>
      normalizeSearchText(`${option.label} ${option.detail ?? ''}`).includes(term),
    )
    .sort((first, second) => Number(second.value === value) - Number(first.value === value));
  return (
    <>
      <SearchField
        placeholder={t('common.search')}
        value={query}
        onChange={setQuery}
        isOnHeader={false}
      />
      <OptionList
        options={matches.slice(0, MAX_VISIBLE_OPTIONS)}
        value={value}
        onChange={onChange}
      />
      {matches.length === 0 && <NoResultsState onClear={() => setQuery('')} />}
      {matches.length > MAX_VISIBLE_OPTIONS && (
        <Text variant="secondary" color="textSecondary" align="center">
          {t('common.searchForMore')}
        </Text>
      )}
    </>
  );
}

export function OptionList<Value>({ options, value, onChange }: ChoiceProps<Value>): ReactNode {
  return (
    <View role="radiogroup">
      {options.map((option) => (
        <Touchable
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
        >
          <Row gap={12} style={{ minHeight: 52, paddingVertical: 8, paddingEnd: 8 }}>
            {option.leading}
            <Column fill>
              <Text weight="semibold">{option.label}</Text>
              {option.detail ? (
                <Text variant="secondary" color="textSecondary">
                  {option.detail}
                </Text>
              ) : null}
            </Column>
            <CheckMark isChecked={option.value === value} />
          </Row>
        </Touchable>
      ))}
    </View>
  );
}
