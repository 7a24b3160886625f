import type { ReactElement, Ref } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
// On Android a sheet's pan gesture would take the touches from React Native's own ScrollView.
import { ScrollView as GestureScrollView } from 'react-native-gesture-handler';
import { makeStyles } from '../../theme';

/** A row that scrolls sideways, through the page's side margins to the edges of the screen. */
export function Strip(props: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  const styles = useStyles();
  return (
    <GestureScrollView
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
