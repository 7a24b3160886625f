import { useRef, type DOMAttributes, type MouseEvent, type PointerEvent } from 'react';
import { dragged, zoomed, type Camera, type Offset } from './camera';

const TAP_SLACK = 5;
const WHEEL_PER_DOUBLING = 250;
const ARROWS: Record<string, Offset> = {
  ArrowLeft: { x: 80, y: 0 },
  ArrowRight: { x: -80, y: 0 },
  ArrowUp: { x: 0, y: 80 },
  ArrowDown: { x: 0, y: -80 },
};

function offsetIn({ currentTarget, clientX, clientY }: MouseEvent): Offset {
  const { left, top, width, height } = currentTarget.getBoundingClientRect();
  return { x: clientX - left - width / 2, y: clientY - top - height / 2 };
}

const between = (a: Offset, b: Offset): number => Math.hypot(a.x - b.x, a.y - b.y);

/** Dragging, pinching, the wheel and the arrow keys. */
export function useGestures(
  move: (change: (camera: Camera) => Camera) => void,
  onTap: (at: Offset) => void,
): DOMAttributes<HTMLElement> {
  const fingers = useRef(new Map<number, Offset>());
  const hasMoved = useRef(false);
  const lift = (event: PointerEvent): void => void fingers.current.delete(event.pointerId);

  return {
    onPointerDown(event) {
      fingers.current.set(event.pointerId, offsetIn(event));
      hasMoved.current = false;
    },
    onPointerMove(event) {
      const [from, to] = [fingers.current.get(event.pointerId), offsetIn(event)];
      if (!from || (!hasMoved.current && between(from, to) < TAP_SLACK)) return;
      hasMoved.current = true;
      // From here on the click belongs to the map, even if the drag began on a pin.
      event.currentTarget.setPointerCapture(event.pointerId);
      const other = [...fingers.current.values()].find((finger) => finger !== from);
      fingers.current.set(event.pointerId, to);
      if (other) move((camera) => zoomed(camera, between(to, other) / between(from, other), other));
      else move((camera) => dragged(camera, { x: to.x - from.x, y: to.y - from.y }));
    },
    onPointerUp: lift,
    onPointerLeave: lift,
    onDragStart: (event) => event.preventDefault(),
    onClick(event) {
      if (!hasMoved.current) onTap(offsetIn(event));
    },
    onWheel(event) {
      const around = offsetIn(event);
      move((camera) => zoomed(camera, 2 ** (-event.deltaY / WHEEL_PER_DOUBLING), around));
    },
    onKeyDown({ key }) {
      const step = ARROWS[key];
      if (step) move((camera) => dragged(camera, step));
    },
  };
}
