import { zodResolver } from '@hookform/resolvers/zod';
import {
  type SignInRequest,
  signInRequestSchema,
} from '@wegbaken/contracts/api';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { FormTextField } from '../../../shared/components/FormTextField';
import { IconButton } from '../../../shared/components/IconButton';
import { Notice } from '../../../shared/components/Notice';
import { colors, spacing } from '../../../shared/constants/theme';
import type { BackendOutcome } from '../../../shared/types/backendClient';
import { useAppStore } from '../../../store/useAppStore';

type NoticeKind = 'refused' | 'connectionNeeded' | 'rateLimited' | 'expired';

function getFailureKind(outcome: BackendOutcome<unknown>): NoticeKind | null {
  if (outcome.result === 'unavailable') {
    return outcome.cause === 'rateLimit' ? 'rateLimited' : 'connectionNeeded';
  }
  return outcome.result === 'ok' ? null : 'refused';
}

/** The notice before any attempt to sign in. */
function useInitialNoticeKind(): NoticeKind | null {
  const isOnline = useAppStore('device', state => state.isOnline);
  const isExpired = useAppStore('session', state => state.isExpired);
  if (!isOnline) {
    return 'connectionNeeded';
  }
  return isExpired ? 'expired' : null;
}

export function SignInForm(): ReactElement {
  const { t } = useTranslation();
  const signIn = useAppStore('session', state => state.signIn);
  const announceFailure = useAppStore(
    'feedback',
    state => state.announceFailure,
  );
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const [failureKind, setFailureKind] = useState<NoticeKind | null>(null);
  const initialNoticeKind = useInitialNoticeKind();
  const noticeKind = failureKind ?? initialNoticeKind;
  const {
    control,
    handleSubmit,
    setFocus,
    formState: { errors, isSubmitting },
  } = useForm({
    resolver: zodResolver(signInRequestSchema),
    defaultValues: { email: '', password: '' },
  });

  const submitForm = handleSubmit(async (request: SignInRequest) => {
    setFailureKind(null);
    const kind = getFailureKind(await signIn(request));
    setFailureKind(kind);
    if (kind !== null) {
      announceFailure(() => t(`signIn.notices.${kind}.title`));
    }
  });

  return (
    <>
      <FormTextField
        control={control}
        name="email"
        label={t('signIn.email')}
        errorMessage={errors.email && t('signIn.emailInvalid')}
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        control={control}
        name="password"
        label={t('signIn.password')}
        errorMessage={
          errors.password &&
          t(
            errors.password.type === 'too_big'
              ? 'signIn.passwordTooLong'
              : 'signIn.passwordMissing',
          )
        }
        secureTextEntry={!isPasswordVisible}
        autoComplete="current-password"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={isSubmitting ? undefined : () => submitForm()}
        accessory={
          <IconButton
            label={t(
              isPasswordVisible ? 'signIn.hidePassword' : 'signIn.showPassword',
            )}
            icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
            color={colors.secondaryText}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
      />
      {noticeKind !== null && (
        <Notice
          tone={failureKind === null ? 'warning' : 'error'}
          title={t(`signIn.notices.${noticeKind}.title`)}
          message={t(`signIn.notices.${noticeKind}.message`)}
        />
      )}
      <Button
        label={t('signIn.submit')}
        icon="login"
        variant="primary"
        isPending={isSubmitting}
        onPress={submitForm}
        style={styles.submitButton}
      />
    </>
  );
}

const styles = StyleSheet.create({
  submitButton: { marginTop: spacing.sm },
});
