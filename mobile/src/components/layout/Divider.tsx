import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../theme';

export const Divider = memo(function Divider(): ReactElement {
  return <View style={useStyles().line} />;
});

const useStyles = makeStyles(({ colors }) => ({
  line: { height: 1, alignSelf: 'stretch', backgroundColor: colors.border },
}));
