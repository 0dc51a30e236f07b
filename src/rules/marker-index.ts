import { memoize } from 'es-toolkit/function';
import type { MarkersTable } from '@/schema/content-tables';
import type { MapLayer } from '@/schema/map';
import {
  MARKER_FACTS,
  type MarkerColumnsTable,
  type MarkerFact,
  pickArrayFor,
  type Point,
  toPixel,
} from '@/schema/map-index';

export type Marker = MarkersTable;

/** Places in a `MarkerIndex`, rising, which is Morton order. */
export type Positions = Uint32Array;

interface FactColumn<Value> {
  values: Value[];
  /** For each marker, its place in `values`. */
  picks: ArrayLike<number>;
}

/** The first place in `[0, length)` that is not before what is sought, or `length`. */
export function lowerBound(length: number, isBefore: (place: number) => boolean): number {
  let low = 0;
  let high = length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (isBefore(middle)) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** A copy only where a driver handed over a part of a larger buffer, which may start at any offset. */
function bufferOf(bytes: Uint8Array): ArrayBuffer {
  return (bytes.byteLength === bytes.buffer.byteLength ? bytes : new Uint8Array(bytes)).buffer as ArrayBuffer;
}

/** A layer's markers as the compiler packed them. A marker becomes an object only when it is asked for. */
export class MarkerIndex {
  readonly count: number;
  readonly codes: Uint32Array;
  /** In-game coordinates. */
  readonly x: Float64Array;
  readonly y: Float64Array;
  readonly facts: { [Fact in MarkerFact]: FactColumn<Marker[Fact]> };
  private readonly ids: string;
  private readonly idEnds: Uint32Array;
  private readonly byId: Uint32Array;

  constructor(
    readonly layer: MapLayer,
    rows: readonly MarkerColumnsTable[],
  ) {
    const columns = new Map(rows.map((row) => [row.name, row]));
    const bytes = (name: MarkerColumnsTable['name']): ArrayBuffer =>
      bufferOf(columns.get(name)?.bytes ?? new Uint8Array());
    this.codes = new Uint32Array(bytes('code'));
    this.count = this.codes.length;
    this.x = new Float64Array(bytes('x'));
    this.y = new Float64Array(bytes('y'));
    this.ids = JSON.parse(columns.get('id')?.json ?? '""') as string;
    this.idEnds = new Uint32Array(bytes('id'));
    this.byId = new Uint32Array(bytes('byId'));
    const facts = MARKER_FACTS.map((fact) => {
      const values = JSON.parse(columns.get(fact)?.json ?? '[]') as unknown[];
      return [fact, { values, picks: new (pickArrayFor(values.length))(bytes(fact)) }];
    });
    this.facts = Object.fromEntries(facts) as MarkerIndex['facts'];
  }

  /** Undefined for a marker that this layer lacks. It remembers, as every tick asks about all earlier ones again. */
  readonly positionOf: (id: string) => number | undefined = memoize((id: string) => {
    const position = this.byId[lowerBound(this.count, (place) => this.idAt(this.byId[place] ?? 0) < id)];
    return position !== undefined && this.idAt(position) === id ? position : undefined;
  });

  idAt(position: number): string {
    return this.ids.slice(this.idEnds[position - 1] ?? 0, this.idEnds[position]);
  }

  factAt<Fact extends MarkerFact>(fact: Fact, position: number): Marker[Fact] {
    const { values, picks } = this.facts[fact];
    return values[picks[position] ?? 0] as Marker[Fact];
  }

  pointAt(position: number): Point {
    return { x: this.x[position] ?? 0, y: this.y[position] ?? 0 };
  }

  pixelAt(position: number): Point {
    return toPixel(this.layer, this.pointAt(position));
  }

  markerAt(position: number): Marker {
    const facts = Object.fromEntries(MARKER_FACTS.map((fact) => [fact, this.factAt(fact, position)]));
    return {
      id: this.idAt(position),
      layerId: this.layer.id,
      ...this.pointAt(position),
      ...(facts as Pick<Marker, MarkerFact>),
    };
  }
}
