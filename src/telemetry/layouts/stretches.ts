/** A piece of a loop. It can run past the loop's end and on from its start. */
export interface Stretch {
  fromM: number;
  lengthM: number;
}

/** The unbroken stretches of a loop whose values pass `test`, in driving order. */
export function stretchesWhere(values: Float64Array, test: (value: number) => boolean): Stretch[] {
  const loopM = values.length;
  const breakM = values.findIndex((value) => !test(value));
  if (breakM === -1) return [{ fromM: 0, lengthM: loopM }];

  const stretches: Stretch[] = [];
  let lengthM = 0;
  for (let metre = breakM + 1; metre <= breakM + loopM; metre++) {
    if (test(values[metre % loopM])) {
      lengthM++;
    } else if (lengthM > 0) {
      stretches.push({ fromM: (metre - lengthM) % loopM, lengthM });
      lengthM = 0;
    }
  }
  return stretches.sort((a, b) => a.fromM - b.fromM);
}
