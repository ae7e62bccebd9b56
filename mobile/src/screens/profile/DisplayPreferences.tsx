import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import type { Option } from '../../components/option';
import { OptionSheet } from '../../components/overlays/OptionSheet';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { preferencesChanged, type Preferences } from '../../store/preferences';

interface PreferenceRowProps<Name extends keyof Preferences> {
  name: Name;
  icon: IconName;
  title: string;
  options: Option<Preferences[Name]>[];
}

function PreferenceRow<Name extends keyof Preferences>({
  name,
  icon,
  title,
  options,
}: PreferenceRowProps<Name>): ReactNode {
  const dispatch = useAppDispatch();
  const value = useAppSelector((state) => state.preferences[name]);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        hint={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={options}
          value={value}
          onChange={(newValue) => dispatch(preferencesChanged({ [name]: newValue }))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function AppearanceRow(): ReactNode {
  const { t } = useTranslation();
  return (
    <PreferenceRow
      name="appearance"
      icon="contrast"
      title={t('profile.appearance')}
      options={[
        { value: 'system', label: t('profile.appearances.system'), icon: 'phone-portrait-outline' },
        { value: 'light', label: t('profile.appearances.light'), icon: 'sunny-outline' },
        { value: 'dark', label: t('profile.appearances.dark'), icon: 'moon-outline' },
      ]}
    />
  );
}

export function LanguageRow(): ReactNode {
  const { t } = useTranslation();
  return (
    <PreferenceRow
      name="language"
      icon="language"
      title={t('profile.language')}
      // Each language is named in itself, so that a reader of it can find it.
      options={[
        { value: 'system', label: t('profile.systemLanguage') },
        { value: 'en', label: 'English' },
        { value: 'pt', label: 'Português' },
        { value: 'es', label: 'Español' },
      ]}
    />
  );
}
