import { cuisineIds, cuisineName, type CuisineId } from '@samobranka/core/catalogue/cuisines';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, Row, Stack, Tap, Text, VenuePicture } from '../../../src/components';
import { useLanguage } from '../../../src/hooks/useLanguage';
import { makeStyles } from '../../../src/theme';

const FEATURED_CUISINES: CuisineId[] = [
  'russian',
  'georgian',
  'italian',
  'japanese',
  'coffee',
  'bakery',
  'pizza',
  'burgers',
];

interface CuisineTileProps {
  cuisine: CuisineId | undefined;
  selected: boolean;
  onPress: () => void;
}

function CuisineTile({ cuisine, selected, onPress }: CuisineTileProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  return (
    <Tap
      role="radio"
      aria-checked={selected}
      haptic
      onPress={onPress}
      style={[styles.tile, selected && styles.selectedTile]}
    >
      <VenuePicture venue={{ name: '', cuisines: cuisine ? [cuisine] : [], cover: null }} />
      <Text
        variant="control"
        tone={selected ? 'onSelected' : 'text'}
        lines={1}
        adjustsFontSizeToFit
      >
        {cuisine ? cuisineName(cuisine, language) : t('discovery.filters.anyCuisine')}
      </Text>
    </Tap>
  );
}

export interface CuisineOptionsProps {
  /** Undefined stands for any cuisine. */
  value: string | undefined;
  onChange: (cuisine: string | undefined) => void;
}

/** Featured cuisines as tiles, then the others as chips in alphabetical order. */
export function CuisineOptions({ value, onChange }: CuisineOptionsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const otherCuisines = cuisineIds
    .filter((id) => !FEATURED_CUISINES.includes(id))
    .map((id) => ({ id, name: cuisineName(id, language) }))
    .sort((a, b) => a.name.localeCompare(b.name, language));

  return (
    <Stack role="radiogroup" aria-label={t('discovery.filters.cuisine')}>
      <Row wrap>
        {[undefined, ...FEATURED_CUISINES].map((cuisine) => (
          <CuisineTile
            key={cuisine ?? 'any'}
            cuisine={cuisine}
            selected={cuisine === value}
            onPress={() => onChange(cuisine)}
          />
        ))}
      </Row>
      <View style={styles.chips}>
        {otherCuisines.map(({ id, name }) => (
          <Chip
            key={id}
            role="radio"
            label={name}
            selected={id === value}
            onPress={() => onChange(id)}
          />
        ))}
      </View>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xxs,
    paddingTop: space.m,
    paddingBottom: space.s,
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  selectedTile: { borderColor: colors.selected, backgroundColor: colors.selected },
  // A chip's touch area already separates the rows.
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s },
}));
