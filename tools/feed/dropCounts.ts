export type DropReason =
  | 'invalid'
  | 'outsideCatalog'
  | 'outsideRange'
  | 'zeroLength'
  | 'placeholder'
  | 'duplicate'
  | 'clump'
  | 'overlap';

/** Each programme that is read and not written is counted under exactly one reason. */
export type DropCounts = Record<DropReason, number>;

export function createDropCounts(): DropCounts {
  return {
    invalid: 0,
    outsideCatalog: 0,
    outsideRange: 0,
    zeroLength: 0,
    placeholder: 0,
    duplicate: 0,
    clump: 0,
    overlap: 0,
  };
}
