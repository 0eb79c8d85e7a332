function swapValues(values: Float64Array, firstIndex: number, secondIndex: number): void {
  const firstValue = values[firstIndex];
  values[firstIndex] = values[secondIndex];
  values[secondIndex] = firstValue;
}

function applyBitReversal(real: Float64Array, imaginary: Float64Array): void {
  let reversedIndex = 0;
  for (let index = 1; index < real.length; index++) {
    let bit = real.length >> 1;
    while (reversedIndex & bit) {
      reversedIndex ^= bit;
      bit >>= 1;
    }
    reversedIndex ^= bit;
    if (index < reversedIndex) {
      swapValues(real, index, reversedIndex);
      swapValues(imaginary, index, reversedIndex);
    }
  }
}

function applyButterflies(real: Float64Array, imaginary: Float64Array, halfSize: number): void {
  const stepReal = Math.cos(Math.PI / halfSize);
  const stepImaginary = -Math.sin(Math.PI / halfSize);
  for (let startIndex = 0; startIndex < real.length; startIndex += 2 * halfSize) {
    let twiddleReal = 1;
    let twiddleImaginary = 0;
    for (let evenIndex = startIndex; evenIndex < startIndex + halfSize; evenIndex++) {
      const oddIndex = evenIndex + halfSize;
      const productReal = real[oddIndex] * twiddleReal - imaginary[oddIndex] * twiddleImaginary;
      const productImaginary = real[oddIndex] * twiddleImaginary + imaginary[oddIndex] * twiddleReal;
      real[oddIndex] = real[evenIndex] - productReal;
      imaginary[oddIndex] = imaginary[evenIndex] - productImaginary;
      real[evenIndex] += productReal;
      imaginary[evenIndex] += productImaginary;

      const nextTwiddleReal = twiddleReal * stepReal - twiddleImaginary * stepImaginary;
      twiddleImaginary = twiddleReal * stepImaginary + twiddleImaginary * stepReal;
      twiddleReal = nextTwiddleReal;
    }
  }
}

/** Returns the smallest power of two that is at least `minimumSize`. */
export function getFftSize(minimumSize: number): number {
  return 2 ** Math.ceil(Math.log2(minimumSize));
}

/** Replaces a complex signal with its unnormalized discrete Fourier transform (radix-2 Cooley-Tukey). */
export function applyFft(real: Float64Array, imaginary: Float64Array): void {
  if (real.length !== getFftSize(real.length)) {
    throw new RangeError(`real.length must be a power of two, received ${real.length}`);
  }
  applyBitReversal(real, imaginary);
  for (let halfSize = 1; halfSize < real.length; halfSize *= 2) {
    applyButterflies(real, imaginary, halfSize);
  }
}
