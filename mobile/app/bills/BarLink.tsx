import type { ComponentProps, ReactElement } from 'react';
import { Tap } from '../../src/components';
import { makeStyles } from '../../src/theme';

/** A tappable first line of a `BottomBar`. Its touch target extends into the bar's padding. */
export function BarLink(props: Omit<ComponentProps<typeof Tap>, 'style'>): ReactElement {
  return <Tap {...props} style={useStyles().link} />;
}

const useStyles = makeStyles(({ size, space }) => ({
  link: {
    minHeight: size.touch,
    marginTop: -space.m,
    marginBottom: -space.s,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
}));
