import { router } from 'expo-router';
import * as z from 'zod/mini';

import { AppText } from '@/components/AppText/AppText';
import { BannerScreen } from '@/components/BannerHeader/BannerScreen';
import { Button } from '@/components/Button/Button';
import { SubmitButton } from '@/components/Form/SubmitButton';
import { TextField } from '@/components/Form/TextField';
import { useSendSignInCodeMutation } from '@/hooks/queries/account';
import { useRuntime } from '@/hooks/useRuntime';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { isRtl, t } from '@/i18n';
import { emailSchema } from '@/utils/fieldSchemas';
import { trimText } from '@/utils/text';

const emailFormSchema = z.object({ email: emailSchema });

function openCodeScreen(email: string): void {
  router.push({ pathname: '/sign-in-code', params: { email: trimText(email) } });
}

export function EmailScreen() {
  const { changeLanguage } = useRuntime();
  const sendCode = useSendSignInCodeMutation();
  const form = useSubmitForm({
    schema: emailFormSchema,
    defaultValues: { email: '' },
    async onSubmit({ body }) {
      await sendCode.mutateAsync(body);
      openCodeScreen(body.email);
    },
  });

  return (
    <BannerScreen title={t('account.signIn.title')}>
      <AppText tone="neutral" isCentered>
        {t('account.signIn.subtitle')}
      </AppText>
      <TextField control={form.control} name="email" kind="email" label={t('common.email')} onSubmit={form.submit} />
      <SubmitButton form={form} label={t('account.signIn.sendCode')} />
      {sendCode.error?.code === 'rate_limited' && (
        <Button
          variant="secondary"
          label={t('account.signIn.haveCode')}
          onPress={() => openCodeScreen(form.getValues('email'))}
        />
      )}
      <Button
        variant="text"
        isCompact
        icon="language"
        label={t('account.signIn.otherLanguage')}
        onPress={() => changeLanguage(isRtl() ? 'en' : 'ar')}
      />
    </BannerScreen>
  );
}
