import { MAX_SEARCH_LENGTH } from '@samobranka/core/contract/venues';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchInput } from '../../../src/components';

const PAUSE_MS = 200;

/** Keeps the typed text to itself until a pause, so that a keystroke redraws only this field. */
export function SearchField({ onSearch }: { onSearch: (text: string) => void }): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => onSearch(typed.trim()), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed, onSearch]);

  return (
    <SearchInput
      label={t('discovery.search')}
      value={typed}
      onChangeText={setTyped}
      maxLength={MAX_SEARCH_LENGTH}
    />
  );
}
