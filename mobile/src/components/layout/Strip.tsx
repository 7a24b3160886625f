import type { ReactElement, Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { makeStyles } from '../../theme';

/** A row that scrolls sideways, through the page's side margins to the edges of the screen. */
export function Strip(props: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const useStyles = makeStyles(({ space }) => ({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.side },
  content: { paddingHorizontal: space.side, gap: space.s },
}));
