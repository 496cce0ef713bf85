import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

interface SearchFieldProps {
  placeholder: string;
  value: string;
  autoFocus?: boolean;
  isOnHeader?: boolean;
  trailing?: ReactNode;
  onChange(value: string): void;
}

export function SearchField({
  placeholder,
  value,
  autoFocus,
  isOnHeader = true,
  trailing,
  onChange,
}: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TextInput
      role="searchbox"
      aria-label={placeholder}
      icon="search-outline"
      isOnHeader={isOnHeader}
      placeholder={placeholder}
      value={value}
      onChangeText={onChange}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={100}
      returnKeyType="search"
      trailing={
        <>
          {value !== '' && (
            <IconButton
              icon="close-circle"
              label={t('common.clearSearch')}
              color={isOnHeader ? 'onHeaderSecondary' : 'textMuted'}
              onPress={() => onChange('')}
            />
          )}
          {trailing}
        </>
      }
    />
  );
}
