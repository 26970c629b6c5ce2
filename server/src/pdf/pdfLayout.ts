// In points.

export const A4_SIZE = { width: 595.28, height: 841.89 };
export const PDF_MARGIN = 28;
export const PDF_CONTENT_WIDTH = A4_SIZE.width - 2 * PDF_MARGIN;
