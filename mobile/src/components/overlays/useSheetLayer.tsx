import { useCallback, useEffect, useImperativeHandle, useRef, useState } from 'react';
import type { ComponentType, PropsWithChildren, ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

const SLIDE_AWAY_MS = 500;

type Leave = () => void;

function Layer({ ref, children }: PropsWithChildren<{ ref: Ref<Leave> }>): ReactElement | null {
  const [stage, setStage] = useState<'open' | 'leaving' | 'gone'>('open');
  useImperativeHandle(ref, () => () => {
    setStage('leaving');
    setTimeout(() => setStage('gone'), SLIDE_AWAY_MS);
  });

  if (stage === 'gone') return null;
  return (
    <View
      accessibilityViewIsModal
      aria-hidden={stage === 'leaving'}
      pointerEvents="box-none"
      style={StyleSheet.absoluteFill}
    >
      {children}
      {stage === 'leaving' && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

/**
 * What a sheet is drawn in. The library keeps an unmounted sheet while it slides away, and a touch
 * would stop it there for good, so the layer covers it for that moment and then takes it down.
 */
export function useSheetLayer(): ComponentType<PropsWithChildren> {
  const leave = useRef<Leave>(null);
  useEffect(() => () => leave.current?.(), []);
  return useCallback((props: PropsWithChildren) => <Layer ref={leave} {...props} />, []);
}
