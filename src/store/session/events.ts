import { createAction } from '@reduxjs/toolkit';

/** "Clear offline data": every feature that holds something downloaded lets it go. */
export const offlineDataCleared = createAction('offlineDataCleared');
