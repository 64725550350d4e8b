import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SummaryStep, UploadChoices } from '../../../api/statements';
import { IconCircle, ListRow, RowGroup, SwitchRow } from '../../../components';
import { palette } from '../../../theme';
import { EncodingSheet } from './EncodingSheet';

interface Props {
  summary: SummaryStep;
  choices: UploadChoices;
  isDisabled: boolean;
  onChange: (changes: UploadChoices) => void;
  onAskAgain: () => void;
}

/** The ways to correct how the file was read. */
export function ReadingOptions({
  summary,
  choices,
  isDisabled,
  onChange,
  onAskAgain,
}: Props) {
  const { t } = useTranslation();
  const [isChoosingEncoding, setIsChoosingEncoding] = useState(false);
  const encoding = choices.encoding ?? null;
  return (
    <>
      <RowGroup label={t('statements.options.title')}>
        <SwitchRow
          title={t('statements.options.reverseSigns')}
          leading={<IconCircle icon="swap-vertical" color={palette.orange} />}
          isOn={choices.reverse_signs ?? false}
          isDisabled={isDisabled}
          onChange={isOn => onChange({ reverse_signs: isOn })}
        />
        <ListRow
          title={t('statements.encoding.title')}
          subtitle={
            encoding
              ? t(`statements.encoding.names.${encoding}`)
              : t('statements.options.encodingHint')
          }
          leading={<IconCircle icon="language" color={palette.violet} />}
          isDisabled={isDisabled}
          onPress={() => setIsChoosingEncoding(true)}
        />
        {summary.uses_answers && (
          <ListRow
            title={t('statements.options.askAgain')}
            leading={<IconCircle icon="help-circle" color={palette.cyan} />}
            isDisabled={isDisabled}
            onPress={onAskAgain}
          />
        )}
      </RowGroup>
      <EncodingSheet
        isOpen={isChoosingEncoding}
        onClose={() => setIsChoosingEncoding(false)}
        selectedEncoding={encoding}
        onSelect={value => onChange({ encoding: value })}
      />
    </>
  );
}
