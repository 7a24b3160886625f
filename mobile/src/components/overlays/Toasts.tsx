import type { ReactElement } from 'react';
import { toast, Toaster } from 'sonner-native';
import { haptics } from '../../services/haptics';
import { makeStyles, useTheme } from '../../theme';
import { MAX_FONT_SCALE } from '../../theme/type';
import { Icon } from '../display/Icon';

/** Tells, by sight and by touch, that something has worked. */
export function showSuccess(message: string): void {
  haptics.success();
  toast.success(message);
}

export function Toasts(): ReactElement {
  const styles = useStyles();
  return (
    <Toaster
      theme={useTheme().scheme}
      visibleToasts={2}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      icons={{
        success: <Icon name="check-circle" tone="good" />,
        error: <Icon name="alert-circle" tone="bad" />,
        info: <Icon name="info" tone="accent" />,
      }}
      toastOptions={{
        style: styles.toast,
        titleStyle: styles.title,
        descriptionStyle: styles.description,
      }}
    />
  );
}

const useStyles = makeStyles(({ colors, radius, type }) => ({
  toast: {
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  title: { ...type.label, fontWeight: 'normal', color: colors.text },
  description: { ...type.caption, color: colors.quiet },
}));
