import type { ReactElement } from 'react';
import { colors } from '../../src/shared/constants/theme';
import { useFramePlayback } from '../../src/shared/hooks/useFramePlayback';
import type { DisplaySize } from '../../src/shared/types/displaySize';
import { decodeBitmap } from '../../src/shared/utils/bitmap';
import { createBitmapPath } from '../../src/shared/utils/bitmapPath';
import type { FakeControllerState } from '../controller/fakeController';

const MAST_TRAVEL = 90;
const LED_PITCH = 2.5;
const SIGN_BOTTOM = 226;

interface VehicleDrawingProps {
  state: FakeControllerState;
  size: DisplaySize;
}

function getLampClass(isOn: boolean): string {
  return isOn ? 'lamp on' : 'lamp';
}

/** The vehicle from behind, as traffic sees it. The sign plays what the fake controller received. */
export function VehicleDrawing({
  state,
  size,
}: VehicleDrawingProps): ReactElement {
  const { content, signals, mastPositionPercent, linkedPlate } = state;
  const frames = content?.frames ?? [];
  const frame = frames.at(useFramePlayback(frames, true));

  return (
    <svg
      viewBox="-200 0 400 440"
      role="img"
      aria-label={`Vehicle with its mast at ${mastPositionPercent}%`}
    >
      <rect x="-200" width="400" height="440" rx="12" fill={colors.card} />
      <g
        className="mast"
        style={{
          transform: `translateY(${(-MAST_TRAVEL * mastPositionPercent) / 100}px)`,
        }}
      >
        <path
          d="M-36 220v130M36 220v130"
          stroke={colors.outline}
          strokeWidth="8"
        />
        <g
          transform={`translate(0 ${SIGN_BOTTOM}) scale(${LED_PITCH}) translate(${-size.width / 2} ${-size.height})`}
        >
          <rect
            x="-2"
            y="-2"
            width={size.width + 4}
            height={size.height + 4}
            rx="2"
            fill={colors.ledPanel}
            stroke={colors.outline}
            strokeWidth="0.5"
          />
          {frame && (
            <path
              d={createBitmapPath(decodeBitmap(frame.pixels, size))}
              stroke={colors.ledLit}
              strokeWidth="0.85"
            />
          )}
        </g>
      </g>
      <path d="M-96 390h34v36h-34zM62 390h34v36H62z" fill={colors.ledPanel} />
      <path d="M-78 256h156l22 62v80h-200v-80z" fill={colors.plateFill} />
      <path d="M-68 266h136l15 44H-83z" fill={colors.screen} />
      <path
        d="M-100 342h200"
        stroke={colors.errorFill}
        strokeWidth="30"
        strokeDasharray="22.2"
      />
      <path d="M-104 372h208v28h-208z" fill={colors.border} />
      <rect
        x="-46"
        y="376"
        width="92"
        height="20"
        rx="3"
        fill={colors.plateFill}
      />
      <text
        y="391"
        textAnchor="middle"
        fontWeight="bold"
        fill={colors.darkText}
      >
        {linkedPlate}
      </text>
      <path
        className={getLampClass(signals.amber)}
        d="M-78 256v-8a12 12 0 0 1 24 0v8zM54 256v-8a12 12 0 0 1 24 0v8z"
      />
      <path
        className={getLampClass(signals.arrow === 'left')}
        d="M-64 288l22-16v10h34v12h-34v10z"
      />
      <path
        className={getLampClass(signals.arrow === 'right')}
        d="M64 288l-22-16v10H8v12h34v10z"
      />
    </svg>
  );
}
