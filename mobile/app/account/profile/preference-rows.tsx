import { languages } from '@samobranka/core/contract/common';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceSheet, ListRow, type IconName, type Option } from '../../../src/components';
import { useLanguage } from '../../../src/hooks/useLanguage';
import { preferred, type ThemeChoice } from '../../../src/state/preferences';
import { useAppDispatch, useAppSelector } from '../../../src/state/store';
import { CityPicker } from '../../discovery/CityPicker';
import { useCity } from '../../discovery/useCity';
import { languageNames, useChooseLanguage } from '../useChooseLanguage';

const THEMES: ThemeChoice[] = ['system', 'light', 'dark'];

interface ChoiceRowProps<Value> {
  icon: IconName;
  title: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

function ChoiceRow<Value>({ icon, ...choice }: ChoiceRowProps<Value>): ReactElement {
  const [open, setOpen] = useState(false);
  const chosen = choice.options.find(({ value }) => value === choice.value);
  return (
    <>
      <ListRow
        icon={icon}
        title={choice.title}
        value={chosen?.label}
        onPress={() => setOpen(true)}
      />
      <ChoiceSheet {...choice} open={open} onClose={() => setOpen(false)} />
    </>
  );
}

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  return (
    <ChoiceRow
      icon="globe"
      title={t('account.profile.language')}
      options={languages.map((value) => ({ value, label: languageNames[value] }))}
      value={useLanguage()}
      onChange={useChooseLanguage()}
    />
  );
}

export function ThemeRow(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <ChoiceRow
      icon="moon"
      title={t('account.profile.theme')}
      options={THEMES.map((value) => ({ value, label: t(`account.themes.${value}`) }))}
      value={useAppSelector((state) => state.preferences.theme)}
      onChange={(theme) => dispatch(preferred({ theme }))}
    />
  );
}

export function CityRow(): ReactElement {
  const { t } = useTranslation();
  const { city } = useCity();
  const [open, setOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="map-pin"
        title={t('account.profile.city')}
        value={city.name[useLanguage()]}
        onPress={() => setOpen(true)}
      />
      <CityPicker open={open} onClose={() => setOpen(false)} />
    </>
  );
}
