import { memo, useMemo, useState, type ReactNode } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Circle, Marker, Polygon, Polyline, type LatLng } from 'react-native-maps';
import type { LatLon } from '@/core/geometry/types';
import { useMapState, type MapController, type MapState } from './controller';
import { Dot } from './Dot';
import { INKS, type Drawing } from './drawings';

export const toLatLng = ({ lat, lon }: LatLon): LatLng => ({ latitude: lat, longitude: lon });

let polygonsDrawn = 0;

const GoogleDrawing = memo(function GoogleDrawing({ drawing }: { drawing: Drawing }): ReactNode {
  if ('at' in drawing) {
    return (
      <Marker coordinate={toLatLng(drawing.at)} title={drawing.label} anchor={{ x: 0.5, y: 0.5 }}>
        <Dot ink={drawing.ink} />
      </Marker>
    );
  }
  const { shape } = drawing;
  const { line, fill, width } = INKS[drawing.ink];
  const stroke = { strokeColor: line, strokeWidth: width };
  if (shape.type === 'circle') {
    // Android takes a circle's stroke, and no other, in the screen's own pixels.
    if (Platform.OS === 'android') stroke.strokeWidth *= PixelRatio.get();
    return <Circle center={toLatLng(shape.centre)} radius={shape.radiusM} fillColor={fill} {...stroke} />;
  }
  const coordinates = shape.vertices.map(toLatLng);
  if (shape.type === 'line') return <Polyline coordinates={coordinates} tappable={false} {...stroke} />;
  const holes = shape.holes.map((hole) => hole.map(toLatLng));
  // On iOS a polygon takes new corners only when their number changes, so a changed one is mounted anew.
  const key = Platform.OS === 'ios' ? polygonsDrawn++ : undefined;
  return <Polygon key={key} coordinates={coordinates} holes={holes} fillColor={fill} tappable={false} {...stroke} />;
});

function byKey(layers: MapState['layers']): Map<string, Drawing> {
  const drawings = new Map<string, Drawing>();
  for (const [name, layer] of Object.entries(layers)) {
    for (const drawing of layer) {
      const shape = 'shape' in drawing ? drawing.shape : null;
      // Android's map throws on an empty polygon.
      if (shape && 'vertices' in shape && shape.vertices.length < 2) continue;
      drawings.set(`${name}/${drawing.id}/${shape?.type ?? 'dot'}`, drawing);
    }
  }
  return drawings;
}

/**
 * The map's children, in the order in which they came. On Android a child that is inserted before others takes
 * the record of the one in its place, which then stays on the map for good.
 */
export function GoogleDrawings({ map }: { map: MapController }): ReactNode {
  const layers = useMapState(map, (state) => state.layers);
  const drawings = useMemo(() => byKey(layers), [layers]);
  const [mounted, setMounted] = useState<string[]>([]);
  const kept = mounted.filter((key) => drawings.has(key));
  const keys = [...new Set([...kept, ...drawings.keys()])];
  if (kept.length < mounted.length || kept.length < keys.length) setMounted(keys);
  return keys.map((key) => <GoogleDrawing key={key} drawing={drawings.get(key)!} />);
}
