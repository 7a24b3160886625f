import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { makeStyles } from '../../theme';
import { IconButton } from '../controls/IconButton';
import { Icon } from '../display/Icon';
import { Row } from '../layout/Stack';
import { Surface } from '../layout/Surface';
import { TextBox, type TextBoxProps } from './TextBox';

interface SearchInputProps extends Omit<TextBoxProps, 'style'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

function SearchPill({ label, ...box }: SearchInputProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row style={styles.pill}>
      <Icon name="search" size={18} tone="quiet" />
      <TextBox
        role="searchbox"
        aria-label={label}
        placeholder={label}
        enterKeyHint="search"
        autoCorrect={false}
        style={styles.box}
        {...box}
      />
      {box.value !== '' && (
        <IconButton
          icon="x"
          tone="quiet"
          label={t('common.clear')}
          onPress={() => box.onChangeText('')}
        />
      )}
    </Row>
  );
}

/** Keeps the page's colours in the green header too. */
export function SearchInput(props: SearchInputProps): ReactElement {
  return (
    <Surface kind="page">
      <SearchPill {...props} />
    </Surface>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space, type }) => ({
  pill: {
    paddingLeft: space.l,
    borderWidth: 1,
    borderRadius: radius.pill,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  box: { flex: 1, minWidth: 0, minHeight: size.touch, fontFamily: type.body.fontFamily },
}));
