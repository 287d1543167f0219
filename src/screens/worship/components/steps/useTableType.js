import { useLayout } from '../../../../context/useLayout.js';

/** The Text variant that can be read from across a table. */
export const useTableType = () => (useLayout().isTablet ? 'spoken' : 'recall');
