import { combineReducers } from '@reduxjs/toolkit';
import { app } from './app';
import { histories } from './histories';
import { records } from './records';

export const reducer = combineReducers({ app, records, histories });

export type State = ReturnType<typeof reducer>;
