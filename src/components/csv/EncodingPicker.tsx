import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CSV_ENCODINGS,
  type CsvEncoding,
  DEFAULT_CSV_ENCODING,
  isGarbledText,
  listEncodingSamples,
} from '@/domain/csv/encoding';

import { Card, Notice, Text } from '../common';
import { Field, SelectInput } from '../form';

interface EncodingPickerProps {
  /** The file, decoded with `encoding`. */
  text: string;
  encoding: CsvEncoding;
  onChange(encoding: CsvEncoding): void;
}

/** Asks for a file's character set, with a live preview. It renders nothing for a UTF-8 file. */
export function EncodingPicker({ text, encoding, onChange }: EncodingPickerProps): ReactNode {
  const { t } = useTranslation();
  const isGarbled = isGarbledText(text);
  const isDefault = encoding === DEFAULT_CSV_ENCODING;
  if (isDefault && !isGarbled) return null;
  return (
    <Card gap={16}>
      {isGarbled && (
        <Notice
          tone="warning"
          title={t('csvImport.notUtf8')}
          message={t('csvImport.chooseEncoding')}
        />
      )}
      <SelectInput
        label={t('csvImport.encoding')}
        icon="language-outline"
        options={CSV_ENCODINGS.map((value) => ({ value, label: t(`csvEncodings.${value}`) }))}
        value={encoding}
        error={isGarbled && !isDefault ? t('errors.csv_garbled') : undefined}
        onChange={onChange}
      />
      <Field label={t('csvImport.encodingPreview')}>
        <TextSamples text={text} />
      </Field>
    </Card>
  );
}

function TextSamples({ text }: { text: string }): ReactNode {
  const samples = useMemo(() => listEncodingSamples(text), [text]);
  return <Text weight="semibold">{samples.join('\n')}</Text>;
}
