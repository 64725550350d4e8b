import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { limits } from '../../../api/limits';
import { SearchField } from '../../../components';

export const SEARCH_DELAY_MS = 300;

/**
 * React Native has no composition events, so an unfinished syllable is
 * recognized by its Zhuyin letters or by the U+2006 that iOS puts in Pinyin.
 */
const COMPOSITION_PATTERN = /[\u3105-\u312f\u2006]/;

interface Props {
  submittedText: string;
  onSubmit: (text: string) => void;
}

/** Holds the typed text, so that a key press renders only this field. */
export function TransactionSearch({ submittedText, onSubmit }: Props) {
  const { t } = useTranslation();
  const [text, setText] = useState(submittedText);

  useEffect(() => {
    const searchText = text.trim();
    if (searchText === submittedText || COMPOSITION_PATTERN.test(searchText)) {
      return;
    }
    const timer = setTimeout(
      () => onSubmit(searchText),
      searchText ? SEARCH_DELAY_MS : 0,
    );
    return () => clearTimeout(timer);
  }, [text, submittedText, onSubmit]);

  return (
    <SearchField
      isOnHeader
      label={t('transactions.search')}
      maxLength={limits.list_transactions.search.maxLength}
      value={text}
      onChangeText={setText}
    />
  );
}
