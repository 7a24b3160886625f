import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Scroll } from '../../../src/components';

interface MapBoundaryProps extends PropsWithChildren {
  onLeave: () => void;
}

function MapFailure({ onLeave }: MapBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Scroll>
      <EmptyState
        illustration="friedEgg"
        title={t('discovery.map.failed')}
        text={t('discovery.map.failedHint')}
        action={{ label: t('discovery.map.toList'), onPress: onLeave }}
      />
    </Scroll>
  );
}

/** Keeps a map that cannot be drawn from taking the rest of the app with it. */
export class MapBoundary extends Component<MapBoundaryProps, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override render(): ReactNode {
    return this.state.failed ? <MapFailure onLeave={this.props.onLeave} /> : this.props.children;
  }
}
