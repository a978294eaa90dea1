export const MAX_BOARD_COLUMN_COUNT = 20;
