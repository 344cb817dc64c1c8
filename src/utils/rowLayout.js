/** Offsets of list rows whose heights become known one by one. */
export const createRowLayout = estimatedHeight => {
  const heights = new Map();
  const offsets = [0];
  const getHeight = index => heights.get(index) ?? estimatedHeight;

  return {
    getHeight,

    getOffset: index => {
      while (offsets.length <= index) {
        offsets.push(offsets.at(-1) + getHeight(offsets.length - 1));
      }
      return offsets[index];
    },

    /** Returns whether the height changed. */
    setHeight: (index, height) => {
      if (Math.abs(height - getHeight(index)) < 0.5) {
        return false;
      }
      heights.set(index, height);
      offsets.splice(index + 1);
      return true;
    },
  };
};
