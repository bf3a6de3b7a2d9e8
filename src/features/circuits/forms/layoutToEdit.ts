import type { CircuitDetail } from '../../../services/circuits/circuitDetail';
import { drawingOfOutline } from './drawing';
import type { LayoutFormProps } from './LayoutForm';

/** The team's layout, or without an id the listed outline. Null when the layout has gone. */
export function layoutToEdit(
  { circuit, layouts }: CircuitDetail,
  layoutId?: string,
): LayoutFormProps | null {
  if (layoutId === undefined) {
    const shape = circuit.shape();
    return shape && { circuit, drawing: drawingOfOutline(shape) };
  }
  const found = layouts.find(({ layout }) => layout.id === layoutId);
  if (!found) return null;

  const { layout, isSketch } = found;
  return { circuit, layout, drawing: { course: layout, isSketch, mayReverse: isSketch } };
}
