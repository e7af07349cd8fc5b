import type { MouseEvent } from 'react';

import type { MapViewProps } from '@/adapters/map';
import { KM_PER_DEGREE } from '@/format/geography';
import { useColors } from '@/theme/useColors';

const HALF_SIZE = 100;
const ROAD_OFFSETS = [-260, -205, -150, -110, -62, -20, 28, 70, 115, 165, 215, 265];

/** Draws the pins on a plain street grid. */
export function MapView({ center, radiusKm, pins, isStatic, onPinPress, onPress }: MapViewProps) {
  const colors = useColors();
  const unitsPerLatitude = (KM_PER_DEGREE * HALF_SIZE) / radiusKm;
  const unitsPerLongitude = unitsPerLatitude * Math.cos((center.latitude * Math.PI) / 180);

  function handleClick(event: MouseEvent<SVGSVGElement>) {
    const { x, y } = new DOMPoint(event.clientX, event.clientY).matrixTransform(
      event.currentTarget.getScreenCTM()?.inverse(),
    );
    onPress?.({
      latitude: center.latitude - y / unitsPerLatitude,
      longitude: center.longitude + x / unitsPerLongitude,
    });
  }

  return (
    <svg
      data-testid="map"
      viewBox={`${-HALF_SIZE} ${-HALF_SIZE} ${2 * HALF_SIZE} ${2 * HALF_SIZE}`}
      onClick={handleClick}
      style={{
        position: 'absolute',
        inset: 0,
        width: '100%',
        height: '100%',
        background: colors.track,
      }}
    >
      <g stroke={colors.surface} transform="rotate(-22)">
        {ROAD_OFFSETS.map((offset, index) => (
          <path
            key={offset}
            d={`M${offset} -400V400M-400 ${offset}H400`}
            strokeWidth={index % 3 ? 2 : 5}
          />
        ))}
      </g>
      {pins.map((pin) => (
        <g
          key={pin.id}
          role={onPinPress ? 'button' : 'img'}
          aria-label={pin.label}
          transform={`translate(${(pin.longitude - center.longitude) * unitsPerLongitude} ${(center.latitude - pin.latitude) * unitsPerLatitude}) scale(${isStatic ? 2 : 0.75})`}
          onClick={(event) => {
            event.stopPropagation();
            onPinPress?.(pin.id);
          }}
        >
          <path
            d="M0 0C-5-7-9-11-9-16a9 9 0 0 1 18 0C9-11 5-7 0 0z"
            fill={pin.color ?? colors.button}
            stroke={colors.white}
          />
          <circle cy={-16} r={3.5} fill={colors.white} />
        </g>
      ))}
    </svg>
  );
}
