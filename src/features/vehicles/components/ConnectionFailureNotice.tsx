import { useFocusEffect } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../../shared/components/Notice';
import { spacing } from '../../../shared/constants/theme';
import { describeReason } from '../../../shared/utils/describeCommand';
import type { ConnectionFailure } from '../../../store/connectionStore';
import { useAppStore } from '../../../store/useAppStore';

interface ConnectionFailureNoticeProps {
  failure: ConnectionFailure;
}

export function ConnectionFailureNotice({
  failure: { code, reasonCode },
}: ConnectionFailureNoticeProps): ReactElement {
  const { t } = useTranslation();
  // The toast about the same failure would cover this notice.
  useFocusEffect(useAppStore('feedback', state => state.dismissToast));

  return (
    <View style={styles.container}>
      <Notice
        tone="error"
        title={t(`connection.failures.${code}.title`)}
        message={
          reasonCode
            ? describeReason(t, reasonCode)
            : t(`connection.failures.${code}.message`)
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
