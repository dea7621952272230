import { combineReducers } from '@reduxjs/toolkit';
import { app } from './app';
import { histories } from './histories';
import { lock } from './lock';
import { records } from './records';

export const reducer = combineReducers({ app, records, histories, lock });

export type State = ReturnType<typeof reducer>;
