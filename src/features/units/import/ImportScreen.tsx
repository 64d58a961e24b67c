import { router } from 'expo-router';

import { getErrorMessage } from '@/api/errors';
import type { ImportReport } from '@/api/services/units';
import { Button } from '@/components/Button/Button';
import { Card } from '@/components/Card/Card';
import { EmptyState } from '@/components/EmptyState/EmptyState';
import { CardRow } from '@/components/ListRow/ListRow';
import { Skeleton } from '@/components/QueryState/Skeleton';
import { ListScreen } from '@/components/Screen/ListScreen';
import { Screen } from '@/components/Screen/Screen';
import { useImportDryRunMutation, useImportUnitsMutation } from '@/hooks/queries/units';
import { useServices } from '@/hooks/useRuntime';
import { t } from '@/i18n';
import { isolateName } from '@/utils/text';
import { showErrorToast } from '@/utils/toasts';

import { ColumnGuide, ImportIntro } from './ImportGuide';
import { formatCount, ImportPreview, isImportable } from './ImportPreview';

function ImportFinished({ report }: { report: ImportReport }) {
  const counts = {
    newCount: formatCount(report.newUnits.length),
    updatedCount: formatCount(report.updatedUnits.length),
  };

  return (
    <Screen
      title={t('administration.import.title')}
      footer={<Button label={t('administration.import.showUnits')} onPress={() => router.dismissTo('/staff/units')} />}
    >
      <Card>
        <EmptyState
          icon="checkmark-done"
          tone="success"
          title={t('administration.import.doneTitle')}
          message={t('administration.import.doneMessage', counts)}
        />
      </Card>
    </Screen>
  );
}

export function ImportScreen() {
  const { documents } = useServices();
  const dryRun = useImportDryRunMutation();
  const importUnits = useImportUnitsMutation();
  const title = t('administration.import.title');

  function chooseFile() {
    documents.pickSpreadsheet().then(
      (file) => file && dryRun.mutate(file),
      () => showErrorToast(t('administration.import.pickFailed')),
    );
  }

  if (importUnits.isSuccess) return <ImportFinished report={importUnits.data} />;
  if (dryRun.isIdle) {
    return (
      <Screen
        title={title}
        footer={<Button icon="folder-open" label={t('administration.import.choose')} onPress={chooseFile} />}
      >
        <ImportIntro />
        <ColumnGuide />
      </Screen>
    );
  }

  const file = dryRun.variables;
  if (dryRun.isPending) {
    return (
      <Screen title={title}>
        <CardRow icon="document-text" title={isolateName(file.name)} subtitle={t('administration.import.checking')} />
        <Skeleton shape="rows" />
      </Screen>
    );
  }

  const chooseAnother = { label: t('administration.import.chooseAnother'), onPress: chooseFile };
  if (dryRun.isError) {
    const retry = { label: t('common.retry'), variant: 'secondary', onPress: () => dryRun.mutate(file) } as const;
    return (
      <Screen title={title} footer={<Button {...chooseAnother} />}>
        <Card>
          <EmptyState
            icon="alert-circle"
            tone="danger"
            title={t('administration.import.refusedTitle')}
            message={getErrorMessage(dryRun.error)}
            action={dryRun.error.isTransient ? retry : undefined}
          />
        </Card>
        <ColumnGuide />
      </Screen>
    );
  }

  const footer = isImportable(dryRun.data) ? (
    <>
      <Button
        label={t('administration.import.confirm')}
        isBusy={importUnits.isPending}
        onPress={() => importUnits.mutate(file)}
      />
      <Button {...chooseAnother} variant="text" isCompact isDisabled={importUnits.isPending} />
    </>
  ) : (
    <Button {...chooseAnother} />
  );
  return (
    <ListScreen title={title} footer={footer}>
      <ImportPreview fileName={file.name} report={dryRun.data} />
    </ListScreen>
  );
}
