import { combineReducers } from '@reduxjs/toolkit';
import { app } from './app';
import { device } from './device';
import { histories } from './histories';
import { lock } from './lock';
import { records } from './records';

export const reducer = combineReducers({
  app,
  records,
  histories,
  lock,
  device,
});

export type State = ReturnType<typeof reducer>;
