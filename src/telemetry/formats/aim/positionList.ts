/** Positions in a file. A long run has millions, and a plain array takes three times the memory. */
export class PositionList {
  private buffer = new Uint32Array(16);
  private count = 0;

  get all(): Uint32Array {
    return this.buffer.subarray(0, this.count);
  }

  push(at: number): void {
    if (this.count === this.buffer.length) {
      const larger = new Uint32Array(2 * this.count);
      larger.set(this.buffer);
      this.buffer = larger;
    }
    this.buffer[this.count++] = at;
  }
}
