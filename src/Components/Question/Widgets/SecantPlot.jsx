import { evaluateCurve } from '@secantly/domain/questions/curves.js';
import { useMemo } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useColors } from '@/theme/useColors';

import { DrawingLabel } from './DrawingLabel';
import { formatNumber } from './formatNumber';
import { createPlot, getSecantGradient, getTangentGradient } from './secantGeometry';

const TICK_LABELS_HEIGHT = 20;
const MIN_LABELLED_RUN = 18;
const RUN_LABEL_OFFSET = 11;

/** Draws the curve, its secant from x to x + `step`, and the triangle of rise over run. */
export function SecantPlot({ secant, step, showsTangent, width, height }) {
  const colors = useColors();
  const plotHeight = height - TICK_LABELS_HEIGHT;
  const { scaleX, scaleY, formatPath, curvePath, getLinePath } = useMemo(
    () => createPlot(secant, width, plotHeight),
    [secant, width, plotHeight],
  );
  const { curve, x, maxStep } = secant;
  const y = evaluateCurve(curve, x);
  const movingY = evaluateCurve(curve, x + step);
  const legsPath = formatPath([
    [x, y],
    [x + step, y],
    [x + step, movingY],
  ]);
  const ticks = [x - maxStep, x, x + maxStep];
  const pointProps = { stroke: colors.cardBackground, strokeWidth: 2 };

  return (
    <Svg width={width} height={height}>
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path
          d={ticks.map((tick) => `M${scaleX(tick)} 0L${scaleX(tick)} ${plotHeight}`).join('')}
          stroke={colors.progressTrack}
        />
        <Path
          d={`M0 ${scaleY(0)}L${width} ${scaleY(0)}M${scaleX(0)} 0L${scaleX(0)} ${plotHeight}`}
          stroke={colors.border}
          strokeWidth={2}
        />
        <Path d={`${legsPath}Z`} fill={colors.infoTint} />
        <Path d={legsPath} stroke={colors.info} strokeWidth={2} strokeDasharray={[4, 5]} />
        <Path d={curvePath} stroke={colors.text} strokeWidth={3} />
        <Path
          d={getLinePath(getSecantGradient(secant, step))}
          stroke={colors.primary}
          strokeWidth={showsTangent ? 2 : 3}
          strokeDasharray={showsTangent ? [7, 6] : undefined}
        />
        {showsTangent && (
          <Path
            d={getLinePath(getTangentGradient(secant))}
            stroke={colors.success}
            strokeWidth={3.5}
          />
        )}
        {Math.abs(scaleX(x + step) - scaleX(x)) > MIN_LABELLED_RUN && (
          <DrawingLabel
            x={scaleX(x + step / 2)}
            y={scaleY(y) + (movingY > y ? RUN_LABEL_OFFSET : -RUN_LABEL_OFFSET)}
            color="info"
          >
            h
          </DrawingLabel>
        )}
        <Circle
          cx={scaleX(x + step)}
          cy={scaleY(movingY)}
          r={9}
          fill={colors.primary}
          {...pointProps}
        />
        <Circle cx={scaleX(x)} cy={scaleY(y)} r={6.5} fill={colors.text} {...pointProps} />
        <Rect
          y={plotHeight}
          width={width}
          height={TICK_LABELS_HEIGHT}
          fill={colors.cardBackground}
        />
        {ticks.map((tick) => (
          <DrawingLabel key={tick} x={scaleX(tick)} y={plotHeight + TICK_LABELS_HEIGHT / 2}>
            {`${tick === x ? 'x = ' : ''}${formatNumber(tick, 2)}`}
          </DrawingLabel>
        ))}
      </G>
    </Svg>
  );
}
