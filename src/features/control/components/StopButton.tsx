import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { useAppStore } from '../../../store/useAppStore';
import { usePendingMastAction } from '../hooks/usePendingMastAction';

interface StopButtonProps {
  style: StyleProp<ViewStyle>;
}

/** Stop never asks for confirmation. While it is pending, the client repeats it. */
export function StopButton({ style }: StopButtonProps): ReactElement {
  const { t } = useTranslation();
  const sendCommand = useAppStore('command', state => state.sendCommand);
  return (
    <Button
      label={t('mast.stop')}
      icon="stop"
      variant="danger"
      isPending={usePendingMastAction() === 'stop'}
      onPress={() => sendCommand({ type: 'mast', payload: { action: 'stop' } })}
      style={style}
    />
  );
}
