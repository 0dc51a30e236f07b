import { range } from 'es-toolkit/math';
import type { MarkersTable } from '@/schema/content-tables';
import { type LayerGeometry, MARKER_FACTS, type MarkerColumnsTable, pickArrayFor, pointCode } from '@/schema/map-index';
import { groupBy, lookUp } from './collections';
import { compareText } from './source/spelling';

type IndexedLayer = LayerGeometry & { id: string };

function indexLayer(layer: IndexedLayer, unsorted: readonly MarkersTable[]): MarkerColumnsTable[] {
  const coded = unsorted
    .map((marker) => ({ marker, code: pointCode(layer, marker) }))
    .sort((one, other) => one.code - other.code || compareText(one.marker.id, other.marker.id));
  const markers = coded.map(({ marker }) => marker);
  const ids = markers.map(({ id }) => id);
  // By UTF-16 unit, as the app's lookup compares.
  const byId = range(ids.length).sort((one, other) => compareText(ids[one] ?? '', ids[other] ?? ''));
  let idEnd = 0;

  const column = (
    name: MarkerColumnsTable['name'],
    numbers: ArrayBufferView,
    values?: unknown,
  ): MarkerColumnsTable => ({
    layerId: layer.id,
    name,
    bytes: new Uint8Array(numbers.buffer),
    json: values === undefined ? null : JSON.stringify(values),
  });
  return [
    column('code', new Uint32Array(coded.map(({ code }) => code))),
    column('x', new Float64Array(markers.map(({ x }) => x))),
    column('y', new Float64Array(markers.map(({ y }) => y))),
    column('id', new Uint32Array(ids.map((id) => (idEnd += id.length))), ids.join('')),
    column('byId', new Uint32Array(byId)),
    ...MARKER_FACTS.map((fact) => {
      const values = [...new Set(markers.map((marker) => marker[fact]))];
      const pickOf = new Map(values.map((value, pick) => [value, pick]));
      const Picks = pickArrayFor(values.length);
      return column(fact, Picks.from(markers.map((marker) => lookUp(pickOf, marker[fact]))), values);
    }),
  ];
}

/** Sorts and packs each layer's markers, so that the app opens a map without touching them one by one. */
export function compileMarkerColumns(
  layers: readonly IndexedLayer[],
  markers: readonly MarkersTable[],
): MarkerColumnsTable[] {
  const byLayer = groupBy(markers, (marker) => marker.layerId);
  return layers.flatMap((layer) => (byLayer.has(layer.id) ? indexLayer(layer, lookUp(byLayer, layer.id)) : []));
}
