import { fromBase64 } from '@exodus/bytes/base64.js';
import { after } from 'es-toolkit/function';
import { type ComponentRef, type ReactNode, useEffectEvent, useEffect, useRef, useState } from 'react';
import { Image, PixelRatio, Text, View } from 'react-native';
import type { DrawingCaptureProps, Shape } from './drawing';
import { usePackImageUri } from './pack-image';

// An import would have the type checker read the package's TypeScript source, which fails this project's settings.
const { captureRef } =
  require('react-native-view-shot') as typeof import('../../node_modules/react-native-view-shot/lib');

const points = (pixels: number): number => pixels / PixelRatio.get();

interface ShapeViewProps {
  shape: Shape;
  fontFamily: string;
  packFolder: string;
  onLoadEnd: () => void;
}

function ShapeView({ shape, fontFamily, packFolder, onLoadEnd }: ShapeViewProps): ReactNode {
  const uri = usePackImageUri(packFolder, shape.type === 'image' ? shape.path : null) ?? undefined;
  const { x, y, width, height } = shape;
  const frame = {
    position: 'absolute',
    left: points(x),
    top: points(y),
    width: points(width),
    height: points(height),
  } as const;
  if (shape.type === 'box')
    return <View style={[frame, { backgroundColor: shape.color, borderRadius: points(shape.radius) }]} />;
  if (shape.type === 'image') {
    return (
      <Image
        testID="drawing image"
        source={{ uri }}
        resizeMode="contain"
        fadeDuration={0}
        onLoadEnd={onLoadEnd}
        style={frame}
      />
    );
  }
  return (
    <View style={[frame, { justifyContent: 'center' }]}>
      <Text
        numberOfLines={1}
        adjustsFontSizeToFit
        allowFontScaling={false}
        style={{ fontFamily, fontSize: points(shape.size), color: shape.color, textAlign: shape.align }}
      >
        {shape.text}
      </Text>
    </View>
  );
}

export function DrawingCapture({ drawing, packFolder, onPng, onError }: DrawingCaptureProps): ReactNode {
  const { width, height, fontFamily, shapes } = drawing;
  const view = useRef<ComponentRef<typeof View>>(null);
  const [ready, setReady] = useState(false);
  // Every image, and the layout.
  const [arrived] = useState(() =>
    after(shapes.filter(({ type }) => type === 'image').length + 1, () => setReady(true)),
  );
  const capture = useEffectEvent(() => {
    // iOS's usual way of capturing fails on a view that is larger than the screen.
    captureRef(view, { format: 'png', result: 'base64', useRenderInContext: true })
      .then((base64) => fromBase64(base64.replace(/\s/g, '')))
      .then(onPng, onError);
  });
  useEffect(() => {
    if (ready) capture();
  }, [ready]);
  return (
    <View
      ref={view}
      testID="drawing"
      aria-hidden
      collapsable={false}
      onLayout={() => arrived()}
      style={{ position: 'absolute', top: 0, left: -2 * points(width), width: points(width), height: points(height) }}
    >
      {shapes.map((shape, index) => (
        <ShapeView
          key={index}
          shape={shape}
          fontFamily={fontFamily}
          packFolder={packFolder}
          onLoadEnd={() => arrived()}
        />
      ))}
    </View>
  );
}
