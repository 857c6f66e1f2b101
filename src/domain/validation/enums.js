/** Ordered from the front of the horse to the back, which is also the display order. */
export const LOCATIONS = ['withers', '2in_behind_withers', 'mid_back', 'last_rib', 'other'];
export const METHODS = ['flexicurve', 'wire', 'template', 'other'];
export const ADJUSTMENT_KINDS = ['flocking', 'panel', 'gullet', 'shim', 'other'];
export const PHOTO_SOURCES = ['camera', 'library'];
export const COMPARISON_MODES = ['overlay', 'side'];
export const PAPER_SIZES = ['A4', 'Letter'];
export const MODEL_SOURCES = ['imported', 'captured'];
