import { setupSchema } from '../../../domain/records/setup';

export interface Teeth {
  front: number;
  rear: number;
}

/** Where the steppers start on an empty field: a common gearing without a gearbox. */
const USUAL_GEARING = '11/80';

/** Null while the gearing is empty or malformed. */
export function teethOf(gearing: string): Teeth | null {
  const { data } = setupSchema.shape.gearing.safeParse(gearing);
  if (!data) return null;
  const [front, rear] = data.split('/').map(Number);
  return { front, rear };
}

/** Engine turns for one turn of the axle: "7.45". */
export function formatRatio({ front, rear }: Teeth): string {
  return (rear / front).toFixed(2);
}

/** Leaves the text alone where it is malformed, or where the step would make it so. */
export function stepTeeth(gearing: string, sprocket: keyof Teeth, change: number): string {
  if (gearing.trim() === '') return USUAL_GEARING;
  const teeth = teethOf(gearing);
  if (!teeth) return gearing;

  const { front, rear }: Teeth = { ...teeth, [sprocket]: teeth[sprocket] + change };
  const stepped = `${front}/${rear}`;
  return teethOf(stepped) ? stepped : gearing;
}
