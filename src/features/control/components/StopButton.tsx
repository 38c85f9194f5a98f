import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { useAppStore } from '../../../store/useAppStore';

interface StopButtonProps {
  style: StyleProp<ViewStyle>;
}

/** Stop never asks for confirmation, and is never disabled. */
export function StopButton({ style }: StopButtonProps): ReactElement {
  const { t } = useTranslation();
  const stopMast = useAppStore('mast', state => state.stopMast);
  const isPending = useAppStore(
    'command',
    state =>
      state.pendingCommands.filter(command => command.type === 'mast').at(-1)
        ?.payload.action === 'stop',
  );
  return (
    <Button
      label={t('mast.stop')}
      icon="stop"
      variant="danger"
      isPending={isPending}
      isPressableWhilePending
      onPress={stopMast}
      style={style}
    />
  );
}
