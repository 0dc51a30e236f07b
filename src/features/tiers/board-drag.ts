import { clamp } from 'es-toolkit/math';
import { type DragHandlers, type Point, SLOP } from '@/platform/drag-contract';
import type { LongListHandle } from '@/platform/long-list';
import type { Place } from '@/rules/tiers';
import { type BoardLine, type BoardMetrics, creatureAt, edgeScrollSpeed, placeAt } from './board-lines';

export interface Drag {
  creatureId: string;
  /** Null while a drop would move nothing. */
  target: (Place & { lineKey: string }) | null;
}

interface Board {
  list: LongListHandle | null;
  lines: readonly BoardLine[];
  metrics: BoardMetrics;
  onDrop: (creatureId: string, to: Place) => void;
}

/** A frame that comes late must not make the board jump. */
const MAX_FRAME_MILLISECONDS = 50;

/** Turns points into places and scrolls at the edges. React hears only of a change of target, not of each move. */
export class BoardDrag implements DragHandlers {
  private board: Board | null = null;
  private drag: Drag | null = null;
  private start: Point = { x: 0, y: 0 };
  /** Null until it has left the place where the creature was lifted. */
  private pointer: Point | null = null;
  private frame = 0;
  /** Runs ahead of the list's own figure, which comes by event, while the edge scrolls. */
  private scrollOffset: number | null = null;

  constructor(private readonly onChange: (drag: Drag | null) => void) {}

  follow(board: Board): void {
    this.board = board;
  }

  lift(point: Point): boolean {
    const found = this.lineAt(point);
    const creatureId = found && creatureAt(found.line, point.x, found.width, found.metrics);
    if (creatureId === undefined) return false;
    this.start = point;
    this.show({ creatureId, target: null });
    this.frame = requestAnimationFrame((now) => this.onFrame(now, now));
    return true;
  }

  move(point: Point): void {
    if (this.drag === null) return;
    if (this.pointer || Math.hypot(point.x - this.start.x, point.y - this.start.y) > SLOP) this.pointer = point;
    this.aim();
  }

  drop(): void {
    const { drag } = this;
    this.cancel();
    if (drag?.target) this.board?.onDrop(drag.creatureId, drag.target);
  }

  cancel(): void {
    cancelAnimationFrame(this.frame);
    this.pointer = null;
    this.scrollOffset = null;
    if (this.drag !== null) this.show(null);
  }

  private onFrame(now: number, before: number): void {
    this.scroll(Math.min(now - before, MAX_FRAME_MILLISECONDS) / 1000);
    // A wheel scrolls the board too.
    this.aim();
    this.frame = requestAnimationFrame((next) => this.onFrame(next, now));
  }

  private scroll(seconds: number): void {
    const list = this.board?.list;
    if (!list || !this.pointer) return;
    const { height } = list.getWindowSize();
    const speed = edgeScrollSpeed(this.pointer.y, height);
    if (speed === 0) {
      this.scrollOffset = null;
      return;
    }
    const end = Math.max(0, list.getFirstItemOffset() + list.getChildContainerDimensions().height - height);
    const offset = clamp((this.scrollOffset ?? list.getAbsoluteLastScrollOffset()) + speed * seconds, 0, end);
    this.scrollOffset = offset;
    list.scrollToOffset({ offset, animated: false });
  }

  private aim(): void {
    const { drag, pointer } = this;
    if (!drag || !pointer) return;
    const found = this.lineAt(pointer);
    const target = found
      ? { ...placeAt(found.line, pointer.x, found.width, found.metrics), lineKey: found.line.key }
      : null;
    if (target?.lineKey !== drag.target?.lineKey || target?.index !== drag.target?.index)
      this.show({ ...drag, target });
  }

  private lineAt({ x, y }: Point): { line: BoardLine; width: number; metrics: BoardMetrics } | undefined {
    if (!this.board?.list) return undefined;
    const { list, lines, metrics } = this.board;
    const { width, height } = list.getWindowSize();
    if (x < 0 || x > width || y < 0 || y > height) return undefined;
    const depth = y + (this.scrollOffset ?? list.getAbsoluteLastScrollOffset()) - list.getFirstItemOffset();
    const line = lines.find((_, index) => {
      const layout = list.getLayout(index);
      return layout !== undefined && depth >= layout.y && depth < layout.y + layout.height;
    });
    return line && { line, width, metrics };
  }

  private show(drag: Drag | null): void {
    this.drag = drag;
    this.onChange(drag);
  }
}
