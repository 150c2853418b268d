import { createSlice } from '@reduxjs/toolkit';

export const pointsSlice = createSlice({ name: 'points', initialState: {}, reducers: {} });
