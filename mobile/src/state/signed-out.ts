import { createAction } from '@reduxjs/toolkit';

/** Every slice that holds something of the user's returns to its start on this. */
export const signedOut = createAction('signedOut');
