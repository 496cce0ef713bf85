import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CheckMark } from './Checkbox';
import { Column, Row } from './layout';
import type { ChoiceProps, Option } from './option';
import { SEARCH_THRESHOLD, SearchableItems } from './SearchableItems';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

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
  const orderedOptions = isSearchable
    ? [...options].sort(
        (first, second) => Number(second.value === value) - Number(first.value === value),
      )
    : options;
  return (
    <Sheet {...sheetProps} isTall={isSearchable}>
      <SearchableItems items={orderedOptions} getSearchText={getOptionText}>
        {(matches) => <OptionList options={matches} value={value} onChange={selectValue} />}
      </SearchableItems>
      {children}
    </Sheet>
  );
}

function getOptionText({ label, detail }: Option<unknown>): string {
  return typeof detail === 'string' ? `${label} ${detail}` : label;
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
