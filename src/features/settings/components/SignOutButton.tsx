import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { useStores } from '../../../store/useAppStore';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const { feedback, mast, reportQueue, session } = useStores();

  async function confirmSignOut(): Promise<void> {
    const reportCount = reportQueue.getState().reports.length;
    const isConfirmed = await feedback.getState().requestConfirmation({
      title: t('settings.signOutQuestion'),
      message:
        reportCount > 0
          ? t('settings.unsentReports', { count: reportCount })
          : t('settings.signOutMessage'),
      confirmLabel: t('settings.signOut'),
      isDestructive: true,
    });
    if (isConfirmed) {
      mast.getState().runUnlessMoving(session.getState().signOut);
    }
  }

  return (
    <Button
      label={t('settings.signOut')}
      icon="logout"
      variant="dangerOutline"
      onPress={confirmSignOut}
    />
  );
}
