import { useTheme } from '@samobranka/mobile/theme/index';
import { useId, type ReactElement } from 'react';
import type { Camera, Size } from './camera';

const TILE = 384;

/** Made-up streets and parks that move and grow with the camera. */
export function Ground({ camera, size }: { camera: Camera; size: Size }): ReactElement {
  const { colors } = useTheme();
  const id = useId();
  const side = TILE * 2 ** (Math.log2(camera.scale) % 1);
  const x = (size.width / 2 - camera.x * camera.scale) % side;
  const y = (size.height / 2 - camera.y * camera.scale) % side;

  return (
    <svg width="100%" height="100%" aria-hidden>
      <pattern
        id={id}
        x={x}
        y={y}
        width={side}
        height={side}
        viewBox="0 0 100 100"
        patternUnits="userSpaceOnUse"
      >
        <rect width="100" height="100" fill={colors.muted} />
        <path
          d="M14 16h20v16H14zM58 70h26v16H58zM74 36h10v14H74z"
          fill={colors.goodTint}
          stroke={colors.primaryTint}
        />
        <g fill="none" stroke={colors.card}>
          <path d="M12 0v100M56 0v100M86 0v100M0 14h100M0 34h100M0 88h100M36 68h50M72 14v54M24 52v36" />
          <path d="M36 0v100M0 52h100M0 78Q30 78 50 40T100 78" strokeWidth="2.2" />
        </g>
      </pattern>
      <rect width="100%" height="100%" fill={`url(#${id})`} />
    </svg>
  );
}
