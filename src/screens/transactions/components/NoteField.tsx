import { useCallback, useEffect, useRef, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppState, StyleSheet, View } from 'react-native';

import { limits } from '../../../api/limits';
import { useQueueEdit } from '../../../api/transactions';
import { AppText, BaseInput, Panel } from '../../../components';
import { spacing } from '../../../theme';

const AUTOSAVE_DELAY_MS = 2_000;
const { maxLength } = limits.TransactionEdit.note;

interface Props {
  transactionId: string;
  storedNote: string;
}

/** Queues the note after a pause in typing, on blur, on unmount and when the app becomes inactive. */
export function NoteField({ transactionId, storedNote }: Props) {
  const { t } = useTranslation();
  const queueEdit = useQueueEdit();
  const { control, getValues, setValue } = useForm({
    defaultValues: { note: storedNote },
  });
  const { field } = useController({ control, name: 'note' });
  const [isFocused, setIsFocused] = useState(false);
  const savedText = useRef(storedNote);

  const saveNote = useCallback(() => {
    const text = getValues('note');
    if (text !== savedText.current) {
      savedText.current = text;
      // The server refuses NUL, which can arrive in pasted text.
      const note = text.replaceAll('\0', '').trim() || null;
      queueEdit({ transactionIds: [transactionId], changes: { note } });
    }
  }, [getValues, queueEdit, transactionId]);

  useEffect(() => {
    const timer = setTimeout(saveNote, AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [field.value, saveNote]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', saveNote);
    return () => {
      subscription.remove();
      saveNote();
    };
  }, [saveNote]);

  // A note from another device never replaces text that is being typed.
  useEffect(() => {
    if (!isFocused && getValues('note') === savedText.current) {
      savedText.current = storedNote;
      setValue('note', storedNote);
    }
  }, [getValues, isFocused, setValue, storedNote]);

  return (
    <Panel>
      <View style={styles.labels}>
        <AppText aria-hidden variant="secondary" color="textSecondary">
          {t('transactions.detail.note')}
        </AppText>
        <AppText isTabular variant="secondary" color="textSecondary">
          {t('common.characterCount', {
            length: field.value.length,
            limit: maxLength,
          })}
        </AppText>
      </View>
      <BaseInput
        multiline
        aria-label={t('transactions.detail.note')}
        placeholder={t('transactions.detail.notePlaceholder')}
        maxLength={maxLength}
        value={field.value}
        onChangeText={field.onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          saveNote();
          setIsFocused(false);
        }}
        style={styles.input}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  labels: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginBottom: spacing.sm,
  },
  input: {
    flex: 0,
    flexBasis: 'auto',
    minHeight: 64,
    textAlignVertical: 'top',
  },
});
