import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoLogOutOutline } from 'react-icons/io5';
import { Link } from 'react-router';

import { LANGUAGE_CODES, LANGUAGES } from '@/i18n';
import { THEME_PREFERENCES, type ThemePreference } from '@/theme/tokens';

import { api, clearSession } from '../api/client';
import { Identity } from '../components/badges';
import { Button } from '../components/Button';
import { Field, Select } from '../components/fields';
import { Card, Page } from '../components/Page';
import { ErrorNotice } from '../components/states';
import { useSession } from '../hooks/useSession';
import { usePreferences } from '../preferences';

export default function SettingsPage(): ReactNode {
  const { t } = useTranslation();
  const { member, organization } = useSession();
  const { language, themePreference } = usePreferences();
  const signOut = useMutation({
    mutationFn: () => api.request('post', '/auth/sign-out'),
    onSuccess: clearSession,
  });
  return (
    <Page title={t('modules.settings')} subtitle={organization.name}>
      <div className="columns">
        <Card title={t('dashboard.thisBrowser')}>
          <Field label={t('settings.language')}>
            <Select
              emptyLabel={t('themes.system')}
              options={LANGUAGE_CODES.map((value) => ({
                value,
                label: LANGUAGES[value].nativeName,
              }))}
              value={language ?? ''}
              onChange={(value) =>
                usePreferences.setState({
                  language: LANGUAGE_CODES.find((code) => code === value) ?? null,
                })
              }
            />
          </Field>
          <Field label={t('settings.theme')}>
            <Select
              options={THEME_PREFERENCES.map((value) => ({ value, label: t(`themes.${value}`) }))}
              value={themePreference}
              onChange={(value) =>
                usePreferences.setState({ themePreference: value as ThemePreference })
              }
            />
          </Field>
        </Card>
        <Card title={t('settings.account')}>
          <Identity recordId={member.id} name={member.name} detail={member.email} />
          <ErrorNotice error={signOut.error} />
          <div className="row wrap spread">
            <Button icon={IoLogOutOutline} onClick={() => signOut.mutate()}>
              {t('settings.signOut')}
            </Button>
            <Link to="/delete-account" className="danger-text">
              {t('settings.deleteAccount')}
            </Link>
          </div>
        </Card>
      </div>
    </Page>
  );
}
