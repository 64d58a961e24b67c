import { router } from 'expo-router';
import { useState } from 'react';

import { ListRow, RowGroup } from '@/components/ListRow/ListRow';
import { Note } from '@/components/Note/Note';
import { OptionSheet } from '@/components/Sheet/OptionSheet';
import { useRuntime } from '@/hooks/useRuntime';
import { getLanguage, t } from '@/i18n';
import { saveTheme } from '@/redux/slices/preferences';
import { useAppDispatch, useAppSelector } from '@/redux/store';

// Each language is named in itself, so that a reader of either finds theirs.
const LANGUAGE_NAMES = { en: 'English', ar: 'العربية' };
const LANGUAGES = ['en', 'ar'] as const;
const THEMES = ['system', 'light', 'dark'] as const;

export function SettingsRows() {
  const { changeLanguage } = useRuntime();
  const dispatch = useAppDispatch();
  const theme = useAppSelector((state) => state.preferences.theme);
  const [openSheet, setOpenSheet] = useState<'language' | 'theme'>();
  const closeSheet = () => setOpenSheet(undefined);

  return (
    <>
      <RowGroup>
        <ListRow
          icon="language"
          title={t('account.settings.language')}
          subtitle={LANGUAGE_NAMES[getLanguage()]}
          onPress={() => setOpenSheet('language')}
        />
        <ListRow
          icon="contrast"
          tone="violet"
          title={t('account.settings.theme')}
          subtitle={t(`account.settings.themes.${theme}`)}
          onPress={() => setOpenSheet('theme')}
        />
        <ListRow
          icon="information-circle"
          tone="neutral"
          title={t('account.settings.about')}
          onPress={() => router.push('/about')}
        />
      </RowGroup>
      {openSheet === 'language' && (
        <OptionSheet
          title={t('account.settings.language')}
          options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
          value={getLanguage()}
          onChange={changeLanguage}
          onClose={closeSheet}
        >
          <Note text={t('account.settings.languageNote')} />
        </OptionSheet>
      )}
      {openSheet === 'theme' && (
        <OptionSheet
          title={t('account.settings.theme')}
          options={THEMES.map((value) => ({ value, label: t(`account.settings.themes.${value}`) }))}
          value={theme}
          onChange={(value) => dispatch(saveTheme(value))}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
