import { useMutation } from '@tanstack/react-query';

import type { StackScreenProps } from '../../app/navigation/types';
import { showToast, useBackButton } from '../../components';
import { useServices } from '../../services/ServicesContext';
import { AccountChoice } from './components/AccountChoice';
import { ImportDone } from './components/ImportDone';
import { ImportFrame } from './components/ImportFrame';
import { ImportIntro } from './components/ImportIntro';
import { ImportSummary } from './components/ImportSummary';
import { PreviewProblem } from './components/PreviewProblem';
import { PreviewProgress } from './components/PreviewProgress';
import { QuestionChoice } from './components/QuestionChoice';
import { StatementChoice } from './components/StatementChoice';
import { useImport } from './useImport';
import { usePreviewFlow } from './usePreviewFlow';

export function StatementImportScreen({
  navigation,
  route,
}: StackScreenProps<'StatementImport'>) {
  const { documentPicker } = useServices();
  const flow = usePreviewFlow();
  const importing = useImport();
  const picking = useMutation({
    mutationFn: () => documentPicker.pickDocument(),
    onSuccess: picked =>
      picked && flow.start(picked, { account_id: route.params?.accountId }),
    onError: () =>
      showToast({ tone: 'error', message: t => t('statements.intro.failed') }),
  });
  const { page, document } = flow;
  const hasPreviousPage =
    flow.canGoBack && !importing.isPending && !importing.isSuccess;

  function goBack() {
    if (hasPreviousPage) {
      importing.reset();
      flow.goBack();
    } else {
      navigation.goBack();
    }
  }
  useBackButton(hasPreviousPage, goBack);

  function restartWithoutAccount() {
    if (document) {
      importing.reset();
      flow.start(document, { encoding: page?.choices.encoding });
    }
  }

  const frameProps = { fileName: document?.name, onBack: goBack };
  const pickProps = { onPick: picking.mutate, isPicking: picking.isPending };

  if (importing.isSuccess) {
    const hasMore =
      page?.step.step === 'summary' && page.step.statement_count > 1;
    return (
      <ImportFrame {...frameProps}>
        <ImportDone
          result={importing.data}
          onReview={() => navigation.popTo('Tabs', { screen: 'Review' })}
          onImportMore={hasMore ? restartWithoutAccount : undefined}
          onClose={navigation.goBack}
        />
      </ImportFrame>
    );
  }
  if (flow.isLoading || flow.error) {
    return (
      <ImportFrame {...frameProps}>
        {flow.error ? (
          <PreviewProblem
            {...pickProps}
            error={flow.error}
            onRetry={flow.retry}
            onChooseAccount={restartWithoutAccount}
          />
        ) : (
          <PreviewProgress />
        )}
      </ImportFrame>
    );
  }
  if (!page) {
    return <ImportIntro {...pickProps} onBack={goBack} />;
  }

  const { step, choices } = page;
  if (step.step === 'summary') {
    return (
      <ImportSummary
        page={page}
        summary={step}
        flow={flow}
        importing={importing}
        onBack={goBack}
      />
    );
  }
  return (
    <ImportFrame {...frameProps}>
      {step.step === 'account' && (
        <AccountChoice
          fileAccountType={step.file_account_type}
          onChoose={flow.advance}
        />
      )}
      {step.step === 'question' && (
        <QuestionChoice
          question={step}
          onAnswer={answer =>
            flow.advance({ answers: [...(choices.answers ?? []), answer] })
          }
        />
      )}
      {step.step === 'statement' && (
        <StatementChoice
          statements={step.statements}
          onChoose={index => flow.advance({ statement_index: index })}
        />
      )}
    </ImportFrame>
  );
}
