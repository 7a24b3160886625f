import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { makeStyles } from '../../theme';
import { usePageMargins } from './usePageMargins';
import { usePullToRefresh } from './usePullToRefresh';

/** The bottom action rides on the keyboard, and the focused field must clear them both. */
const ROOM_ABOVE_KEYBOARD = 140;

interface ScrollProps extends PropsWithChildren {
  onRefresh?: () => Promise<unknown>;
  /** No margins or gaps, for content that runs from edge to edge. */
  bare?: boolean;
}

/** A page's scrolling body. */
export function Scroll({ onRefresh, bare, children }: ScrollProps): ReactElement {
  const styles = useStyles();
  const margins = usePageMargins();
  return (
    <KeyboardAwareScrollView
      bottomOffset={ROOM_ABOVE_KEYBOARD}
      keyboardShouldPersistTaps="handled"
      refreshControl={usePullToRefresh(onRefresh)}
      // A hardware keyboard can then scroll a page that has no controls.
      tabIndex={0}
      style={styles.scroll}
      contentContainerStyle={[styles.content, !bare && [margins, styles.spaced]]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const useStyles = makeStyles(({ space }) => ({
  scroll: { flex: 1 },
  content: { flexGrow: 1 },
  spaced: { gap: space.m },
}));
