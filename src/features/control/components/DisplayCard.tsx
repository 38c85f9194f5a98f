import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { EqualColumns } from '../../../shared/components/EqualColumns';
import type { DisplayContent } from '../../../shared/types/animation';
import type { DisplaySize } from '../../../shared/types/displaySize';
import { confirmDirections } from '../../../store/confirmDirections';
import { useAppStore, useStores } from '../../../store/useAppStore';
import { ChosenContentRow } from './ChosenContentRow';
import { CurrentContent } from './CurrentContent';
import { ContentPickerSheet } from './picker/ContentPickerSheet';

interface DisplayCardProps {
  size: DisplaySize;
  isDisabled: boolean;
}

export function DisplayCard({
  size,
  isDisabled,
}: DisplayCardProps): ReactElement {
  const { t } = useTranslation();
  const stores = useStores();
  const { command, display } = stores;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const unsentContent = useAppStore('display', state =>
    state.chosenContent === state.uploadingContent ? null : state.chosenContent,
  );
  const isBlankPending = useAppStore('command', state =>
    state.pendingCommands.some(
      ({ type, payload }) => type === 'display' && payload.action === 'blank',
    ),
  );

  function chooseContent(content: DisplayContent): void {
    setIsPickerOpen(false);
    display.getState().chooseContent(content);
  }

  async function sendContent(content: DisplayContent): Promise<void> {
    if (await confirmDirections(stores, { content })) {
      await display.getState().sendContent(content);
    }
  }

  /** Choosing it first keeps the content selected if sending fails. */
  function chooseAndSendContent(content: DisplayContent): void {
    chooseContent(content);
    sendContent(content);
  }

  return (
    <Card>
      <CurrentContent
        size={size}
        isDisabled={isDisabled}
        onChoose={() => setIsPickerOpen(true)}
      />
      <ChosenContentRow />
      <EqualColumns>
        <Button
          label={t('display.blank')}
          icon="monitor-off"
          isDisabled={isDisabled}
          isPending={isBlankPending}
          onPress={() =>
            command
              .getState()
              .sendCommand({ type: 'display', payload: { action: 'blank' } })
          }
        />
        <Button
          label={t('common.send')}
          icon="send"
          variant="primary"
          isDisabled={isDisabled || unsentContent === null}
          onPress={() => unsentContent && sendContent(unsentContent)}
        />
      </EqualColumns>
      {isPickerOpen && (
        <ContentPickerSheet
          size={size}
          onChoose={chooseContent}
          onSend={chooseAndSendContent}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}
