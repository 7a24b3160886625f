import { cities, cityAt, type City } from '@samobranka/core/catalogue/cities';
import { foldText } from '@samobranka/core/rules/folding';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceList, Notice, SearchInput, Sheet } from '../../src/components';
import { useLanguage } from '../../src/hooks/useLanguage';
import { useCity } from './useCity';
import { usePosition } from './usePosition';

const FIRST_SCREENFUL = 16;

function citiesCalled(typed: string): City[] {
  const wanted = foldText(typed);
  return cities.filter(({ name }) => foldText(`${name.ru} ${name.en}`).includes(wanted));
}

function CityList({
  value,
  onChange,
}: {
  value: string;
  onChange: (id: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const position = usePosition();
  const [typed, setTyped] = useState('');
  // The sheet opens with the first rows, and the rest are drawn after it.
  const drawn = useDeferredValue(cities.length, FIRST_SCREENFUL);

  const here = position && cityAt(position);
  const found = citiesCalled(typed).sort((a, b) => Number(b === here) - Number(a === here));
  const options = found.slice(0, drawn).map((city) => ({
    value: city.id,
    label: city.name[language],
    hint: city === here ? t('discovery.city.here') : null,
  }));

  return (
    <>
      <SearchInput label={t('discovery.city.search')} value={typed} onChangeText={setTyped} />
      <ChoiceList
        label={t('discovery.city.title')}
        options={options}
        value={value}
        onChange={onChange}
      />
      {found.length === 0 && <Notice tone="neutral" text={t('discovery.city.missing')} />}
    </>
  );
}

export function CityPicker({
  open,
  onClose,
}: {
  open: boolean;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { city, choose } = useCity();
  return (
    <Sheet tall open={open} onClose={onClose} title={t('discovery.city.title')}>
      <CityList
        value={city.id}
        onChange={(id) => {
          onClose();
          choose(id);
        }}
      />
    </Sheet>
  );
}
