import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { StatusLine } from '../../../shared/components/StatusLine';
import { PART_ICONS } from '../../../shared/constants/icons';
import { colors, spacing, type Tone } from '../../../shared/constants/theme';
import type { CommandLogEntry } from '../../../shared/types/command';
import {
  describeCommand,
  describeReason,
} from '../../../shared/utils/describeCommand';
import { formatDateTime } from '../../../shared/utils/format';
import { useAppStore } from '../../../store/useAppStore';

const RESULT_TONES: Record<CommandLogEntry['result'], Tone> = {
  pending: 'neutral',
  ok: 'success',
  refused: 'error',
  timeout: 'warning',
};

interface CommandLogRowProps {
  entry: CommandLogEntry;
}

export function CommandLogRow({ entry }: CommandLogRowProps): ReactElement {
  const { t } = useTranslation();
  const language = useAppStore('settings', state => state.language);
  return (
    <Card style={styles.card}>
      <Icon name={PART_ICONS[entry.type]} color={colors.accentText} />
      <View accessible style={styles.texts}>
        <AppText variant="bodyStrong">{describeCommand(t, entry)}</AppText>
        <AppText variant="small">
          {formatDateTime(entry.sentAt, language)} · {entry.controllerName}
        </AppText>
        <StatusLine
          tone={RESULT_TONES[entry.result]}
          text={t(`commandLog.results.${entry.recipient}.${entry.result}`)}
        />
        {entry.message !== null && (
          <AppText variant="small">{describeReason(t, entry.message)}</AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
});
