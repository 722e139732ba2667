import { SIZE, TYPE, usePalette } from '../../styles/tokens';
import { describeDistance } from '../../utils/words';
import { offsetFrom, reachOf, type MapProps } from './geometry';

/** The largest of 1, 2, 5, 10, 20, 50 and so on that does not exceed this many metres. */
function roundLength(metres: number): number {
  const power = 10 ** Math.floor(Math.log10(metres));
  return power * ([5, 2].find(step => step * power <= metres) ?? 1);
}

/** The preview uses no tile service: it draws the position, circle and track to scale on a grid. */
export function PositionMap({ position, track = [], colour }: MapProps) {
  const palette = usePalette();
  const reach = reachOf(position, track);
  const pixelsPerMetre = SIZE.map / 2 / reach;
  const gridMetres = roundLength(reach / 2);
  const square = gridMetres * pixelsPerMetre;
  const points = [...track, position].map(point => {
    const { east, north } = offsetFrom(position, point);
    return `${east * pixelsPerMetre},${-north * pixelsPerMetre}`;
  });

  return (
    <svg
      role="img"
      aria-label="Map of the watch's position"
      width="100%"
      height={SIZE.map}
      style={{
        backgroundColor: palette.mapGround,
        backgroundImage: [0, 90]
          .map(angle => `linear-gradient(${angle}deg, ${palette.mapLine} 1px, transparent 1px)`)
          .join(),
        backgroundSize: `${square}px ${square}px`,
        backgroundPosition: 'center',
      }}
    >
      <svg x="50%" y="50%" overflow="visible" stroke={colour}>
        <polyline points={points.join(' ')} fill="none" strokeWidth={3} strokeLinejoin="round" />
        <circle
          r={position.accuracyM * pixelsPerMetre}
          fill={colour}
          fillOpacity={0.15}
          strokeOpacity={0.6}
        />
        <circle r={8} fill={colour} stroke={palette.onSolid} strokeWidth={3} />
      </svg>
      <g transform={`translate(16 ${SIZE.map - 14})`}>
        <path d={`M0 -5v5h${square}v-5`} fill="none" stroke={palette.secondary} strokeWidth={1.5} />
        <text
          x={square + 6}
          fill={palette.secondary}
          fontSize={12}
          fontFamily={TYPE.small.fontFamily}
        >
          {describeDistance(gridMetres)}
        </text>
      </g>
    </svg>
  );
}
