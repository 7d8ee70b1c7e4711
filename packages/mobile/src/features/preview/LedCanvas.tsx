import type { FrameRenderer, LedPosition } from '@seamlight/core';
import { GLView } from 'expo-gl';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useFrameLoop } from '~/components/use-frame-loop';
import { createDotPainter, type DotPainter } from './dot-painter';

const FRAME_RATE_HZ = 30;

type Props = { positions: LedPosition[]; renderer: FrameRenderer };

/** Holds a GL context and a frame loop for as long as it is mounted. */
export function LedCanvas({ positions, renderer }: Props) {
  const painter = useRef<DotPainter>(null);
  useFrameLoop(FRAME_RATE_HZ, true, (timeMs) =>
    painter.current?.paintFrame(positions, renderer.renderFrame(timeMs)),
  );

  return (
    <GLView
      msaaSamples={0}
      style={StyleSheet.absoluteFill}
      onContextCreate={(gl) => {
        painter.current = createDotPainter(gl);
      }}
    />
  );
}
