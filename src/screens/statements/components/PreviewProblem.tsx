import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getErrorCode,
  isTransientError,
  type ApiErrorCode,
} from '../../../api/ApiError';
import type { UploadChoices } from '../../../api/statements';
import { ActionButton, EmptyView } from '../../../components';
import { getErrorMessage } from '../../../i18n';
import { useOfflineReason } from '../../../components/query';
import { EncodingSheet } from './EncodingSheet';

const ACCOUNT_CODES: ApiErrorCode[] = [
  'statement_currency_mismatch',
  'statement_type_mismatch',
  'not_found',
];

interface Props {
  error: unknown;
  onRetry: (changes?: UploadChoices) => void;
  onChooseAccount: () => void;
  onPick: () => void;
  isPicking: boolean;
}

export function PreviewProblem({
  error,
  onRetry,
  onChooseAccount,
  onPick,
  isPicking,
}: Props) {
  const { t } = useTranslation();
  const disabledReason = useOfflineReason();
  const [isChoosingEncoding, setIsChoosingEncoding] = useState(false);
  const errorCode = getErrorCode(error);
  // The server stops an upload far above the limit before it reaches the reader.
  const code =
    errorCode === 'request_too_large' ? 'statement_too_large' : errorCode;

  function getRemedy() {
    if (isTransientError(error)) {
      return {
        icon: 'cloud-offline',
        title: t('statements.problem.uploadFailed'),
        action: { label: t('common.actions.retry'), onPress: onRetry },
      } as const;
    }
    if (ACCOUNT_CODES.includes(code)) {
      const label = t('statements.problem.chooseAccount');
      return {
        icon: 'wallet',
        title: t('statements.problem.wrongAccount'),
        action: { label, onPress: onChooseAccount },
      } as const;
    }
    const encodingAction = {
      label: t('statements.problem.chooseEncoding'),
      onPress: () => setIsChoosingEncoding(true),
    };
    return {
      icon: 'document',
      title: t('statements.problem.refused'),
      action: code === 'statement_wrong_encoding' ? encodingAction : undefined,
    } as const;
  }

  const { icon, title, action } = getRemedy();
  const pickAction = {
    label: t('statements.problem.chooseFile'),
    onPress: onPick,
    isPending: isPicking,
  };
  return (
    <EmptyView
      icon={icon}
      tone="warning"
      title={title}
      message={getErrorMessage({ code }, t)}
      action={{ ...(action ?? pickAction), disabledReason }}
    >
      {action && <ActionButton {...pickAction} variant="secondary" />}
      <EncodingSheet
        isOpen={isChoosingEncoding}
        onClose={() => setIsChoosingEncoding(false)}
        selectedEncoding={null}
        onSelect={encoding => onRetry({ encoding })}
      />
    </EmptyView>
  );
}
