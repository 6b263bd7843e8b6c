import {createContext} from 'react';
import type {View} from 'react-native';

/** The fields of the form around that show an error now. */
export const FaultyFields = createContext<Set<View> | null>(null);
