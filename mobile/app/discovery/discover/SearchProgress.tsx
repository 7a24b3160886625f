import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Appear, Text } from '../../../src/components';
import { makeStyles, useTheme } from '../../../src/theme';

/** A request that is faster than this shows no indicator, which would only flicker. */
const SHOW_DELAY_MS = 300;

/** Floats over the list or the map while new results load. */
export function SearchProgress(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const [visible, setVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setVisible(true), SHOW_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.overlay}>
      {visible && (
        <Appear style={styles.pill}>
          <ActivityIndicator color={colors.onSelected} aria-hidden />
          <Text variant="control" tone="onSelected">
            {t('discovery.searching')}
          </Text>
        </Appear>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  overlay: { position: 'absolute', bottom: space.xxl, alignSelf: 'center', pointerEvents: 'none' },
  pill: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.l,
    borderRadius: radius.pill,
    backgroundColor: colors.selected,
  },
}));
