import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import * as z from 'zod/mini';

import { AppText } from '@/components/AppText/AppText';
import { BannerScreen } from '@/components/BannerHeader/BannerScreen';
import { Button } from '@/components/Button/Button';
import { SubmitButton } from '@/components/Form/SubmitButton';
import { Column } from '@/components/Layout/Layout';
import { useSendSignInCodeMutation, useSignInMutation } from '@/hooks/queries/account';
import { useSecondsUntil } from '@/hooks/useClock';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { t } from '@/i18n';
import { createDigitsSchema } from '@/utils/fieldSchemas';
import { goBack } from '@/utils/navigation';
import { isolateLtr } from '@/utils/text';
import { showSuccessToast } from '@/utils/toasts';

import { CODE_LENGTH, SignInCodeInput } from './SignInCodeInput';

const RESEND_DELAY_MS = 60_000;
const codeFormSchema = z.object({ code: createDigitsSchema(CODE_LENGTH) });

function getResendTime(): number {
  return Date.now() + RESEND_DELAY_MS;
}

function ResendButton({ email, onResent }: { email: string; onResent(): void }) {
  const sendCode = useSendSignInCodeMutation();
  const [resendTime, setResendTime] = useState(getResendTime);
  const seconds = useSecondsUntil(resendTime);

  function confirmResend() {
    setResendTime(getResendTime());
    showSuccessToast(t('account.signIn.resent'));
    onResent();
  }

  if (seconds > 0) {
    const time = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
    return (
      <AppText tone="neutral" isCentered>
        {t('account.signIn.resendIn', { time })}
      </AppText>
    );
  }
  return (
    <Button
      variant="secondary"
      isCompact
      label={t('account.signIn.resend')}
      isBusy={sendCode.isPending}
      onPress={() => sendCode.mutate({ email }, { onSuccess: confirmResend })}
    />
  );
}

export function CodeScreen() {
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const signIn = useSignInMutation();
  const form = useSubmitForm({
    schema: codeFormSchema,
    defaultValues: { code: '' },
    onSubmit: ({ body }) => signIn.mutateAsync({ email, ...body }),
  });

  return (
    <BannerScreen title={t('account.signIn.codeTitle')}>
      <Column gap="xxs">
        <AppText tone="neutral" isCentered>
          {t('account.signIn.codeSubtitle')}
        </AppText>
        <AppText variant="label" isCentered>
          {isolateLtr(email)}
        </AppText>
      </Column>
      <SignInCodeInput
        control={form.control}
        onRestart={() => form.reset(undefined, { keepValues: true })}
        onComplete={form.submit}
      />
      <SubmitButton form={form} label={t('account.signIn.continue')} />
      <ResendButton email={email} onResent={() => form.reset({ code: '' })} />
      <Button variant="text" isCompact label={t('account.signIn.changeAddress')} onPress={goBack} />
    </BannerScreen>
  );
}
