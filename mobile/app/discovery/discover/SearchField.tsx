import { MAX_SEARCH_LENGTH } from '@samobranka/core/contract/venues';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchInput } from '../../../src/components';

const DEBOUNCE_MS = 200;

interface SearchFieldProps {
  /** Defaults to the label of the venue search. */
  label?: string;
  onSearch: (text: string) => void;
}

/** Debounces `onSearch`, so that a keystroke re-renders only this field. */
export function SearchField({ label, onSearch }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => onSearch(typed.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [typed, onSearch]);

  return (
    <SearchInput
      label={label ?? t('discovery.search')}
      value={typed}
      onChangeText={setTyped}
      maxLength={MAX_SEARCH_LENGTH}
    />
  );
}
