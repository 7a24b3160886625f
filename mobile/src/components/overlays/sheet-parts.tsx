import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { makeStyles } from '../../theme';
import { IconButton } from '../controls/IconButton';
import { Text } from '../display/Text';
import { Row, Stack } from '../layout/Stack';

export function Backdrop({
  style,
  ...backdrop
}: ComponentProps<typeof BottomSheetBackdrop>): ReactElement {
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...backdrop}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      style={[style, styles.backdrop]}
    />
  );
}

/** A tap beside typed text hides the keyboard, and leaves the sheet where it is. */
export function KeepingBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return <Backdrop {...props} pressBehavior={0} onPress={Keyboard.dismiss} />;
}

export function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

export function Handle(): ReactElement {
  return <View style={useStyles().handle} />;
}

interface SheetTitleProps {
  title: string;
  subtitle?: string | null;
  onClose: () => void;
}

export function SheetTitle({ title, subtitle, onClose }: SheetTitleProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row>
      <Stack gap="xxs" grow>
        <Text variant="heading" role="heading">
          {title}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </Stack>
      <IconButton
        icon="x"
        tone="quiet"
        label={t('common.close')}
        onPress={onClose}
        style={styles.close}
      />
    </Row>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.page,
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginVertical: space.s,
    borderRadius: radius.pill,
    backgroundColor: colors.inputBorder,
  },
  close: { alignSelf: 'flex-start', marginRight: -space.m },
}));
