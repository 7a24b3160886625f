import type { City } from '@samobranka/core/catalogue/cities';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, Strip } from '../../../src/components';
import { TableFilterChip } from '../../bookings/table-filter/TableFilterChip';
import { CuisineChip } from './CuisineChip';
import { SWITCHES, type Filters } from './filters';

interface FilterChipsProps extends PropsWithChildren {
  city: City;
  value: Filters;
  onChange: (filters: Filters) => void;
}

export function FilterChips({ city, value, onChange, children }: FilterChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Strip>
      <CuisineChip value={value.cuisine} onChange={(cuisine) => onChange({ ...value, cuisine })} />
      {SWITCHES.map((name) => (
        <Chip
          key={name}
          label={t(`discovery.filters.${name}`)}
          selected={value[name]}
          onPress={() => onChange({ ...value, [name]: value[name] ? undefined : true })}
        />
      ))}
      <TableFilterChip
        value={value.table ?? null}
        onChange={(table) => onChange({ ...value, table: table ?? undefined })}
        utcOffsetMinutes={city.utcOffsetMinutes}
      />
      {children}
    </Strip>
  );
}
