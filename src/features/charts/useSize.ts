import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/** A view's size, which is null until it has been laid out, and the `onLayout` that measures it. */
export function useSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);

  function measure({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    const isHidden = width === 0;
    if (!isHidden && (width !== size?.width || height !== size.height)) setSize({ width, height });
  }

  return [size, measure];
}
