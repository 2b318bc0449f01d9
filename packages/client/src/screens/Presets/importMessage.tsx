import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import type { MessageOptions } from '../../components/Dialog/MessageDialog';
import { SPACING } from '../../configs/theme';
import type { ImportFailure, ImportResult } from '../../data/PresetStore';
import { describeFailureCause, getFailureTitle } from './importFailureText';

function renderFailures(
  t: TFunction,
  failures: readonly ImportFailure[]
): ReactElement {
  return (
    <Card style={styles.details}>
      {failures.map((failure, failureIndex) => (
        <View key={failureIndex} accessible style={styles.failure}>
          <AppText variant='detailStrong'>{failure.fileName}</AppText>
          <AppText variant='detail' color='danger'>
            {getFailureTitle(t, failure)}
          </AppText>
          <AppText variant='detail' color='secondaryText'>
            {describeFailureCause(t, failure)}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

/** Returns the content of the dialog that reports an import. */
export function createImportMessage(
  t: TFunction,
  { importedPresets, failures }: ImportResult
): MessageOptions {
  const [firstFailure] = failures;
  const count = importedPresets.length;
  if (!firstFailure) {
    return {
      title: t('presetImport.succeeded', { count }),
      message: t('presetImport.location', {
        count,
        name: importedPresets[0]?.name
      })
    };
  }
  if (count === 0 && failures.length === 1) {
    return {
      title: getFailureTitle(t, firstFailure),
      message: describeFailureCause(t, firstFailure),
      details: (
        <AppText variant='detailStrong' style={styles.details}>
          {firstFailure.fileName}
        </AppText>
      )
    };
  }
  return {
    title: t('presetImport.counts', {
      importedCount: count,
      rejectedCount: failures.length
    }),
    details: renderFailures(t, failures)
  };
}

const styles = StyleSheet.create({
  details: { marginTop: SPACING.sm },
  failure: { gap: 2, padding: SPACING.md }
});
