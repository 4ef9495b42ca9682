/** The wool coat of the `sample` data set, and the rug of the `stress` one. */
export const FIRST_ITEM_ID = '5a3b1e00-0000-4000-8000-000000000001';

export const FIRST_ITEM_PATH = `/items/${FIRST_ITEM_ID}`;
